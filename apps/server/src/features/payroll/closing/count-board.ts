import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import { acceptedProblemsOf, type Acceptance } from "@hr/rules/attendance/grid/problems";
import { historyStartOf, inPeriod, wholeWeeksOf, type DatedFinding } from "@hr/rules/attendance/limit-findings";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { boardLinesOf, type BoardFacts, type BoardLine } from "@hr/rules/payroll/board";
import type { Payee } from "@hr/rules/payroll/payroll-month";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { personFacts } from "../../attendance/attendance-facts.ts";
import type { MonthAndVersion } from "../counting.ts";
import { payrollMonthOf } from "../month/count-month.ts";

export interface LoadedBoard extends MonthAndVersion, Omit<BoardFacts, "header" | "payees" | "closed"> {
  /** What decisions pay or bank in the year so far, by member id. */
  authorisedMinutes: Map<string, number>;
  acceptances: Map<string, Acceptance[]>;
}

/** The findings of a person's days. The long-term ones need their history too. */
export interface PersonFindings extends Payee {
  findings: DatedFinding[];
  historyStart: CalendarDate | null;
}

export interface CountedBoard {
  /** All but the findings. */
  lines: BoardLine[];
  people: PersonFindings[];
}

export function countBoard({ facts, closed, authorisedMinutes, acceptances, ...rest }: LoadedBoard): CountedBoard {
  const { attendance, header } = facts;
  const { period } = attendance;
  const wholeWeeks = { ...attendance, period: wholeWeeksOf(period) };
  const people: PersonFindings[] = [];

  // Everyone's days at once would take much memory, so findings are noted as each person passes.
  function* countEach(): BoardFacts["payees"] {
    for (const payee of facts.payees) {
      const person = personFacts(attendance, payee.id);
      const counted = attendanceDays(wholeWeeks, person);
      const days = inPeriod(counted, period);
      const accepted = acceptances.get(payee.id) ?? [];
      const unaccepted = days.filter((day) => !acceptedProblemsOf(day, accepted).includes("finding"));
      people.push({
        ...payee,
        findings: unaccepted.flatMap(({ date, findings }) => findings.map((finding) => ({ ...finding, date }))),
        historyStart: historyStartOf(counted, person, {
          period,
          authorisedMinutes: authorisedMinutes.get(payee.id) ?? 0,
        }),
      });
      yield { ...payee, days, decisions: person.decisions, acceptances: accepted, terms: person.calendar.terms };
    }
  }

  const lines = boardLinesOf({ ...rest, header, payees: countEach(), closed: closed && payrollMonthOf(closed) });
  return { lines, people };
}

export const countBoardInThread = offMainThread(import.meta.url, countBoard);
