import type { ShiftOnDaysInput } from "@hr/rules/attendance/grid/batches";
import { periodOfDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { draftFor, USUAL, type RosterEntry } from "@hr/rules/schedules/roster/changes";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../../context/context.ts";
import { checkShiftsInUse, publishChanges } from "../../schedules/roster/publish-roster.ts";
import { calendarOf, loadCalendarsWithoutHolidays } from "../../schedules/work-calendars.ts";
import { memberIdsOf, type MemberDay } from "../punches.ts";
import { recordBatch, type BatchedDay } from "./batch-records.ts";
import { lockDays } from "./lock-days.ts";

type ShiftChange = Record<"before" | "after", RosterEntry>;

function publishedEntry({ roster }: WorkCalendar, date: CalendarDate): RosterEntry {
  return roster.get(date) ?? USUAL;
}

/** Publishes one entry of the roster for these days, without a draft. Gives the batch's id. */
export async function changeShifts(context: MemberContext, { days, entry }: ShiftOnDaysInput): Promise<string> {
  const changed = (await lockDays(context, "shift", days)).flatMap(({ memberId, name, date, calendar }) => {
    const after = draftFor(calendar, { date, entry });
    return after ? { memberId, name, date, change: { before: publishedEntry(calendar, date), after } } : [];
  });
  if (changed.length === 0) throw new Refusal("SHIFTS_UNCHANGED", { field: "entry" });

  const changes = changed.map(({ memberId, date, change }) => ({ memberId, date, entry: change.after }));
  await checkShiftsInUse(context.db, changes);
  await publishChanges(context, changes, periodOfDays(changed));
  return recordBatch(context, { kind: "shift" }, changed);
}

export async function undoShifts(context: MemberContext, days: BatchedDay<ShiftChange>[]): Promise<MemberDay[]> {
  const calendars = await loadCalendarsWithoutHolidays(context.db, memberIdsOf(days), periodOfDays(days));
  const earlier = days
    .filter(({ memberId, date, change }) => publishedEntry(calendarOf(calendars, memberId), date) === change.after)
    .map(({ memberId, date, change }) => ({ memberId, date, entry: change.before }));
  if (earlier.length > 0) await publishChanges(context, earlier, periodOfDays(earlier));
  return earlier;
}
