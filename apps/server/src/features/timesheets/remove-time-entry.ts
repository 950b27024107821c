import type { CalendarDate } from "@hr/rules/calendar/dates";
import { checkRevision } from "@hr/rules/input/revision";
import { checkEntryMayChange } from "@hr/rules/timesheets/time-entry";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { moveWeek } from "./move-week.ts";
import { lockWeek } from "./queries.ts";

/** An entry that has already gone is no fault: that is what was asked for. */
export async function removeTimeEntry(
  { db, member }: MemberContext,
  { id, date, editedFrom }: { id: string; date: CalendarDate; editedFrom?: string | null },
): Promise<void> {
  requirePermission(member, "timesheets.enter");
  const week = await lockWeek(db, member.id, date);
  const stored = week.entries.find((entry) => entry.id === id);
  if (!stored) return;

  checkEntryMayChange(id, week);
  checkRevision(stored.revision, editedFrom ?? null);
  await moveWeek(db, week, "edit");
  await db.deleteFrom("timeEntries").where("id", "=", id).execute();
}
