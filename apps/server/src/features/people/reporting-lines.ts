import { rolesWith } from "@hr/rules/accounts/access";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
import type { Db } from "../../database/database.ts";

/** Refuses anyone who cannot lead a team, and gives the name of one who can. */
export async function checkManager(db: Db, id: string, field: string): Promise<string> {
  const { name } = await db
    .selectFrom("members")
    .select("name")
    .where("id", "=", id)
    .where("active", "=", true)
    .where("role", "in", rolesWith("team.lead"))
    .executeTakeFirstOrThrow(() => new Refusal("NOT_A_MANAGER", { field }));
  return name;
}

/** Whether the leader is the person themselves, their manager, or anyone further up. */
export async function isAtOrAbove(db: Db, leaderId: string, personId: string): Promise<boolean> {
  const { rows } = await sql`
    with recursive line as (
      select id, manager_id from members where id = ${personId}
      union
      select members.id, members.manager_id from members join line on members.id = line.manager_id
    )
    select from line where id = ${leaderId}`.execute(db);
  return rows.length > 0;
}

/** An invitation may never be taken up, so only those who have signed in count. */
export async function checkSomeoneStaysInHr(db: Db): Promise<void> {
  await db
    .selectFrom("members")
    .select("id")
    .where("role", "in", rolesWith("organisation.manage"))
    .where("active", "=", true)
    .where("accountId", "is not", null)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal("LAST_HR_MEMBER"));
}

/** Otherwise HR of one site could take over people at another. */
export async function checkWholeTeamIsManaged(context: MemberContext, leaderId: string): Promise<void> {
  const elsewhere = await context.db
    .selectFrom("members")
    .select("id")
    .where("managerId", "=", leaderId)
    .where((eb) => eb.not(inScope(context, "people.manage", "members.id")))
    .executeTakeFirst();
  if (elsewhere) throw new Refusal("TEAM_AT_OTHER_SITES");
}
