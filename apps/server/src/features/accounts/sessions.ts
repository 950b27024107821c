import type { Client, DeviceInput } from "@hr/rules/accounts/inputs";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import { onBehalfOf } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import type { Runtime } from "../../services.ts";
import { claimFormerMemberships } from "./former-memberships.ts";
import { acceptInvitation, loadMemberships } from "./memberships.ts";

const SESSION_MINUTES = 30 * 24 * 60;

export interface Session {
  id: string;
  accountId: string;
  email: string;
  hasPassword: boolean;
  orgId: string | null;
  memberId: string | null;
  client: Client;
  provedByCode: boolean;
  startedAt: Date;
  expiresAt: Date;
}

export interface IssuedSession {
  session: Session;
  token: string;
}

function sessionRevoked(): Refusal {
  return new Refusal("SESSION_REVOKED");
}

function loadSession(db: Db, id: string): Promise<Session> {
  return db
    .selectFrom("sessions")
    .innerJoin("accounts", "accounts.id", "sessions.accountId")
    .leftJoin("members", "members.id", "sessions.memberId")
    .select([
      "sessions.id",
      "sessions.accountId",
      "accounts.email",
      "sessions.orgId",
      "memberId",
      "client",
      "provedByCode",
      "startedAt",
      "expiresAt",
    ])
    .select(sql<boolean>`password_hash is not null`.as("hasPassword"))
    .where("sessions.id", "=", id)
    .where((eb) => eb("members.active", "is not", false).or("members.autoDeactivated", "=", true))
    .executeTakeFirstOrThrow(sessionRevoked);
}

export async function sessionOfToken(runtime: Runtime, token: string | undefined): Promise<Session> {
  const { sessionId, membership } = await runtime.tokens.read(token);
  const session = await loadSession(runtime.database.owner, sessionId);
  if (session.memberId !== (membership?.memberId ?? null)) throw sessionRevoked();
  return session;
}

/** Someone with exactly one organisation goes straight into it. */
export async function startSession(
  runtime: Runtime,
  { accountId, device, provedByCode }: { accountId: string; device: DeviceInput; provedByCode: boolean },
): Promise<IssuedSession> {
  const db = runtime.database.owner;
  const now = runtime.clock();
  const { id } = await db
    .insertInto("sessions")
    .values({ accountId, client: device.client, deviceName: device.name, provedByCode, startedAt: now, expiresAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  const session = await loadSession(db, id);
  await claimFormerMemberships(runtime, session);

  const [first, second] = await loadMemberships(runtime, accountId);
  return renewSession(runtime, session, first && !second ? first.memberId : null);
}

/** Issues a token for another 30 days, as the member named. Tokens that name another member stop working. */
export async function renewSession(
  runtime: Runtime,
  session: Session,
  memberId: string | null,
): Promise<IssuedSession> {
  const db = runtime.database.owner;
  const chosen = (await loadMemberships(runtime, session.accountId)).find(
    (candidate) => candidate.memberId === memberId,
  );
  if (memberId && !chosen) throw notAllowed();
  if (chosen?.isNewAddress)
    await onBehalfOf(runtime, chosen, (context) => runtime.effects.addressProved(context, session));
  else if (chosen) await acceptInvitation(db, session.accountId, chosen.memberId);

  const orgId = chosen?.orgId ?? null;
  const expiresAt = addMinutes(runtime.clock(), SESSION_MINUTES);
  await db.updateTable("sessions").set({ memberId, orgId, expiresAt }).where("id", "=", session.id).execute();

  const membership = chosen ? { memberId: chosen.memberId, orgId: chosen.orgId, role: chosen.role } : null;
  const token = await runtime.tokens.sign({ sub: session.accountId, sessionId: session.id, membership }, expiresAt);
  return { token, session: { ...session, orgId, memberId, expiresAt } };
}

export async function endSessionsOf(db: Db, memberId: string): Promise<void> {
  const sessions = await db.selectFrom("sessions").select("id").where("memberId", "=", memberId).execute();
  const sessionIds = sessions.map(({ id }) => id);
  await endSessions(db, sessionIds);
}

export async function endSessions(db: Db, sessionIds: string[]): Promise<void> {
  const ended = await db.deleteFrom("sessions").where("id", "=", anyOf(sessionIds)).returning("memberId").execute();
  // Their open subscriptions check the session at each change, and so end now.
  await announceChange(
    db,
    ended.flatMap(({ memberId }) => memberId ?? []),
  );
}
