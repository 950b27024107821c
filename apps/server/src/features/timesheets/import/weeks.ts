import { weekOf } from "@hr/rules/calendar/dates";
import { reachOfFile } from "@hr/rules/timesheets/corrected-file";
import { importIntoWeeks, weekKey, type HoursImport, type ImportedWeek } from "@hr/rules/timesheets/imported-weeks";
import type { MatchedTime } from "@hr/rules/timesheets/match-names";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { refuseArchivedProjects } from "./archived-projects.ts";
import { refuseOthersProjects } from "./others-projects.ts";

/** What the times would do to these people's weeks in the period. */
export async function planWeeks(
  db: Db,
  times: MatchedTime[],
  { memberIds, by, period }: HoursImport & { memberIds: string[] },
): Promise<ImportedWeek[]> {
  const reach = by === "file" ? reachOfFile(period) : period;
  const weeks = await db
    .selectFrom("timesheetWeeks")
    .select(["id", "memberId", "weekStart", "status", "importsRemovedUntil"])
    .where("memberId", "=", anyOf(memberIds))
    .where((eb) => eb.between("weekStart", weekOf(reach.start).start, reach.end))
    .execute();
  const entries = await db
    .selectFrom("timeEntries")
    .select(["id", "weekId", "date", "projectId", "billable", "minutes", "note", "source"])
    .select(["importedFrom", "fileStart", "fileEnd"])
    .where("weekId", "=", anyOf(weeks.map(({ id }) => id)))
    .execute();
  const entriesByWeek = Map.groupBy(entries, ({ weekId }) => weekId);
  const stored = weeks.map((week) => ({ ...week, entries: entriesByWeek.get(week.id) ?? [] }));
  const planned = importIntoWeeks(times, stored, { by, period });
  return refuseOthersProjects(db, await refuseArchivedProjects(db, planned));
}

/** Writes weeks that were planned without a refusal, under their members' locks. */
export async function writeWeeks(db: Db, weeks: ImportedWeek[]): Promise<void> {
  for (const batch of batchesOf(weeks.filter(({ changes }) => changes))) {
    const drafts = await db
      .insertInto("timesheetWeeks")
      .values(batch.map(({ memberId, weekStart }) => ({ memberId, weekStart })))
      .onConflict((conflict) => conflict.columns(["memberId", "weekStart"]).doUpdateSet({ status: "draft" }))
      .returning(["id as weekId", "memberId", "weekStart"])
      .execute();
    const linesByWeek = new Map(
      batch.map(({ memberId, weekStart, lines, origin }) => [
        weekKey(memberId, weekStart),
        lines.map((line) => ({ ...line, ...origin })),
      ]),
    );
    const entries = drafts.flatMap(({ weekId, memberId, weekStart }) =>
      (linesByWeek.get(weekKey(memberId, weekStart)) ?? []).map((line) => ({ ...line, weekId, memberId })),
    );

    const replacedIds = batch.flatMap(({ replaced }) => replaced.map(({ id }) => id));
    await db.deleteFrom("timeEntries").where("id", "=", anyOf(replacedIds)).execute();
    for (const rows of batchesOf(entries)) {
      await db
        .insertInto("timeEntries")
        .values(rows.map((row) => ({ ...row, kind: "work", source: "import" })))
        .execute();
    }
    await announceChange(db, [...new Set(batch.map(({ memberId }) => memberId))]);
  }
}
