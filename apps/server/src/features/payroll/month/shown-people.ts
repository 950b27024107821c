import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Language } from "@hr/rules/language";
import { payTotalsOf } from "@hr/rules/payroll/pay-lines";
import type { Payee } from "@hr/rules/payroll/payroll-month";
import type { PayItemKind } from "@hr/rules/schedules/pay-items";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { payrollMonthOf, type MonthSource } from "./count-month.ts";

export interface ItemSum {
  key: string;
  item: PayItemKind;
  code: string;
  name: string;
  /** The item's place in the order of screens and files. */
  position: number;
  minutes: number;
  days: number;
}

export interface ShownPerson extends Payee {
  totals: (ItemSum & { lines: { date: CalendarDate; minutes: number }[] })[];
}

interface Shown {
  source: MonthSource;
  siteId?: string | null;
  language: Language;
}

export function showPeople({ source, siteId, language }: Shown): ShownPerson[] {
  const { header, people } = payrollMonthOf(source, siteId);
  const keys = header.codes.map(({ key }) => key);
  return people.map(({ lines, ...person }) => ({
    ...person,
    totals: payTotalsOf(lines, header.codes).map((total) => ({
      ...total,
      name: total.name[language],
      position: keys.indexOf(total.key),
    })),
  }));
}

export const showPeopleInThread = offMainThread(import.meta.url, showPeople);
