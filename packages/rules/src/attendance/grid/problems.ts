import type { Subject } from "../../approvals/subjects.ts";
import type { CalendarDate, Period } from "../../calendar/dates.ts";
import type { AttendanceDay } from "../attendance-day.ts";
import type { PersonFacts } from "../attendance-facts.ts";
import { minutesByContract } from "../extra-time-decision.ts";
import { punchTimes } from "../punch-times.ts";

/** What can be wrong with a day, the most pressing first. Each is also a kind of line in Month close. */
export const PROBLEM_KINDS = [
  "missingPunch",
  "absence",
  "extraTime",
  "request",
  "short",
  "finding",
  "byContract",
] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export interface OpenRequest extends Period {
  id: string;
  subject: Subject;
}

/** HR has said that these problems of a day may stay. */
export interface Acceptance {
  date: CalendarDate;
  kinds: ProblemKind[];
  /** It lapses when `acceptedStateOf` the day is no longer this. */
  state: string;
}

/** What is wrong with a day by itself, before requests and acceptances are looked at. */
export interface FlaggedDay extends Pick<AttendanceDay, "date" | "trip" | "shortMinutes" | "findings"> {
  problems: ProblemKind[];
  undecidedMinutes: number;
  minutesByContract: number;
  /** See `acceptedStateOf`. */
  state: string;
}

/** All of one person. */
export interface ProblemFacts {
  requests: OpenRequest[];
  acceptances: Acceptance[];
}

export function lacksPunches(kind: ProblemKind): boolean {
  return kind === "missingPunch" || kind === "absence";
}

/** Payroll is wrong or incomplete until one of these is dealt with. */
export function needsFix(kind: ProblemKind): boolean {
  return lacksPunches(kind) || kind === "extraTime";
}

/** The others are decided instead. */
export function canBeAccepted(kind: ProblemKind): boolean {
  return kind !== "extraTime" && kind !== "request";
}

export function ownProblemsOf(day: AttendanceDay, decisions: PersonFacts["decisions"]): ProblemKind[] {
  const isIncomplete = day.completeness === "missingPunches";
  const has: Record<ProblemKind, boolean> = {
    missingPunch: isIncomplete && day.punches.length > 0,
    absence: isIncomplete && day.punches.length === 0,
    extraTime: day.extraTime.undecidedMinutes > 0,
    request: false,
    short: day.shortMinutes > 0,
    finding: day.findings.some(({ kind }) => kind !== "short"),
    byContract: minutesByContract(day.extraTime, decisions.get(day.date)) > 0,
  };
  return PROBLEM_KINDS.filter((kind) => has[kind]);
}

export function flagDay(day: AttendanceDay, decisions: PersonFacts["decisions"]): FlaggedDay {
  const { date, trip, shortMinutes, findings, extraTime } = day;
  return {
    date,
    trip,
    shortMinutes,
    findings,
    problems: ownProblemsOf(day, decisions),
    undecidedMinutes: extraTime.undecidedMinutes,
    minutesByContract: minutesByContract(extraTime, decisions.get(date)),
    state: acceptedStateOf(day),
  };
}

const EXPLAINED_BY_A_REQUEST: ProblemKind[] = ["missingPunch", "absence", "short"];

/** Those that have not been accepted. A day that a waiting request may explain is its approver's to settle. */
export function problemsOf(day: FlaggedDay, { requests, acceptances }: ProblemFacts): ProblemKind[] {
  const found = requestFor(day, requests)
    ? ["request", ...day.problems.filter((kind) => !EXPLAINED_BY_A_REQUEST.includes(kind))]
    : day.problems;
  const accepted = acceptedProblemsOf(day, acceptances);
  return PROBLEM_KINDS.filter((kind) => found.includes(kind) && !accepted.includes(kind));
}

/** A change to a trip spans the days that are already approved, and approving it fixes none of those. */
export function requestFor({ date, trip }: FlaggedDay, requests: OpenRequest[]): OpenRequest | undefined {
  return requests
    .filter(({ subject }) => subject !== "timesheet" && !(subject === "trip" && trip))
    .find(({ start, end }) => start <= date && date <= end);
}

export function acceptedProblemsOf(day: FlaggedDay, acceptances: Acceptance[]): ProblemKind[] {
  return acceptances
    .filter(({ date, state }) => date === day.date && state === day.state)
    .flatMap(({ kinds }) => kinds);
}

/** It is stored, so a change to its form would reopen every accepted day. */
export function acceptedStateOf({
  punches,
  dueMinutes,
  countedMinutes,
  shortMinutes,
  findings,
}: AttendanceDay): string {
  return [punchTimes(punches), dueMinutes, countedMinutes, shortMinutes, ...findings.map(({ kind }) => kind)].join(" ");
}
