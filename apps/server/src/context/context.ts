import type { Rights } from "@hr/rules/accounts/access";
import type { Client } from "@hr/rules/accounts/inputs";
import type { SignInRequirements } from "@hr/rules/accounts/sign-in-requirements";
import type { Language } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Db } from "../database/database.ts";
import type { Runtime } from "../services.ts";
import { hasAccess } from "./leavers.ts";

export interface Organisation {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  currency: string;
  clocksPerDay: number;
}

export interface Member extends Rights {
  id: string;
  name: string;
  language: Language;
  managerId: string | null;
}

/** Who is calling: a signed-in device, a kiosk, a program with an API key, or the server itself, as in a job. */
export type Caller = SessionCaller | KioskCaller | KeyCaller | { kind: "server"; name: "" };

export interface SessionCaller {
  kind: "session";
  /** The device's. */
  name: string;
  client: Client;
  /** What the organisation requires of a sign-in, and what this one met. */
  required: SignInRequirements;
  met: SignInRequirements;
}

export interface KioskCaller {
  kind: "kiosk";
  id: string;
  name: string;
  siteId: string;
}

export interface KeyCaller {
  kind: "key";
  id: string;
  name: string;
}

export const SERVER: Caller = { kind: "server", name: "" };

export function apiKeyIdOf(caller: Caller): string | null {
  return caller.kind === "key" ? caller.id : null;
}

/** One transaction, which sees the rows of one organisation. */
export interface OrganisationContext {
  db: Db;
  now: Date;
  caller: Caller;
  organisation: Organisation;
  runtime: Runtime;
}

export interface MemberContext extends OrganisationContext {
  /** The person whom the caller acts for. Permissions and locks are theirs. */
  member: Member;
}

/**
 * A member's work that has slow parts, such as waiting for a thread or a file. Those run between its transactions,
 * so that they hold no connection and no lock.
 */
export interface Task {
  runtime: Runtime;
  inTransaction: <Result>(work: (context: MemberContext) => Promise<Result>) => Promise<Result>;
}

/** The same for work that needs no member, and so can also be a job's. */
export interface OrganisationTask {
  runtime: Runtime;
  inTransaction: <Result>(work: (context: OrganisationContext) => Promise<Result>) => Promise<Result>;
}

export interface WritingTask extends Task {
  /** The one transaction that writes. Its result is the task's answer, which a repeat of the task gets too. */
  commit: Task["inTransaction"];
}

export async function enterOrganisation(db: Db, orgId: string): Promise<void> {
  await sql`select set_config('app.org_id', ${orgId}, true)`.execute(db);
}

/** For work that no member asked for, such as a nightly job. */
export function inOrganisation<Result>(
  runtime: Runtime,
  orgId: string,
  work: (context: OrganisationContext) => Promise<Result>,
): Promise<Result> {
  return runtime.database.tenant.transaction().execute(async (db) => {
    await enterOrganisation(db, orgId);
    const organisation = await db.selectFrom("organisations").selectAll().executeTakeFirstOrThrow();
    return work({ db, now: runtime.clock(), caller: SERVER, organisation, runtime });
  });
}

/** For work done on a member's behalf without their session, such as their export. */
export function onBehalfOf<Result>(
  runtime: Runtime,
  { orgId, memberId, caller = SERVER }: { orgId: string; memberId: string; caller?: Caller },
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return inOrganisation(runtime, orgId, async (context) => {
    if (!(await hasAccess(context.db, context.now, memberId))) throw new Refusal("NOT_ALLOWED");
    const member = await loadMember(context.db, memberId);
    await sql`select set_config('app.language', ${member.language}, true)`.execute(context.db);
    return work({ ...context, caller, member });
  });
}

/** Also someone who has no access any more. */
export function loadMember(db: Db, id: string): Promise<Member> {
  return db
    .selectFrom("members")
    .select(["id", "name", "language", "managerId", "role", "employed", "managedSiteIds"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}
