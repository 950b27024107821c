import { plannedDay } from "../src/schedules/planned-day.ts";
import { aCalendar, MONDAY, RULES } from "./working-time.ts";

/** A recorded punch at a time in Rome's winter, given as `2027-02-01T09:00`. Its id is that text. */
export function aPunch(kind: string, time: string, changes = {}) {
  return {
    id: time,
    kind,
    at: new Date(`${time}+01:00`),
    offsetMinutes: 60,
    workDate: time.slice(0, 10),
    source: "mobile",
    state: "recorded",
    toBeVoided: false,
    ...changes,
  };
}

/** In, Out, In, Out at these times of Monday 1 February 2027. */
export function punchesAt(...times: string[]) {
  return times.map((time, index) => aPunch(index % 2 ? "out" : "in", `2027-02-01T${time}`));
}

/** Monday 1 February 2027, with eight hours expected. */
export function aDay({ shift, rules = {}, ...changes } = {}) {
  return {
    ...plannedDay(aCalendar({ shift }), MONDAY),
    rules: { ...RULES, ...rules },
    tracked: true,
    punches: [],
    leave: [],
    leaveIntervals: [],
    trip: false,
    smartWorking: false,
    ...changes,
  };
}

export function presentAt(time: string) {
  return { now: new Date(`${time}+01:00`), today: time.slice(0, 10) };
}
