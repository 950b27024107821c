import { datesOf, type CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import { unpack, type Packed } from "../packed.ts";
import type { AttendanceFacts, PersonFacts } from "./attendance-days.ts";
import type { Punch } from "./punch.ts";

/** Numbers are written and read several times as quickly as words and dates. */
export type PunchNumbers = [dayOfPeriod: number, isIn: 0 | 1, epochMilliseconds: number, offsetMinutes: number];

interface PackedPerson extends Omit<PersonFacts, "punches"> {
  /** Each day's are in order of time. */
  punches: Packed<PunchNumbers[]>;
}

/** A company's month has tens of thousands of punches. */
export interface PackedFacts extends Omit<AttendanceFacts, "people"> {
  people: PackedPerson[];
}

export function unpackFacts({ people, ...facts }: PackedFacts): AttendanceFacts {
  const dates = datesOf(facts.period);
  return { ...facts, people: people.map((person) => unpackPerson(person, dates)) };
}

function unpackPerson(person: PackedPerson, dates: CalendarDate[]): PersonFacts {
  const punches = unpack(person.punches).map(([day, isIn, at, offsetMinutes]): Punch => ({
    kind: isIn ? "in" : "out",
    at: new Date(at),
    offsetMinutes,
    workDate: dates[day] ?? "",
  }));
  return { ...person, punches: groupBy(punches, ({ workDate }) => workDate) };
}
