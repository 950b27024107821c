import type { Role } from "@hr/rules/accounts/roles";
import type { Language } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { Db } from "../database/database.ts";
import type { Runtime } from "../services.ts";

export interface Organisation {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  currency: string;
  clocksPerDay: number;
}

export interface Member {
  id: string;
  name: string;
  role: Role;
  language: Language;
  managerId: string | null;
}

/** One transaction, which sees the rows of one organisation. */
export interface OrganisationContext {
  db: Db;
  now: Date;
  organisation: Organisation;
  runtime: Runtime;
}

export interface MemberContext extends OrganisationContext {
  member: Member;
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
    return work({ db, now: runtime.clock(), organisation, runtime });
  });
}

/** For work done on a member's behalf outside a request, such as their export. */
export function onBehalfOf<Result>(
  runtime: Runtime,
  { orgId, memberId }: { orgId: string; memberId: string },
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return inOrganisation(runtime, orgId, async (context) => {
    const member = await context.db
      .selectFrom("members")
      .select(["id", "name", "role", "language", "managerId"])
      .where("id", "=", memberId)
      .where("active", "=", true)
      .executeTakeFirstOrThrow(() => new Refusal("NOT_ALLOWED"));
    return work({ ...context, member });
  });
}
