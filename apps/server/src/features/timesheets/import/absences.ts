import { foldWord } from "@hr/rules/imports/cells";
import type { TrackedTime } from "@hr/rules/timesheets/tracked-time";
import { everyName } from "../../../context/reader-language.ts";
import type { Db } from "../../../database/database.ts";

/** Leaves out the rows whose type is one of the company's absence categories, by its name or its pay code. */
export async function withoutAbsences(db: Db, times: TrackedTime[]): Promise<TrackedTime[]> {
  const categories = await db
    .selectFrom("absenceCategories")
    .select([everyName("absenceCategories").as("names"), "payCode"])
    .execute();
  const absences = new Set(
    categories.flatMap(({ names, payCode }) => [...Object.values(names), payCode]).map(foldWord),
  );
  return times.filter(({ type }) => !type || !absences.has(foldWord(type)));
}
