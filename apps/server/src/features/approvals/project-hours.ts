import type { ProjectHours, WeekHours } from "@hr/rules/approvals/stages";
import { sumOf } from "@hr/rules/sum";
import { sql } from "kysely";
import type { Db } from "../../database/database.ts";
import { alphabetical } from "../../database/orders.ts";

/** The part of a week that a lead's step is about. A step about a whole request has no names and no minutes. */
export interface StepPart {
  projectNames: string[];
  projectMinutes: number | null;
}

/** For the row named `step`. */
export const PROJECT_NAMES = sql<string[]>`case when step.project_ids is null then '{}' else array(
  select projects.name from projects where projects.id = any(step.project_ids) order by ${alphabetical("projects.name")}
) end`;

export async function loadWeekHours(db: Db, weekId: string): Promise<WeekHours> {
  const rows = await db
    .selectFrom("timeEntries")
    .leftJoin("projects", "projects.id", "projectId")
    .select(["projects.id", "name", "leadId", sql<number>`sum(minutes)`.as("minutes")])
    .where("weekId", "=", weekId)
    .groupBy("projects.id")
    .orderBy(alphabetical("projects.name"))
    .execute();
  const projects = rows.flatMap(({ id, name, ...hours }) => (id && name ? { id, name, ...hours } : []));
  return { projects, hasHoursWithoutProject: projects.length < rows.length };
}

export function partColumns(projects: ProjectHours[]): { projectIds: string[] | null; projectMinutes: number | null } {
  if (projects.length === 0) return { projectIds: null, projectMinutes: null };
  return { projectIds: projects.map(({ id }) => id), projectMinutes: sumOf(projects, ({ minutes }) => minutes) };
}

/** What a week's line shows of these parts. Its warnings are about all of its hours, so they are left out. */
export function lineOfParts(parts: StepPart[]): { title: string; minutes: number; warnings: number } {
  return {
    title: parts.flatMap(({ projectNames }) => projectNames).join(", "),
    minutes: sumOf(parts, ({ projectMinutes }) => projectMinutes ?? 0),
    warnings: 0,
  };
}
