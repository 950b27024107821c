import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { moveWeek } from "../move-week.ts";
import { lockWeek } from "../queries.ts";

/** Undoes the imports into a week. Imported lines cannot be removed one by one. */
export async function removeImportedHours({ db, member }: MemberContext, date: CalendarDate): Promise<string> {
  requirePermission(member, "timesheets.import");
  const weekId = await moveWeek(db, await lockWeek(db, member.id, date), "edit");
  await db.deleteFrom("timeEntries").where("weekId", "=", weekId).where("source", "=", "import").execute();
  return weekId;
}
