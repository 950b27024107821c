import { hash, randomBytes } from "node:crypto";
import { can } from "@hr/rules/accounts/access";
import { keyMayCall } from "@hr/rules/api-keys/key-permissions";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Runtime } from "../services.ts";
import { onBehalfOf, type KeyCaller, type MemberContext } from "./context.ts";
import { notAllowed } from "./permissions.ts";
import { countUse, withConnectionLimit } from "./rate-limits.ts";

/** It tells a key from a session's token, and lets a secret scanner find one that has leaked. */
export const KEY_PREFIX = "hrkey_";

/** For a row of `api_keys`. Its maker has seen the token, so it does not outlast their employment. */
export const KEY_LAST_DAY = sql<CalendarDate>`least(expires_on, last_day(made_by))`;

/** A key that may call the operation at hand. It acts for the member who made it. */
export interface AdmittedKey {
  orgId: string;
  memberId: string;
  caller: KeyCaller;
}

export function newKeyToken(): string {
  return KEY_PREFIX + randomBytes(32).toString("hex");
}

export function hashOfKeyToken(token: string): string {
  return hash("sha256", token);
}

/** Like a sign-in, this comes before any organisation is known. A call that is then refused still counts as a use. */
export async function admitKey({ database, clock }: Runtime, token: string, operation: string): Promise<AdmittedKey> {
  const now = clock();
  const tokenHash = hashOfKeyToken(token);
  await countUse("operations", tokenHash);

  const key = await withConnectionLimit(tokenHash, () =>
    database.owner
      .selectFrom("apiKeys")
      .innerJoin("organisations", "organisations.id", "apiKeys.orgId")
      .select(["apiKeys.id", "apiKeys.name", "orgId", "madeBy", "permissions", "lastUsedAt", "revokedAt", "timeZone"])
      .select(KEY_LAST_DAY.as("lastDay"))
      .where("tokenHash", "=", tokenHash)
      .executeTakeFirst(),
  );
  if (!key) throw new Refusal("NOT_SIGNED_IN");
  if (key.revokedAt) throw new Refusal("API_KEY_REVOKED");
  if (key.lastDay < dateInZone(now, key.timeZone)) throw new Refusal("API_KEY_EXPIRED");

  // Once a minute, so that a query seldom has to write.
  if (key.lastUsedAt === null || key.lastUsedAt <= addMinutes(now, -1)) {
    await database.owner.updateTable("apiKeys").set({ lastUsedAt: now }).where("id", "=", key.id).execute();
  }

  if (!keyMayCall(key.permissions, operation)) throw notAllowed();
  return { orgId: key.orgId, memberId: key.madeBy, caller: { kind: "key", id: key.id, name: key.name } };
}

/** One transaction of a key. The action checks its maker's permissions as usual, so a key never has more than they do. */
export function asKey<Result>(
  runtime: Runtime,
  key: AdmittedKey,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return withConnectionLimit(key.caller.id, () =>
    onBehalfOf(runtime, key, (context) => {
      if (!can(context.member, "apiKeys.manage")) throw new Refusal("API_KEY_REVOKED");
      return work(context);
    }),
  );
}
