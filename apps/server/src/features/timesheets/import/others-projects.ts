import { Refusal } from "@hr/rules/refusals/refusal";
import type { ImportedLine, ImportedWeek } from "@hr/rules/timesheets/imported-weeks";
import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { addsHours } from "./archived-projects.ts";

/** Refuses each week that would add hours to a project whose members are other people. */
export async function refuseOthersProjects(db: Db, weeks: ImportedWeek[]): Promise<ImportedWeek[]> {
  const withMembers = await db
    .selectFrom("projects")
    .innerJoin("projectMembers", "projectMembers.projectId", "projects.id")
    .select(["id", "name", "leadId", sql<string[]>`array_agg(member_id)`.as("memberIds")])
    .groupBy("id")
    .execute();
  const projects = new Map(withMembers.map((project) => [project.id, project]));

  function isForOthers({ projectId }: ImportedLine, memberId: string): boolean {
    const project = projects.get(projectId ?? "");
    return project !== undefined && project.leadId !== memberId && !project.memberIds.includes(memberId);
  }

  return weeks.map((week) => {
    const line = week.lines.find((one) => isForOthers(one, week.memberId) && addsHours(week, one));
    if (week.refusal || !line) return week;
    const values = { name: projects.get(line.projectId ?? "")?.name ?? "", date: line.date };
    return { ...week, refusal: new Refusal("IMPORTED_PROJECT_FOR_OTHERS", { values }) };
  });
}
