import {
  acceptedProblemsOf,
  problemsOf,
  type Acceptance,
  type FlaggedDay,
  type OpenRequest,
  type ProblemKind,
} from "../attendance/grid/problems.ts";
import type { DatedFinding } from "../attendance/limit-findings.ts";
import { daysBetween, type CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { CountedOutline } from "./counted-month.ts";
import type { Change, Difference } from "./differences.ts";
import { gapsOf, type Gap } from "./gaps.ts";
import type { LineKind } from "./line-kinds.ts";
import type { MonthHeader, MonthPayee } from "./payroll-month.ts";
import { timeLinesOf, type DayMinutes } from "./time-lines.ts";

export interface WaitingRequest extends OpenRequest {
  personId: string;
  name: string;
  deciderIds: string[];
}

export interface BoardPayee extends Omit<MonthPayee, "staffChanges">, CountedOutline {
  flaggedDays: FlaggedDay[];
  acceptances: Acceptance[];
}

export interface BoardFacts {
  today: CalendarDate;
  header: MonthHeader;
  payees: BoardPayee[];
  /** What has changed since the month was closed. */
  differences: Difference[];
  requests: WaitingRequest[];
  /** The Mondays of each person's submitted weeks. Null where timesheets are not in use, or not asked about. */
  submittedWeeks: Map<string, CalendarDate[]> | null;
  deactivatedIds: Set<string>;
  /** For each person without an e-mail address, their manager if they have one. */
  standInIds: Map<string, string[]>;
  /** Those for whom each person's extra time waits. */
  extraTimeDeciderIds: Map<string, string[]>;
}

export interface BoardLine {
  kind: LineKind;
  personId: string | null;
  name: string;
  date: CalendarDate | null;
  /** Who must act. With nobody, it is HR's. */
  ownerIds: string[];
  request?: WaitingRequest;
  gap?: Gap;
  change?: Change;
  days?: DayMinutes[];
  findings?: DatedFinding[];
}

type OwnItem = Pick<BoardLine, "kind" | "date">;

/** All that is to resolve before closing a month, and what has changed since it was closed. */
export function boardLinesOf(facts: BoardFacts): BoardLine[] {
  const requests = groupBy(facts.requests, ({ personId }) => personId);
  return [
    ...facts.differences.map((difference): BoardLine => ({ ...difference, kind: "difference", ownerIds: [] })),
    ...facts.payees.flatMap((payee) => linesOfPerson(payee, requests.get(payee.id) ?? [], facts)),
    ...facts.requests.map(requestLine),
    ...gapLines(facts),
  ];
}

function linesOfPerson(payee: BoardPayee, requests: WaitingRequest[], facts: BoardFacts): BoardLine[] {
  const { id, name, flaggedDays, acceptances } = payee;
  const problems = flaggedDays.map((day) => problemsOf(day, { requests, acceptances }));
  const daysWith = (kind: ProblemKind): FlaggedDay[] =>
    flaggedDays.filter((_, index) => problems[index]?.includes(kind));

  const standInIds = facts.standInIds.get(id);
  const canAct = !facts.deactivatedIds.has(id) && !standInIds;
  const deciderIds = facts.extraTimeDeciderIds.get(id) ?? [];
  const ownItems = [
    ...(["missingPunch", "absence"] as const).flatMap((kind) => daysWith(kind).map(({ date }) => ({ kind, date }))),
    ...(canAct ? weeksOwed(payee, facts) : []),
  ];
  return [
    ...ownItems.map(({ kind, date }) => ({
      kind,
      date,
      personId: id,
      name,
      ownerIds: canAct ? [id] : (standInIds ?? []),
    })),
    ...timeLinesOf(daysWith).map((line) => ({
      ...line,
      personId: id,
      name,
      ownerIds: line.kind === "extraTime" ? deciderIds : [],
    })),
  ];
}

/** One line for the findings of a person's days and their long-term ones, or none. Hours short have a line of their own. */
export function findingLine(
  { id, name, flaggedDays, acceptances }: BoardPayee,
  overLimits: DatedFinding[],
): BoardLine[] {
  const findings = flaggedDays
    .filter((day) => !acceptedProblemsOf(day, acceptances).includes("finding"))
    .flatMap((day) => day.findings.map((finding) => ({ ...finding, date: day.date })))
    .concat(overLimits)
    .filter(({ kind }) => kind !== "short")
    .sort((one, other) => one.date.localeCompare(other.date));
  const days = [...new Set(findings.map(({ date }) => date))].map((date) => ({ date, minutes: 0 }));
  const [first] = days;
  return first ? [{ kind: "finding", personId: id, name, date: first.date, ownerIds: [], days, findings }] : [];
}

/** Timesheets feed projects, so these lines hold up billing and not payroll. */
export function isAboutTimesheet({ kind, request }: BoardLine): boolean {
  return kind === "week" || request?.subject === "timesheet";
}

function weeksOwed({ id, timesheetWeeks }: BoardPayee, { submittedWeeks, today }: BoardFacts): OwnItem[] {
  if (!submittedWeeks) return [];
  return timesheetWeeks
    .filter((monday) => daysBetween(monday, today) >= 7 && !submittedWeeks.get(id)?.includes(monday))
    .map((date) => ({ kind: "week", date }));
}

function requestLine(request: WaitingRequest): BoardLine {
  const { personId, name, start, deciderIds } = request;
  return { kind: "request", personId, name, date: start, ownerIds: deciderIds, request };
}

/** Without a company code no file needs numbers or codes, so nobody is reminded for them. */
function gapLines({ header, payees }: BoardFacts): BoardLine[] {
  if (header.companyCode === "") return [];
  return gapsOf({ header, people: payees }).map((gap) => ({
    kind: "gap",
    personId: gap.personId,
    name: gap.name,
    date: null,
    ownerIds: [],
    gap,
  }));
}
