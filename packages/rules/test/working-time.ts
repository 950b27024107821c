import { attendanceDays, datesNeededFor } from "../src/attendance/attendance-days.ts";
import { addDays } from "../src/calendar/dates.ts";
import { offsetAt } from "../src/calendar/instants.ts";
import { clockMinuteOf, clockRangeOf, instantOf, toEpochMinute } from "../src/calendar/site-clock.ts";
import { offsetsDuring } from "../src/calendar/zones.ts";
import { countLeaveDays } from "../src/leave/count-days.ts";
import { DEFAULT_PATTERN } from "../src/people/terms.ts";
import { STANDARD_RULES } from "../src/schedules/contract.ts";
import { plannedDay } from "../src/schedules/planned-day.ts";
import { flexibleHours } from "../src/schedules/shift.ts";

export const MONDAY = "2027-02-01";
export const RULES = { clocksPerDay: 2, voucherMinutes: 360, tripsEarnVouchers: true, overtimeToleranceMinutes: 15 };

const ROME = offsetsDuring({ start: "2020-01-01", end: "2030-12-31" }, "Europe/Rome");

/** From ranges such as `09:00-13:00`. */
export function timed(...ranges: string[]) {
  const intervals = ranges.map((range) => clockRangeOf(...range.split("-")));
  return { ...flexibleHours({ morning: 0, afternoon: 0 }), intervals };
}

export const FLEXIBLE = flexibleHours({ morning: 240, afternoon: 240 });
export const OFFICE = timed("09:00-13:00", "14:00-18:00");
export const EARLY = timed("06:00-14:00");
export const NIGHT = timed("22:00-06:00");

function only(id: string, version) {
  return new Map([[id, { id, versions: [{ ...version, validFrom: "1900-01-01" }] }]]);
}

/**
 * Someone in Milan. With a `shift` they follow the `cycle`, in which `x` is that shift, `f` a free day and `r` the rest.
 * Without one, `patterns` gives their own hours from each date on.
 */
export function aCalendar({
  shift,
  cycle = "xxxxxfr",
  worksHolidays = false,
  contract = {},
  holidays = [],
  patterns = { "2020-01-01": DEFAULT_PATTERN },
  ...calendar
} = {}) {
  const days = cycle.split("").map((letter) => ({ x: "shift", f: "free", r: "rest" })[letter]);
  const terms = {
    siteId: "milan",
    timeZone: "Europe/Rome",
    contractId: "contract",
    cycleStart: MONDAY,
    exemptFromClocking: false,
    keepsTimesheet: true,
  };
  return {
    employments: [{ hireDate: "2020-01-01", leavingDate: null }],
    terms: Object.entries(patterns).map(([validFrom, pattern]) => ({
      ...terms,
      validFrom,
      pattern,
      scheduleId: shift ? "schedule" : null,
    })),
    shifts: only("shift", shift),
    schedules: only("schedule", { days, worksHolidays }),
    contracts: only("contract", { ...STANDARD_RULES, ...contract }),
    roster: new Map(),
    holidays: new Map([["milan", new Map(holidays.map((date) => [date, "Holiday"]))]]),
    offsets: new Map([["Europe/Rome", ROME]]),
    periodsWithoutClocking: [],
    ...calendar,
  };
}

/** In, Out, In, Out from `09:00-13:00 14:00-18:00`. A time before the last one is on the next day. */
function clockMinutesOf(times: string) {
  let last = 0;
  return (times.match(/\d\d:\d\d/g) ?? []).map((time) => {
    last = clockMinuteOf(time) + (clockMinuteOf(time) < last ? 1440 : 0);
    return last;
  });
}

function punchesOn(day, times: string | number[]) {
  return (Array.isArray(times) ? times : clockMinutesOf(times)).map((minute, index) => {
    const at = instantOf(toEpochMinute(day, minute));
    return { kind: index % 2 ? "out" : "in", at, offsetMinutes: offsetAt(day.zone, at), workDate: day.date };
  });
}

/** Days in a row with these punches, as text or as clock minutes. By default they are seen long afterwards. */
export function workDays(
  times: (string | number[])[],
  { from = MONDAY, today = "2030-01-01", rules = {}, leave = [], person = {}, ...plan } = {},
) {
  const calendar = aCalendar(plan);
  const period = { start: from, end: addDays(from, times.length - 1) };
  const punches = times.flatMap((each, index) => punchesOn(plannedDay(calendar, addDays(from, index)), each));
  const leaveDays = leave.flatMap((span) =>
    countLeaveDays(span, { unit: "hours" }, calendar).map((day) => ({ ...span, ...day, categoryId: "leave" })),
  );

  return attendanceDays(
    {
      ...datesNeededFor(period),
      period,
      now: new Date(`${today}T12:00Z`),
      rules: { ...RULES, ...rules },
      formerRules: [],
    },
    {
      today,
      trackedFrom: "2020-01-01",
      calendar,
      punches: Map.groupBy(punches, ({ workDate }) => workDate),
      leave: Map.groupBy(leaveDays, ({ date }) => date),
      trips: [],
      smartWorking: new Set(),
      decisions: new Map(),
      ...person,
    },
  );
}

export function workDay(times: string | number[], facts = {}) {
  return workDays([times], facts)[0];
}
