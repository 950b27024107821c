import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import type { PersonFacts } from "@hr/rules/attendance/attendance-facts";
import { underCalendar } from "@hr/rules/attendance/under-calendar";
import { payLinesOf, type PayLine } from "@hr/rules/payroll/pay-lines";
import { movesBetween, totalMoves, type PayMove } from "@hr/rules/payroll/pay-moves";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { personFacts } from "../../attendance/attendance-facts.ts";
import type { MonthFacts } from "../month/count-month.ts";

interface TwoCalendars {
  facts: MonthFacts;
  /** By member id: the calendar that each would have had. */
  calendars: Map<string, WorkCalendar>;
  /** By member id: when the punches that a correction made are, in epoch milliseconds. */
  corrected: Map<string, number[]>;
}

export function countTwice({ facts, calendars, corrected }: TwoCalendars): { people: number; moves: PayMove[] } {
  const { attendance, header } = facts;
  const dates = attendance.earlierDates.concat(...attendance.weeks);
  const linesOf = (person: PersonFacts): PayLine[] => attendanceDays(attendance, person).flatMap(payLinesOf);

  const byPerson = [...calendars].map(([id, calendar]) => {
    const asItWas = personFacts(attendance, id);
    const asItWouldBe = underCalendar(asItWas, calendar, { dates, corrected: corrected.get(id) ?? [] });
    return movesBetween(linesOf(asItWas), linesOf(asItWouldBe), header.codes);
  });
  return { people: byPerson.filter((moves) => moves.length > 0).length, moves: totalMoves(byPerson.flat()) };
}

export const countTwiceInThread = offMainThread(import.meta.url, countTwice);
