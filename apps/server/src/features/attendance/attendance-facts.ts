import type { PeriodFacts, PersonFacts } from "@hr/rules/attendance/attendance-facts";
import type { Punch } from "@hr/rules/attendance/punch";

type PunchRow = [
  dayOfPeriod: number,
  isIn: 0 | 1,
  epochMilliseconds: number,
  offsetMinutes: number,
  clocksPerDay: number | null,
];

interface LoadedPerson extends Omit<PersonFacts, "punches"> {
  /**
   * A list of `PunchRow` in order of time, as the database sent it. A company's month has tens of thousands of punches.
   * Making objects of them and copying those to a worker thread would hold up other requests, so the thread does it.
   */
  punchesJson: string;
}

/** All that decides some people's days in a period. Plain data, so that it can be handed to a worker thread. */
export interface AttendanceFacts extends PeriodFacts {
  /** By member id. */
  people: Map<string, LoadedPerson>;
}

export function personFacts({ earlierDates, weeks, people }: AttendanceFacts, memberId: string): PersonFacts {
  const person = people.get(memberId);
  if (!person) throw new Error("The facts were loaded for other people.");

  const dates = earlierDates.concat(...weeks);
  const rows: PunchRow[] = JSON.parse(person.punchesJson);
  const punches = rows.map(([day, isIn, at, offsetMinutes, clocksPerDay]): Punch => ({
    kind: isIn ? "in" : "out",
    at: new Date(at),
    offsetMinutes,
    workDate: dates[day] ?? "",
    clocksPerDay,
  }));
  return { ...person, punches: Map.groupBy(punches, ({ workDate }) => workDate) };
}
