import { Refusal } from "@hr/rules/refusals/refusal";
import type { ImportedLine, ImportedWeek } from "@hr/rules/timesheets/imported-weeks";
import { minutesOn } from "@hr/rules/timesheets/time-entry";
import type { Db } from "../../../database/database.ts";

/** Refuses each week that would add hours to an archived project. Those that it already has can be imported again. */
export async function refuseArchivedProjects(db: Db, weeks: ImportedWeek[]): Promise<ImportedWeek[]> {
  const archived = await db.selectFrom("projects").select(["id", "name"]).where("active", "=", false).execute();
  const names = new Map<string | null, string>(archived.map(({ id, name }) => [id, name]));

  return weeks.map((week) => {
    const line = week.lines.find((one) => names.has(one.projectId) && addsHours(week, one));
    if (week.refusal || !line) return week;
    const values = { name: names.get(line.projectId) ?? "", date: line.date };
    return { ...week, refusal: new Refusal("IMPORTED_PROJECT_ARCHIVED", { values }) };
  });
}

export function addsHours({ lines, replaced }: ImportedWeek, { date, projectId }: ImportedLine): boolean {
  const isOfProject = (line: ImportedLine): boolean => line.projectId === projectId;
  return minutesOn(date, lines.filter(isOfProject)) > minutesOn(date, replaced.filter(isOfProject));
}
