import type { AttendanceDay } from "../attendance/attendance-day.ts";
import type { PersonFacts } from "../attendance/attendance-facts.ts";
import { minutesByContract } from "../attendance/extra-time-decision.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import type { LineKind } from "./line-kinds.ts";

export interface DayMinutes {
  date: CalendarDate;
  minutes: number;
}

interface TimeLine {
  kind: LineKind;
  /** The first of its days. */
  date: CalendarDate;
  days: DayMinutes[];
}

export function undecidedLine(days: AttendanceDay[]): TimeLine[] {
  return lineOf("extraTime", days, ({ extraTime }) => extraTime.undecidedMinutes);
}

export function byContractLine(days: AttendanceDay[], decisions: PersonFacts["decisions"]): TimeLine[] {
  return lineOf("byContract", days, ({ extraTime, date }) => minutesByContract(extraTime, decisions.get(date)));
}

export function shortLine(days: AttendanceDay[]): TimeLine[] {
  return lineOf("short", days, ({ shortMinutes }) => shortMinutes);
}

/** One line for a person's whole month, or none. A line for each day would bury the rest of a plant's board. */
function lineOf(kind: LineKind, month: AttendanceDay[], minutesOf: (day: AttendanceDay) => number): TimeLine[] {
  const days = month.filter((day) => minutesOf(day) > 0).map((day) => ({ date: day.date, minutes: minutesOf(day) }));
  const [first] = days;
  return first ? [{ kind, date: first.date, days }] : [];
}
