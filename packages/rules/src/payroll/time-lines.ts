import type { FlaggedDay, ProblemKind } from "../attendance/grid/problems.ts";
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

/** The lines about a person's working time. Takes what gives their days that have a problem. */
export function timeLinesOf(daysWith: (problem: ProblemKind) => FlaggedDay[]): TimeLine[] {
  return [
    ...lineOf("extraTime", daysWith("extraTime"), (day) => day.undecidedMinutes),
    ...lineOf("byContract", daysWith("byContract"), (day) => day.minutesByContract),
    ...lineOf("short", daysWith("short"), (day) => day.shortMinutes),
  ];
}

/** One line for a person's whole month, or none. A line for each day would bury the rest of a plant's board. */
function lineOf(kind: LineKind, flagged: FlaggedDay[], minutesOf: (day: FlaggedDay) => number): TimeLine[] {
  const days = flagged.map((day) => ({ date: day.date, minutes: minutesOf(day) }));
  const [first] = days;
  return first ? [{ kind, date: first.date, days }] : [];
}
