// Payroll software knows only codes, and may keep just one row for a day and code. So items that share a code are added up.
import type { CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { Language } from "../language.ts";
import { BUILT_IN_NAMES, isPremium, type PayItem } from "../schedules/pay-items.ts";
import { sumOf } from "../sum.ts";
import { isCountedInDays, isOrdinary } from "./pay-codes.ts";
import { payCodeOf, payTotalsOf, type PayLine, type PayTotal } from "./pay-lines.ts";

export interface DayTotal extends PayTotal {
  date: CalendarDate;
}

/** Leaves out the items that have no code. */
export function monthTotalsByCode(lines: PayLine[], codes: PayItem[]): PayTotal[] {
  return byCode(payTotalsOf(lines, codes));
}

export function dayTotalsByCode(lines: PayLine[], codes: PayItem[]): DayTotal[] {
  return [...groupBy(lines, ({ date }) => date)].flatMap(([date, own]) => {
    const totals = own.map((line) => ({ ...payCodeOf(line, codes), minutes: line.minutes, days: 1, lines: [line] }));
    return byCode(totals).map((total) => ({ ...total, date }));
  });
}

function byCode(totals: PayTotal[]): PayTotal[] {
  const coded = totals.filter(({ code }) => code !== "");
  return [...groupBy(coded, (total) => `${measureOf(total)} ${total.code}`).values()].map(addUp);
}

/** These are never added to each other, whatever their codes. */
function measureOf({ item }: PayItem): string {
  if (isCountedInDays(item)) return "days";
  return isPremium(item) ? "premium" : "time";
}

function addUp(totals: [PayTotal, ...PayTotal[]]): PayTotal {
  const names = totals.map(({ item, name }) => (isOrdinary(item) ? BUILT_IN_NAMES.ordinary : name));
  const nameIn = (language: Language): string => [...new Set(names.map((name) => name[language]))].join(", ");
  return {
    ...totals[0],
    name: { en: nameIn("en"), it: nameIn("it") },
    minutes: sumOf(totals, ({ minutes }) => minutes),
    days: sumOf(totals, ({ days }) => days),
    lines: totals.flatMap(({ lines }) => lines),
  };
}
