import { inForceOn } from "../calendar/dated.ts";
import { weekdayOf, type CalendarDate } from "../calendar/dates.ts";
import { MINUTE_MS, MINUTES_IN_A_DAY, type ZoneOffsets } from "../calendar/instants.ts";
import { toEpochStretch, type SiteDate } from "../calendar/site-clock.ts";
import { minutesIn, type Stretch } from "../calendar/stretches.ts";
import { employmentOn } from "../people/employment.ts";
import { REST_DAY, type DayPattern, type Terms, type WorkPattern } from "../people/terms.ts";
import type { CountingRules } from "./contract.ts";
import { entryOn, type ScheduleEntry } from "./schedule.ts";
import { flexibleHours, halvesOf, type ShiftHours, type ShiftName } from "./shift.ts";
import { contractOn, cycleOf, isClockingOff, type WorkCalendar } from "./work-calendar.ts";

export const DAY_KINDS = ["work", "free", "rest"] as const;

interface ScheduledDay {
  kind: (typeof DAY_KINDS)[number];
  /** Null on a day off, and for a person's own hours. A holiday that is not worked keeps its shift. */
  shift: ShiftName | null;
  hours: ShiftHours;
}

export interface PlannedDay extends SiteDate, ScheduledDay {
  siteId: string;
  employed: boolean;
  holiday: string | null;
  /** A timed shift's intervals, in epoch minutes. */
  intervals: Stretch[];
  /** Nothing is expected outside employment, or on a holiday that is not worked. */
  expected: DayPattern;
  /** The minutes that would be expected but for the holiday. */
  holidayMinutes: number;
  exemptFromClocking: boolean;
  counting: CountingRules;
}

const NO_HOURS = flexibleHours(REST_DAY);

/** What is planned for a person on a date. Attendance, leave, timesheets, reminders and reports all ask this. */
export function plannedDay(calendar: WorkCalendar, date: CalendarDate): PlannedDay {
  const terms = inForceOn(calendar.terms, date);
  const { siteId } = terms;
  const employed = employmentOn(calendar.employments, date) !== undefined;
  const cycle = cycleOf(calendar, terms, date);
  const entry = employed ? (calendar.roster.get(date) ?? (cycle && entryOn(cycle, terms.cycleStart, date))) : "free";
  const { kind, shift, hours } = entry ? dayOfEntry(calendar, entry, date) : dayOfPattern(terms.pattern, date);

  const zone = zoneOn(calendar, terms, date);
  const intervals = hours.intervals.map((interval) => toEpochStretch({ date, zone }, interval));
  const halves = lessSkippedTime(halvesOf(hours), minutesIn(hours.intervals) - minutesIn(intervals));
  const holiday = calendar.holidays.get(siteId)?.get(date) ?? null;
  const isWorked = holiday === null || cycle?.worksHolidays;

  return {
    date,
    zone,
    siteId,
    employed,
    holiday,
    kind,
    shift,
    hours,
    intervals,
    expected: isWorked ? halves : REST_DAY,
    holidayMinutes: isWorked ? 0 : halves.morning + halves.afternoon,
    exemptFromClocking: terms.exemptFromClocking || isClockingOff(calendar, date),
    counting: contractOn(calendar, date),
  };
}

export function expectedMinutes({ expected }: Pick<PlannedDay, "expected">): number {
  return expected.morning + expected.afternoon;
}

function dayOfEntry({ shifts }: WorkCalendar, entry: ScheduleEntry, date: CalendarDate): ScheduledDay {
  const shift = shifts.get(entry);
  if (shift) return { kind: "work", shift, hours: inForceOn(shift.versions, date) };
  return { kind: entry === "rest" ? "rest" : "free", shift: null, hours: NO_HOURS };
}

/** The week's last day off is its rest. */
function dayOfPattern(pattern: WorkPattern, date: CalendarDate): ScheduledDay {
  const isOff = ({ morning, afternoon }: DayPattern): boolean => morning + afternoon === 0;
  const weekday = weekdayOf(date);
  const halves = pattern[weekday] ?? REST_DAY;
  if (!isOff(halves)) return { kind: "work", shift: null, hours: flexibleHours(halves) };
  return { kind: weekday === pattern.findLastIndex(isOff) ? "rest" : "free", shift: null, hours: NO_HOURS };
}

function zoneOn({ offsets }: WorkCalendar, { timeZone }: Terms, date: CalendarDate): ZoneOffsets {
  const dayBefore = Date.parse(date) - MINUTES_IN_A_DAY * MINUTE_MS;
  const zone = offsets.get(timeZone)?.find(({ nextChange }) => !nextChange || nextChange.at.getTime() > dayBefore);
  if (!zone) throw new Error("The calendar was loaded for another period.");
  return zone;
}

/** The hour that the clocks skip is not due. The hour that they repeat is extra. */
function lessSkippedTime(halves: DayPattern, skipped: number): DayPattern {
  if (skipped <= 0) return halves;
  const morning = Math.max(0, halves.morning - skipped);
  return { morning, afternoon: halves.morning + halves.afternoon - skipped - morning };
}
