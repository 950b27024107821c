import type { AttendanceDay } from "../attendance/attendance-day.ts";
import { attendanceDays } from "../attendance/attendance-days.ts";
import { dayFactsOf, type PeriodFacts, type PersonFacts } from "../attendance/attendance-facts.ts";
import { endOfWork } from "../attendance/completeness.ts";
import { fittingOffers, type OfferKind } from "../attendance/grid/offers.ts";
import { flagDay, ownProblemsOf, type FlaggedDay } from "../attendance/grid/problems.ts";
import { inPeriod, limitRiskOf, wholeWeeksOf, type LimitRisk } from "../attendance/limit-findings.ts";
import { inForceOn } from "../calendar/dated.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { epochMinuteOf } from "../calendar/site-clock.ts";
import { payLinesOf, type PayLine } from "./pay-lines.ts";
import { keysOf, siteIdsOf, type PersonOutline } from "./payroll-month.ts";
import type { DayMinutes } from "./time-lines.ts";

/** A day as the attendance report adds it up. */
export interface ReportedDay {
  date: CalendarDate;
  worked: number;
  due: number;
  overtime: number;
  vouchers: number;
  smartWorking: number;
}

export interface CountedOutline extends Pick<PersonOutline, "siteIds" | "keys"> {
  /** The Mondays of the weeks for which a timesheet is owed. */
  timesheetWeeks: CalendarDate[];
  limitRisk: LimitRisk;
  banked: DayMinutes[];
}

/** What company-wide screens and files need of one person's month. It holds no names, so it suits every language. */
export interface CountedMonth {
  outline: CountedOutline;
  reportedDays: ReportedDay[];
  /** Only the days that have a problem. */
  flaggedDays: (FlaggedDay & { offers: OfferKind[] })[];
  lines: PayLine[];
  /** The epoch minute at which the next of its past days is over, if one is not yet. */
  nextDayEnds: number | null;
}

/** Takes the facts of one calendar month. */
export function countMonth(facts: PeriodFacts, person: PersonFacts): CountedMonth {
  const { calendar, decisions, today } = person;
  const wholeWeeks = attendanceDays({ ...facts, period: wholeWeeksOf(facts.period) }, person);
  const days = inPeriod(wholeWeeks, facts.period);
  const lines = days.flatMap(payLinesOf);

  const timesheetDates = days
    .filter(({ date, dueMinutes }) => dueMinutes > 0 && inForceOn(calendar.terms, date).keepsTimesheet)
    .map(({ date }) => date);
  const endsToCome = wholeWeeks
    .filter(({ date }) => date < today)
    .map(({ punches, plan }) => endOfWork(punches, plan.intervals))
    .filter((end) => end > epochMinuteOf(facts.now));

  return {
    outline: {
      siteIds: siteIdsOf(days),
      keys: keysOf(lines),
      timesheetWeeks: facts.weeks
        .filter((week) => week.some((date) => timesheetDates.includes(date)))
        .flatMap((week) => week.slice(0, 1)),
      limitRisk: limitRiskOf(wholeWeeks, person, facts.period),
      banked: bankedOn(days),
    },
    reportedDays: days.filter((day) => isReported(day, person)).map(reportedDayOf),
    flaggedDays: days
      .filter((day) => ownProblemsOf(day, decisions).length > 0)
      .map((day) => ({ ...flagDay(day, decisions), offers: fittingOffers(day, dayFactsOf(facts, person, day.date)) })),
    lines,
    nextDayEnds: endsToCome.length > 0 ? Math.min(...endsToCome) : null,
  };
}

export function bankedOn(days: AttendanceDay[]): DayMinutes[] {
  return days
    .filter(({ extraTime }) => extraTime.bankedMinutes > 0)
    .map(({ date, extraTime }) => ({ date, minutes: extraTime.bankedMinutes }));
}

/** Nothing is expected of a day that is still to come, or on which the person could not yet punch here. */
function isReported(day: AttendanceDay, { trackedFrom, today }: PersonFacts): boolean {
  if (!day.employed || day.date > today) return false;
  return day.workedMinutes > 0 || day.smartWorking || (day.dueMinutes > 0 && day.date >= trackedFrom);
}

function reportedDayOf(day: AttendanceDay): ReportedDay {
  const overtime = day.extraTime.minutes - day.extraTime.refusedMinutes;
  return {
    date: day.date,
    worked: day.ordinaryMinutes + day.toleratedMinutes + overtime,
    due: day.dueMinutes,
    overtime,
    vouchers: Number(day.voucher),
    smartWorking: Number(day.smartWorking),
  };
}
