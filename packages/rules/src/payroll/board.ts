import type { AttendanceDay } from "../attendance/attendance-day.ts";
import { problemsOf, type OpenRequest, type ProblemFacts, type ProblemKind } from "../attendance/grid/problems.ts";
import type { DatedFinding } from "../attendance/limit-findings.ts";
import { inForceOn } from "../calendar/dated.ts";
import { datesOf, periodOfMonth, weekOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { Terms } from "../people/terms.ts";
import { differencesBetween, type Change } from "./differences.ts";
import { gapsOf, type Gap } from "./gaps.ts";
import type { LineKind } from "./line-kinds.ts";
import {
  payrollPersonOf,
  type MonthHeader,
  type MonthPayee,
  type Payee,
  type PayrollMonth,
  type PayrollPerson,
} from "./payroll-month.ts";
import { byContractLine, shortLine, undecidedLine, type DayMinutes } from "./time-lines.ts";

export interface WaitingRequest extends OpenRequest {
  personId: string;
  name: string;
  deciderIds: string[];
}

interface CountedPayee extends MonthPayee, Omit<ProblemFacts, "requests"> {
  days: AttendanceDay[];
  terms: Terms[];
}

export interface BoardFacts {
  today: CalendarDate;
  header: MonthHeader;
  /** Gone through once, so each person's days may be made as they are needed. */
  payees: Iterable<CountedPayee>;
  /** The newest version, if the month has been closed. */
  closed: PayrollMonth | null;
  requests: WaitingRequest[];
  /** The Mondays of each person's submitted weeks. Null where timesheets are not in use. */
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

type DaysWith = (problem: ProblemKind) => AttendanceDay[];
type OwnItem = Pick<BoardLine, "kind" | "date">;

/** All that is to resolve before closing a month, and what has changed since it was closed. */
export function boardLinesOf(facts: BoardFacts): BoardLine[] {
  const { people, openItems } = goThroughPeople(facts);
  const now = { header: facts.header, people };
  const differences = facts.closed ? differencesBetween(facts.closed, now) : [];

  return [
    ...differences.map((difference): BoardLine => ({ ...difference, kind: "difference", ownerIds: [] })),
    ...openItems,
    ...facts.requests.map(requestLine),
    ...gapLines(now),
  ];
}

/** Counts each person's month, and notes the lines that come from their days. */
function goThroughPeople(facts: BoardFacts): { people: PayrollPerson[]; openItems: BoardLine[] } {
  const { header, payees, today, submittedWeeks, deactivatedIds } = facts;
  const requests = groupBy(facts.requests, ({ personId }) => personId);
  const mondays = new Set(datesOf(periodOfMonth(header.month)).map((date) => weekOf(date).start));
  const endedWeeks = [...mondays].map(weekOf).filter(({ end }) => end < today);

  const people: PayrollPerson[] = [];
  const openItems: BoardLine[] = [];
  for (const payee of payees) {
    const { id, name, days } = payee;
    const standInIds = facts.standInIds.get(id);
    const canAct = !deactivatedIds.has(id) && !standInIds;
    const daysWith = daysByProblem(payee, requests.get(id) ?? []);
    const ownItems = [
      ...daysToCorrect(daysWith),
      ...(submittedWeeks && canAct ? weeksOwed(payee, endedWeeks, submittedWeeks.get(id) ?? []) : []),
    ];
    people.push(payrollPersonOf(payee, days));
    openItems.push(
      ...ownItems.map(({ kind, date }) => ({
        kind,
        date,
        personId: id,
        name,
        ownerIds: canAct ? [id] : (standInIds ?? []),
      })),
      ...timeLines(payee, daysWith, facts.extraTimeDeciderIds.get(id) ?? []),
    );
  }
  return { people, openItems };
}

function daysByProblem(payee: CountedPayee, requests: WaitingRequest[]): DaysWith {
  const facts = { ...payee, requests };
  const problems = payee.days.map((day) => problemsOf(day, facts));
  return (kind) => payee.days.filter((_, index) => problems[index]?.includes(kind));
}

function daysToCorrect(daysWith: DaysWith): OwnItem[] {
  return (["missingPunch", "absence"] as const).flatMap((kind) => daysWith(kind).map(({ date }) => ({ kind, date })));
}

function timeLines({ id, name, days, decisions }: CountedPayee, daysWith: DaysWith, deciderIds: string[]): BoardLine[] {
  const toCheck = [...byContractLine(daysWith("byContract"), decisions), ...shortLine(daysWith("short"))];
  return [
    ...undecidedLine(days).map((line) => ({ ...line, personId: id, name, ownerIds: deciderIds })),
    ...toCheck.map((line) => ({ ...line, personId: id, name, ownerIds: [] })),
  ];
}

/** One line for all of a person's findings, or none. Hours short have a line of their own. */
export function findingLine({ id, name }: Payee, all: DatedFinding[]): BoardLine[] {
  const findings = all.filter(({ kind }) => kind !== "short").sort((one, other) => one.date.localeCompare(other.date));
  const days = [...new Set(findings.map(({ date }) => date))].map((date) => ({ date, minutes: 0 }));
  const [first] = days;
  return first ? [{ kind: "finding", personId: id, name, date: first.date, ownerIds: [], days, findings }] : [];
}

/** Timesheets feed projects, so these lines hold up billing and not payroll. */
export function isAboutTimesheet({ kind, request }: BoardLine): boolean {
  return kind === "week" || request?.subject === "timesheet";
}

function weeksOwed({ days, terms }: CountedPayee, weeks: Period[], submitted: CalendarDate[]): OwnItem[] {
  const workingDays = days.filter(({ date, dueMinutes }) => dueMinutes > 0 && inForceOn(terms, date).keepsTimesheet);
  return weeks
    .filter((week) => !submitted.includes(week.start) && workingDays.some((day) => isWithin(day, week)))
    .map(({ start }) => ({ kind: "week", date: start }));
}

function isWithin({ date }: AttendanceDay, { start, end }: Period): boolean {
  return start <= date && date <= end;
}

function requestLine(request: WaitingRequest): BoardLine {
  const { personId, name, start, deciderIds } = request;
  return { kind: "request", personId, name, date: start, ownerIds: deciderIds, request };
}

/** Without a company code no file needs numbers or codes, so nobody is reminded for them. */
function gapLines(month: PayrollMonth): BoardLine[] {
  if (month.header.companyCode === "") return [];
  return gapsOf(month).map((gap) => ({
    kind: "gap",
    personId: gap.personId,
    name: gap.name,
    date: null,
    ownerIds: [],
    gap,
  }));
}
