import type { CalendarDate, Period } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { WorkCalendar } from "../holidays/work-calendar.ts";
import { unpack, type Packed } from "../packed.ts";
import type { AttendanceRules, DayLeave } from "./day-facts.ts";
import type { Punch } from "./punch.ts";

export interface PersonFacts {
  /** At the person's site. */
  today: CalendarDate;
  addedOn: CalendarDate;
  calendar: WorkCalendar;
  punches: Map<CalendarDate, Punch[]>;
  leave: Map<CalendarDate, DayLeave[]>;
  trips: Period[];
  smartWorking: Set<CalendarDate>;
}

/** Numbers are written and read several times as quickly as words and dates. */
export type PunchNumbers = [dayOfPeriod: number, isIn: 0 | 1, epochMilliseconds: number, offsetMinutes: number];

interface PackedPerson extends Omit<PersonFacts, "punches"> {
  /** Each day's are in order of time. */
  punches: Packed<PunchNumbers[]>;
}

/** Rules that held up to a date, and were then changed. */
export interface FormerRules extends AttendanceRules {
  lastDate: CalendarDate;
}

/** All that decides some people's days in a period. Plain data, so that it can be handed to a worker thread. */
export interface AttendanceFacts {
  dates: CalendarDate[];
  now: Date;
  rules: AttendanceRules;
  /** In order of date. */
  formerRules: FormerRules[];
  /** By member id. */
  people: Map<string, PackedPerson>;
}

/** A company's month has tens of thousands of punches, so they are unpacked for one person at a time. */
export function personFacts({ dates, people }: AttendanceFacts, memberId: string): PersonFacts {
  const person = people.get(memberId);
  if (!person) throw new Error("The facts were loaded for other people.");

  const punches = unpack(person.punches).map(([day, isIn, at, offsetMinutes]): Punch => ({
    kind: isIn ? "in" : "out",
    at: new Date(at),
    offsetMinutes,
    workDate: dates[day] ?? "",
  }));
  return { ...person, punches: groupBy(punches, ({ workDate }) => workDate) };
}
