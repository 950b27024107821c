import type { CalendarDate, Period } from "../calendar/dates.ts";
import { offsetAt, type ZoneOffsets } from "../calendar/instants.ts";
import { intersect, merge, subtract } from "../calendar/stretches.ts";
import { groupBy } from "../group-by.ts";
import { coveredStretch } from "../leave/cover.ts";
import type { LeaveSpan } from "../leave/span.ts";
import { plannedDay, type PlannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import type { AttendanceRules, DayFacts, DayLeave } from "./day-facts.ts";
import type { ExtraTimeDecision } from "./extra-time.ts";
import { minutesLessClocked } from "./less-clocked-time.ts";
import { clockedStretches } from "./pairs.ts";
import { clocksPerDayOf, type Punch } from "./punch.ts";
import { canBeSmartWorking } from "./smart-working.ts";

/** What one request takes of one day. */
export interface RequestedLeave extends DayLeave, LeaveSpan {
  /** True for sickness, which never replaces clocked time. */
  yieldsToWork: boolean;
}

export interface PersonFacts {
  /** At the person's site. */
  today: CalendarDate;
  trackedFrom: CalendarDate;
  calendar: WorkCalendar;
  punches: Map<CalendarDate, Punch[]>;
  leave: Map<CalendarDate, RequestedLeave[]>;
  trips: Period[];
  smartWorking: Set<CalendarDate>;
  decisions: Map<CalendarDate, ExtraTimeDecision>;
}

/** A day's own rules follow from these. */
export interface CompanyRules extends AttendanceRules {
  tripsEarnVouchers: boolean;
}

/** Rules that held up to a date, and were then changed. */
export interface FormerRules extends CompanyRules {
  lastDate: CalendarDate;
}

/** What holds for everyone in a period. */
export interface PeriodFacts {
  period: Period;
  /** The dates of each week that the period touches. A day's figures can depend on the rest of its week. */
  weeks: CalendarDate[][];
  /** The dates before the first week whose punches are known. */
  earlierDates: CalendarDate[];
  now: Date;
  rules: CompanyRules;
  /** In order of date. */
  formerRules: FormerRules[];
}

export function dayFactsOf(facts: PeriodFacts, person: PersonFacts, date: CalendarDate): DayFacts {
  const planned = plannedDay(person.calendar, date);
  const punches = person.punches.get(date) ?? [];
  const requested = person.leave.get(date)?.map((leave) => lessWork(leave, planned, punches));
  const trip = person.trips.some(({ start, end }) => start <= date && date <= end);
  const { clocksPerDay, voucherMinutes, tripsEarnVouchers, overtimeToleranceMinutes } =
    facts.formerRules.find(({ lastDate }) => date <= lastDate) ?? facts.rules;

  return Object.assign(planned, {
    zone: zoneShownTo(punches[0], planned.zone),
    rules: {
      clocksPerDay: clocksPerDayOf(planned, punches[0], clocksPerDay),
      voucherMinutes: trip && !tripsEarnVouchers ? null : voucherMinutes,
      overtimeToleranceMinutes,
    },
    punches,
    leave: requested ? byCategory(requested) : [],
    leaveIntervals: requested ? intervalsCoveredBy(requested, planned, punches) : [],
    trip,
    smartWorking: person.smartWorking.has(date) && canBeSmartWorking(planned, person.calendar),
    tracked: date >= person.trackedFrom,
  });
}

/** A site's time zone can be corrected. A day is still read on the clock that its punches showed. */
function zoneShownTo(punch: Punch | undefined, zone: ZoneOffsets): ZoneOffsets {
  if (!punch || offsetAt(zone, punch.at) === punch.offsetMinutes) return zone;
  return { offsetMinutes: punch.offsetMinutes, nextChange: null };
}

function byCategory(requested: RequestedLeave[]): DayLeave[] {
  return [...groupBy(requested, ({ categoryId }) => categoryId).values()].map((group) => ({
    ...group[0],
    minutes: sumOf(group, ({ minutes }) => minutes),
  }));
}

function lessWork(leave: RequestedLeave, day: PlannedDay, punches: Punch[]): RequestedLeave {
  if (!leave.yieldsToWork) return leave;
  const minutes = minutesLessClocked(leave, day, clockedStretches(punches));
  // Falling ill at work is ordinary. Work on a later day of the sickness is not.
  return { ...leave, minutes, isInterrupted: minutes < leave.minutes && day.date > leave.start };
}

function intervalsCoveredBy(
  requested: RequestedLeave[],
  day: PlannedDay,
  punches: Punch[],
): DayFacts["leaveIntervals"] {
  const isFlexible = day.intervals.length === 0;
  const stretches = requested.flatMap((leave) => {
    const covered = isFlexible && !leave.startTime ? null : coveredStretch(leave, day);
    return covered ? subtract([covered], leave.yieldsToWork ? clockedStretches(punches) : []) : [];
  });
  return isFlexible ? merge(stretches) : intersect(day.intervals, merge(stretches));
}
