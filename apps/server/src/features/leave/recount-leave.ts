import { isDeepStrictEqual } from "node:util";
import { monthOf, withNeighbours, type CalendarMonth } from "@hr/rules/calendar/dates";
import { countLeaveDays, type LeaveDay } from "@hr/rules/leave/count-days";
import { periodAround } from "@hr/rules/leave/span";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import { loadWorkCalendars } from "../schedules/work-calendars.ts";
import { replaceDays, selectBookedLeave, type Leave } from "./leave-records.ts";
import { notifyOfLeave } from "./notices.ts";

/** Counts these people's leave in open months again, and tells those for whom it has changed. */
export async function recountLeave(context: MemberContext, memberIds: string[]): Promise<void> {
  const { db } = context;
  await lockMembers(db, memberIds);
  const versions = await db.selectFrom("monthVersions").select("month").distinct().execute();
  const closedMonths = versions.map(({ month }) => month);
  const booked = await selectBookedLeave(db, memberIds)
    .where(sql<boolean>`exists (
      select from generate_series(date_trunc('month', start_date::timestamp), end_date::timestamp, '1 month') as month
      where to_char(month, 'YYYY-MM') <> all(${closedMonths})
    )`)
    .execute();
  if (booked.length === 0) return;

  const calendars = await loadWorkCalendars(db, memberIds, withNeighbours(periodAround(booked)));
  const changed = booked.flatMap((leave) => {
    const calendar = calendars.get(leave.memberId);
    const days = calendar ? recount(leave, calendar, closedMonths) : leave.days;
    return isDeepStrictEqual(days, leave.days) ? [] : { ...leave, days };
  });
  if (changed.length === 0) return;

  await replaceDays(db, changed);
  await notifyOfLeave(context, changed, {
    en: "Your leave was counted again after a change to your calendar",
    it: "Le tue assenze sono state ricalcolate dopo una modifica al tuo calendario",
  });
}

function recount(leave: Leave, calendar: WorkCalendar, closedMonths: CalendarMonth[]): LeaveDay[] {
  const isClosed = ({ date }: LeaveDay): boolean => closedMonths.includes(monthOf(date));
  const openDays = countLeaveDays(leave, leave, calendar).filter((day) => !isClosed(day));
  return [...leave.days.filter(isClosed), ...openDays].toSorted((a, b) => a.date.localeCompare(b.date));
}
