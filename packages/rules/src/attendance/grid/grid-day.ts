import type { CalendarDate } from "../../calendar/dates.ts";
import type { AttendanceDay } from "../attendance-day.ts";
import { dayFactsOf, type PeriodFacts, type PersonFacts } from "../attendance-facts.ts";
import type { DayLeave } from "../day-facts.ts";
import type { Finding } from "../findings.ts";
import { punchTimes, type Span } from "../punch-times.ts";
import type { BatchKind } from "./batches.ts";
import {
  acceptedProblemsOf,
  canBeAccepted,
  flagDay,
  lacksPunches,
  problemsOf,
  requestFor,
  type OpenRequest,
  type ProblemFacts,
  type ProblemKind,
} from "./problems.ts";
import { suggestedPunches } from "./suggested-punches.ts";

/** A cell of the month grid. */
export interface GridDay {
  memberId: string;
  name: string;
  date: CalendarDate;
  revision: string;
  isDayOff: boolean;
  times: string;
  countedMinutes: number;
  undecidedMinutes: number;
  leave: DayLeave[];
  findings: Finding[];
  request: OpenRequest | null;
  problems: ProblemKind[];
  isAccepted: boolean;
  suggestion: Span[];
  /** The batches that suit this day, and that the member may make. */
  actions: BatchKind[];
}

export interface GridPerson extends ProblemFacts {
  id: string;
  name: string;
  /** What the member may do with this person's days. */
  allowed: BatchKind[];
}

/** Changes with the day, so that a batch is refused for a day that its maker has not seen. */
export function revisionOf({ punches, plan, dueMinutes, countedMinutes, extraTime }: AttendanceDay): string {
  const start = plan.hours.intervals[0]?.start;
  return [punchTimes(punches), start, dueMinutes, countedMinutes, extraTime.undecidedMinutes].join("/");
}

export function gridDayOf(day: AttendanceDay, person: GridPerson & PersonFacts, facts: PeriodFacts): GridDay {
  const flagged = flagDay(day, person.decisions);
  const problems = problemsOf(flagged, person);
  const request = requestFor(flagged, person.requests) ?? null;
  const suggestion = problems.some(lacksPunches) ? suggestedPunches(dayFactsOf(facts, person, day.date)) : [];
  const suits: Record<BatchKind, boolean> = {
    punches: suggestion.length > 0,
    leave: day.expectedMinutes > 0 && day.punches.length === 0 && day.leave.length === 0 && request === null,
    shift: day.employed,
    extraTime: problems.includes("extraTime"),
    acceptance: problems.some(canBeAccepted),
  };
  const actions = person.allowed.filter((kind) => suits[kind]);

  return {
    memberId: person.id,
    name: person.name,
    date: day.date,
    revision: revisionOf(day),
    isDayOff: day.expectedMinutes === 0,
    times: punchTimes(day.punches),
    countedMinutes: day.countedMinutes,
    undecidedMinutes: day.extraTime.undecidedMinutes,
    leave: day.leave,
    findings: day.findings,
    request,
    problems,
    isAccepted: acceptedProblemsOf(flagged, person.acceptances).length > 0,
    suggestion,
    actions,
  };
}
