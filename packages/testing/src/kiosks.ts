import { randomUUID } from "node:crypto";
import { apiUser } from "./api-user.ts";
import { changePerson } from "./people.ts";

export const ADD_KIOSK = `mutation ($siteId: Id!) { addKiosk(name: "Gate", siteId: $siteId) { id code } }`;
export const PAIR_KIOSK =
  "mutation ($code: String!, $pairingId: Id!) { pairKiosk(code: $code, pairingId: $pairingId) }";
export const REVOKE_KIOSK = "mutation ($id: Id!) { revokeKiosk(id: $id) }";
export const KIOSKS = "{ kiosks { items { name siteName syncedAt refusedPunches } } }";
export const SYNC_KIOSK = `mutation {
  syncKiosk { id people { id givenName badgeHash cardHash numberHash pinHash lastPunch { kind at } } }
}`;
export const PUNCH_AT_KIOSK = `mutation ($write: WriteInput!, $kind: PunchKind!, $at: Instant!, $sentAt: Instant!) {
  punchAtKiosk(write: $write, kind: $kind, at: $at, sentAt: $sentAt)
}`;
export const PRINT_SITE_BADGES = "mutation ($siteId: Id!) { printSiteBadges(siteId: $siteId) }";
export const PRINT_BADGE = "mutation ($memberId: Id!) { printBadge(memberId: $memberId) }";
export const REPLACE_BADGE = "mutation ($memberId: Id!) { replaceBadge(memberId: $memberId) }";
export const ISSUE_PIN = "mutation ($memberId: Id!) { issuePin(memberId: $memberId) { number pin } }";

/** A kiosk that waits to be paired. Gives its `id` and `code`. */
export function addKiosk({ hr, siteIds }, site = "Milan") {
  return hr.send(ADD_KIOSK, { siteId: siteIds[site] });
}

/** A paired kiosk, as an API user. */
export async function aKiosk(serverUrl: string, company, site?: string) {
  const { id, code } = await addKiosk(company, site);
  const token = await apiUser(serverUrl).send(PAIR_KIOSK, { code, pairingId: randomUUID() });
  return apiUser(serverUrl, { id, token });
}

/** Gives the person the number 17 and a PIN, which it returns. */
export async function aPin(hr, person) {
  await changePerson(hr, person, { payrollNumber: "00017" });
  return (await hr.send(ISSUE_PIN, { memberId: person.id })).pin;
}
