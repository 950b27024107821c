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
  problemsOf,
  requestFor,
  type OpenRequest,
  type ProblemFacts,
  type ProblemKind,
} from "./problems.ts";
import { suggestedPunches } from "./suggested-punches.ts";

/** Problems that are alike enough to be fixed together. */
export const OFFER_KINDS = ["missingOut", "missingBreak", "absence", "extraTime"] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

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
  offers: OfferKind[];
}

export interface GridPerson extends Omit<ProblemFacts, "decisions"> {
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
  const problems = problemsOf(day, person);
  const request = requestFor(day, person.requests) ?? null;
  const lacksPunches = problems.includes("missingPunch") || problems.includes("absence");
  const suggestion = lacksPunches ? suggestedPunches(dayFactsOf(facts, person, day.date)) : [];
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
    isAccepted: acceptedProblemsOf(day, person.acceptances).length > 0,
    suggestion,
    actions,
    offers: offersOf(day, problems, actions),
  };
}

function offersOf({ punches }: AttendanceDay, problems: ProblemKind[], actions: BatchKind[]): OfferKind[] {
  const last = punches.at(-1);
  const isOffered: Record<OfferKind, boolean> = {
    missingOut: actions.includes("punches") && last?.kind === "in",
    missingBreak: actions.includes("punches") && last?.kind === "out",
    absence: actions.includes("leave") && problems.includes("absence"),
    extraTime: actions.includes("extraTime"),
  };
  return OFFER_KINDS.filter((kind) => isOffered[kind]);
}
