import { personOrHr } from "@hr/rules/approvals/route";
import type { ProjectHours } from "@hr/rules/approvals/stages";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import type { Db } from "../../../database/database.ts";
import { loadWeekHours, partColumns } from "../project-hours.ts";
import { rerouteSteps, selectOpenSteps } from "./reroute-steps.ts";

/**
 * Gives the undecided hours on these projects to whoever leads them now. A step that HR has reassigned stays where
 * it is. The caller has locked the organisation.
 */
export async function followNewLeads(context: OrganisationContext, projectIds: string[]): Promise<void> {
  const { db } = context;
  const affected = selectOpenSteps(db)
    .select("step.projectIds")
    .where("reassignedBy", "is", null)
    .where(sql<boolean>`step.project_ids && ${projectIds}::uuid[]`);
  const requesterIds = (await affected.execute()).map(({ requesterId }) => requesterId);
  if (requesterIds.length === 0) return;
  // A decision must not pass the week on while one of its steps is being split.
  await lockMembers(db, requesterIds);

  const leadsByStep = new Map<string, string | null>();
  for (const step of await affected.execute()) {
    const week = await loadWeekHours(db, step.subjectId);
    const projects = week.projects.filter(({ id }) => step.projectIds?.includes(id));
    const staying = projects.filter(({ id }) => !projectIds.includes(id));
    const moving = projects.filter(({ id }) => projectIds.includes(id));
    const parts = [staying, ...Map.groupBy(moving, ({ leadId }) => leadId).values()].filter(({ length }) => length > 0);

    for (const [index, part] of parts.entries()) {
      const stepId = index === 0 ? await narrowStep(db, step.stepId, part) : await copyStep(db, step.stepId, part);
      leadsByStep.set(stepId, part[0]?.leadId ?? null);
    }
  }
  const steps = (await affected.execute()).filter(({ stepId }) => leadsByStep.has(stepId));
  await rerouteSteps(context, steps, ({ stepId }) => personOrHr(leadsByStep.get(stepId)));
}

async function narrowStep(db: Db, id: string, projects: ProjectHours[]): Promise<string> {
  await db.updateTable("approvalSteps").set(partColumns(projects)).where("id", "=", id).execute();
  return id;
}

async function copyStep(db: Db, id: string, projects: ProjectHours[]): Promise<string> {
  const original = await db
    .selectFrom("approvalSteps")
    .select(["roundId", "position", "approverKind", "approverId", "status", "reachedAt", "barredIds"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const copy = await db
    .insertInto("approvalSteps")
    .values({ ...original, ...partColumns(projects) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return copy.id;
}
