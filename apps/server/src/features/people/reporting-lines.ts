import { rolesWith } from "@hr/rules/accounts/access";
import { PERSON_LABELS } from "@hr/rules/people/labels";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
import type { Db } from "../../database/database.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import type { Person } from "./queries.ts";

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

/** Gives a former leader's team and waiting approvals to their successor, or with none to HR. */
export async function transferTeam(context: MemberContext, leader: Person, successorId: string | null): Promise<void> {
  const { db, runtime } = context;
  await checkWholeTeamIsManaged(context, leader.id);
  const successorName = successorId && (await checkManager(db, successorId, "successorId"));

  // A successor from within the team takes the leader's place, or they would end up under themselves.
  if (successorId && (await isAtOrAbove(db, leader.id, successorId))) {
    await db.updateTable("members").set({ managerId: leader.managerId }).where("id", "=", successorId).execute();
  }
  await db.updateTable("members").set({ managerId: successorId }).where("managerId", "=", leader.id).execute();
  await runtime.effects.approverLeft(context, leader.id, successorId);

  if (leader.teamSize === 0) return;
  await recordAudit(context, {
    topic: "people",
    memberId: leader.id,
    summary: { en: `Transferred the team of ${leader.name}`, it: `Ha riassegnato il team di ${leader.name}` },
    changes: [{ label: PERSON_LABELS.managerName, before: leader.name, after: successorName }],
  });
}

/** Otherwise HR of one site could take over people at another. */
async function checkWholeTeamIsManaged(context: MemberContext, leaderId: string): Promise<void> {
  const elsewhere = await context.db
    .selectFrom("members")
    .select("id")
    .where("managerId", "=", leaderId)
    .where((eb) => eb.not(inScope(context, "people.manage", "members.id")))
    .executeTakeFirst();
  if (elsewhere) throw new Refusal("TEAM_AT_OTHER_SITES");
}
