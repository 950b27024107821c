// Counting a whole company's month would hold up other requests, so it is done in a worker thread.
import { boardLinesOf, type BoardFacts, type BoardLine } from "@hr/rules/payroll/board";
import { differencesBetween, type Difference } from "@hr/rules/payroll/differences";
import { gapsOf, type Gap } from "@hr/rules/payroll/gaps";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import {
  payrollMonthOf,
  unpackMonth,
  type MonthFacts,
  type MonthSource,
  type StoredMonth,
} from "@hr/rules/payroll/payroll-month";
import { offMainThread } from "../../exports/off-main-thread.ts";

export function findBoardLines(facts: BoardFacts): BoardLine[] {
  return boardLinesOf(facts);
}

export function findGaps({ source, selection }: { source: MonthSource; selection: MonthSelection }): Gap[] {
  return gapsOf(payrollMonthOf(source, selection.siteId));
}

export function draftVersion({ facts, closed }: { facts: MonthFacts; closed: StoredMonth | null }): {
  peopleJson: string;
  differences: Difference[];
} {
  const now = payrollMonthOf(facts);
  return {
    peopleJson: JSON.stringify(now.people),
    differences: closed ? differencesBetween(unpackMonth(closed), now) : [],
  };
}

export const findBoardLinesInThread = offMainThread(import.meta.url, findBoardLines);
export const findGapsInThread = offMainThread(import.meta.url, findGaps);
export const draftVersionInThread = offMainThread(import.meta.url, draftVersion);
