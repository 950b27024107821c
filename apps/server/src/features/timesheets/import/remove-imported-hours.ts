import type { CalendarDate } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { moveWeek } from "../move-week.ts";
import { lockWeek } from "../queries.ts";

/** Undoes the imports into a week. Imported lines cannot be removed one by one. */
export async function removeImportedHours({ db, member }: MemberContext, date: CalendarDate): Promise<string> {
  requirePermission(member, "timesheets.import");
  const week = await lockWeek(db, member.id, date);
  const weekId = await moveWeek(db, week, "edit");
  const last = week.entries.findLast(({ source }) => source === "import");
  if (!last) return weekId;

  await db.deleteFrom("timeEntries").where("weekId", "=", weekId).where("source", "=", "import").execute();
  await db
    .updateTable("timesheetWeeks")
    .set({ importsRemovedUntil: sql`greatest(imports_removed_until, ${last.date})` })
    .where("id", "=", weekId)
    .execute();
  return weekId;
}
