// Counting a whole company's month would hold up other requests, so it is done in a worker thread.
import { differencesBetween, type Difference } from "@hr/rules/payroll/differences";
import { gapsOf, type Gap } from "@hr/rules/payroll/gaps";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { PayrollFile } from "@hr/rules/payroll/payroll-file";
import { offMainThread } from "../../exports/off-main-thread.ts";
import {
  monthWithDaysOf,
  payrollMonthOf,
  type MonthFacts,
  type MonthSource,
  type StoredMonth,
} from "./month/count-month.ts";

/** A month as its records stand now, and its newest version if it has been closed. */
export interface MonthAndVersion {
  facts: MonthFacts;
  closed: StoredMonth | null;
}

export function findGaps({
  source,
  selection,
  file,
}: {
  source: MonthSource;
  selection: MonthSelection;
  file: PayrollFile;
}): Gap[] {
  return gapsOf(payrollMonthOf(source, selection.siteId), file);
}

export function compareVersions({ older, newer }: { older: StoredMonth; newer: StoredMonth }): Difference[] {
  return differencesBetween(payrollMonthOf(older), payrollMonthOf(newer));
}

export interface VersionDraft {
  peopleJson: string;
  differences: Difference[];
}

export function draftVersion({ facts, closed }: MonthAndVersion): VersionDraft {
  const now = monthWithDaysOf(facts);
  return {
    peopleJson: JSON.stringify(now.people),
    differences: closed ? differencesBetween(payrollMonthOf(closed), now) : [],
  };
}

export const findGapsInThread = offMainThread(import.meta.url, findGaps);
export const compareVersionsInThread = offMainThread(import.meta.url, compareVersions);
export const draftVersionInThread = offMainThread(import.meta.url, draftVersion);
