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
import { claimFormerMemberships, loadFormerMemberships } from "./former-memberships.ts";
import { acceptInvitation, loadMemberships, type Membership } from "./memberships.ts";
import { holdSignIn } from "./second-factor/waiting-sign-ins.ts";

const SESSION_MINUTES = 30 * 24 * 60;

export interface Session {
  id: string;
  accountId: string;
  email: string;
  hasPassword: boolean;
  secondFactorId: string | null;
  /** False without a second factor, and from its reset until the next set-up. */
  hasAuthenticator: boolean;
  orgId: string | null;
  memberId: string | null;
  client: Client;
  provedByCode: boolean;
  bySingleSignOn: boolean;
  withSecondFactor: boolean;
  startedAt: Date;
  confirmedAt: Date | null;
  expiresAt: Date;
}

interface SignIn {
  accountId: string;
  device: DeviceInput;
  provedByCode: boolean;
  bySingleSignOn?: boolean;
  /** The factor whose code was given. */
  secondFactorId?: string;
}

export interface IssuedSession {
  session: Session;
  token: string;
}

export function sessionRevoked(): Refusal {
  return new Refusal("SESSION_REVOKED");
}

function loadSession(db: Db, id: string): Promise<Session> {
  return db
    .selectFrom("sessions")
    .innerJoin("accounts", "accounts.id", "sessions.accountId")
    .leftJoin("members", "members.id", "sessions.memberId")
    .leftJoin("secondFactors", "secondFactors.id", "accounts.secondFactorId")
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
    .select(["bySingleSignOn", "withSecondFactor", "confirmedAt", "secondFactorId"])
    .select(sql<boolean>`sealed_secret is not null`.as("hasAuthenticator"))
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

/**
 * Every way to sign in ends here. An account that has a second factor gets no session without it, so nothing that
 * takes a session has to ask again. Someone with exactly one organisation goes straight into it.
 */
export async function startSession(runtime: Runtime, signIn: SignIn): Promise<IssuedSession> {
  const { accountId, provedByCode, bySingleSignOn = false } = signIn;
  const memberships = await loadMemberships(runtime, accountId);
  const [first, second] = memberships;
  const opensOne = bySingleSignOn || memberships.some(({ required }) => !required.singleSignOn);
  if (first && !opensOne && (await loadFormerMemberships(runtime, accountId)).length === 0) {
    throw singleSignOnRequired(first);
  }

  const id = await insertSession(runtime, signIn);
  if (id === null) {
    const ticket = await holdSignIn(runtime, { accountId, provedByCode, bySingleSignOn });
    throw new Refusal("SECOND_FACTOR_NEEDED", { values: { ticket } });
  }
  const session = await loadSession(runtime.database.owner, id);
  await claimFormerMemberships(runtime, session);
  return renewSession(runtime, session, first && !second && opensOne ? first.memberId : null);
}

/** Null if the account has a second factor that the sign-in has not proved. */
function insertSession(
  { database, clock }: Runtime,
  { accountId, device, provedByCode, bySingleSignOn, secondFactorId }: SignIn,
): Promise<string | null> {
  return database.owner.transaction().execute(async (db) => {
    // A set-up at the same moment waits for this lock, and then ends the new session with the others.
    const account = await db
      .selectFrom("accounts")
      .select("secondFactorId")
      .where("id", "=", accountId)
      .forShare()
      .executeTakeFirstOrThrow();
    const withSecondFactor = account.secondFactorId !== null;
    if (withSecondFactor && account.secondFactorId !== secondFactorId) return null;

    const now = clock();
    const proofs = { provedByCode, bySingleSignOn, withSecondFactor };
    const { id } = await db
      .insertInto("sessions")
      .values({ accountId, client: device.client, deviceName: device.name, ...proofs, startedAt: now, expiresAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    return id;
  });
}

function singleSignOnRequired({ organisationName }: Pick<Membership, "organisationName">): Refusal {
  return new Refusal("SINGLE_SIGN_ON_REQUIRED", { values: { organisation: organisationName } });
}

/** For a move to a new address: one that the provider does not know would lock its owner out. */
export function checkSingleSignOn(
  session: Session,
  membership: Pick<Membership, "organisationName" | "required">,
): void {
  if (membership.required.singleSignOn && !session.bySingleSignOn) throw singleSignOnRequired(membership);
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
  if (chosen?.isNewAddress) {
    checkSingleSignOn(session, chosen);
    await onBehalfOf(runtime, chosen, (context) => runtime.effects.addressProved(context, session));
  } else if (chosen) {
    await acceptInvitation(db, session.accountId, chosen.memberId);
  }

  const orgId = chosen?.orgId ?? null;
  // Someone whom the identity provider has disabled must not stay signed in for good.
  const expiresAt = addMinutes(session.bySingleSignOn ? session.startedAt : runtime.clock(), SESSION_MINUTES);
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

export async function endSessionsOfAccount(db: Db, accountId: string): Promise<void> {
  const sessions = await db.selectFrom("sessions").select("id").where("accountId", "=", accountId).execute();
  const sessionIds = sessions.map(({ id }) => id);
  await endSessions(db, sessionIds);
}

export async function endOtherSessions(db: Db, session: Session): Promise<void> {
  const others = await db
    .selectFrom("sessions")
    .select("id")
    .where("accountId", "=", session.accountId)
    .where("id", "!=", session.id)
    .execute();
  const sessionIds = others.map(({ id }) => id);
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
