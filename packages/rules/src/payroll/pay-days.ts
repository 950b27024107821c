import type { AttendanceDay } from "../attendance/attendance-day.ts";
import type { Tap } from "../attendance/punch.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { timeAtOffset } from "../calendar/instants.ts";
import type { PlannedDay } from "../schedules/planned-day.ts";
import { payLinesOf } from "./pay-lines.ts";
import type { PayrollMonth, PayrollPerson } from "./payroll-month.ts";

/** An In and its Out as `HH:MM`, on the site's clock. A missing one is empty. */
export interface PunchPair {
  start: string;
  end: string;
}

/** What an attendance sheet shows of a day beside its lines. */
export interface PayDay {
  date: CalendarDate;
  siteId: string;
  kind: PlannedDay["kind"];
  /** Before leave and holidays. */
  plannedMinutes: number;
  pairs: PunchPair[];
}

export interface PersonWithDays extends PayrollPerson {
  days: PayDay[];
}

/** Only the files that show punches take this, since a large company's days take much memory. */
export type MonthWithDays = PayrollMonth<PersonWithDays>;

/** The days of employment, and any other that has a line. */
export function payDaysOf(days: AttendanceDay[]): PayDay[] {
  return days
    .filter((day) => day.employed || payLinesOf(day).length > 0)
    .map(({ date, siteId, plan, expectedMinutes, holidayMinutes, punches }) => ({
      date,
      siteId,
      kind: plan.kind,
      plannedMinutes: expectedMinutes + holidayMinutes,
      pairs: punchPairsOf(punches),
    }));
}

function punchPairsOf(punches: Tap[]): PunchPair[] {
  const pairs: PunchPair[] = [];
  for (const { kind, at, offsetMinutes } of punches) {
    const time = timeAtOffset(at, offsetMinutes);
    const last = pairs.at(-1);
    if (kind === "in") pairs.push({ start: time, end: "" });
    else if (last?.end === "") last.end = time;
    else pairs.push({ start: "", end: time });
  }
  return pairs;
}
