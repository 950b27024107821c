import { apiUser } from "./api-user.ts";

export const CREATE_API_KEY = `mutation ($name: String! = "Gate", $permissions: [ApiKeyPermission!]! = [sendPunches], $days: Int! = 30) {
  createApiKey(name: $name, permissions: $permissions, days: $days) { id token }
}`;
export const REVOKE_API_KEY = "mutation ($id: Id!) { revokeApiKey(id: $id) }";
export const API_KEYS = "{ apiKeys { items { name status lastDay lastUsedAt } } }";
export const SEND_PUNCHES =
  "mutation ($punches: [SentPunchInput!]! = []) { sendPunches(punches: $punches) { status reason field } }";

/** An API user who calls with a new key. By default it is named Gate, sends punches and lasts 30 days. */
export async function anApiKey(serverUrl: string, hr, key = {}) {
  return apiUser(serverUrl, await hr.send(CREATE_API_KEY, key));
}

export async function apiKeysOf(hr) {
  return (await hr.send(API_KEYS)).items;
}
