import type { Language } from "@hr/rules/language";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import { siteNamesOf, type MonthHeader, type PayrollPerson } from "@hr/rules/payroll/payroll-month";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import type { PayItemKind } from "@hr/rules/schedules/pay-items";
import type { Cell, NumberCell } from "../../../exports/table.ts";

export function headingsOf(words: readonly (keyof typeof PAYROLL_WORDS)[], language: Language): string[] {
  return words.map((word) => PAYROLL_WORDS[word][language]);
}

export function versionMark({ version }: MonthHeader, language: Language): string {
  return version === null ? PAYROLL_WORDS.provisional[language] : `v${version}`;
}

export function countCell(count: number): NumberCell {
  return { number: count, decimals: 0 };
}

/** Shown with two decimals but not rounded, so that a sum made in Excel is right to the minute. */
export function hoursCell(minutes: number): NumberCell {
  return { number: minutes / 60, decimals: 2 };
}

/** Hours, minutes and days. An item fills either the first two or the last. */
export function amountCells(item: PayItemKind, minutes: number, days: number): Cell[] {
  return isCountedInDays(item) ? [null, null, countCell(days)] : [hoursCell(minutes), countCell(minutes), null];
}

/** Payroll number, name and site. */
export function personCells({ payrollNumber, name, siteIds }: PayrollPerson, header: MonthHeader): Cell[] {
  return [payrollNumber, name, siteNamesOf(header, siteIds)];
}
