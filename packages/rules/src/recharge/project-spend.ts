import { addDays, type CalendarDate, type Period } from "../calendar/dates.ts";
import type { MinorUnits } from "../money/currency.ts";
import type { Budget } from "../projects/project.ts";
import { spanOf } from "../reports/periods.ts";
import type { TimeGrouping } from "../reports/report-types.ts";
import { sumOf } from "../sum.ts";
import type { HoursPrice } from "./hours-price.ts";

export const SPEND_UNITS = ["minutes", "money"] as const;
export type SpendUnit = (typeof SPEND_UNITS)[number];

/** In percent of the budget, the highest first. */
const THRESHOLDS = [100, 80] as const;
export type Threshold = (typeof THRESHOLDS)[number];

const MAX_WEEKS = 26;
const MAX_TOTALS = 60;

export interface Spend {
  unit: SpendUnit;
  spent: number;
  budget: number | null;
}

/** What a project's customer is charged: its billable hours, and its rechargeable expenses. */
export interface Charges extends HoursPrice {
  recharged: MinorUnits;
}

/** Null where there are only hours without a rate, since those are not worth zero. */
function totalCharged({ hoursAmount, unpricedMinutes, recharged }: Charges): MinorUnits | null {
  if (hoursAmount === null && unpricedMinutes !== 0 && recharged === 0) return null;
  return (hoursAmount ?? 0) + recharged;
}

/**
 * Every logged hour spends a budget in hours, and every charge spends one in money. Where the charges are not known,
 * only the hours can be told.
 */
export function spendOf(project: Budget & { loggedMinutes: number }, charges: Charges | null): Spend {
  const { budgetMinutes, budgetAmount, loggedMinutes } = project;
  const charged = charges && totalCharged(charges);
  if (budgetAmount !== null && charged !== null) return { unit: "money", spent: charged, budget: budgetAmount };
  return { unit: "minutes", spent: loggedMinutes, budget: budgetMinutes };
}

function hasReached(percent: number, { spent, budget }: Omit<Spend, "unit">): boolean {
  return budget !== null && spent * 100 >= budget * percent;
}

export function thresholdReached(spend: Spend): Threshold | null {
  return THRESHOLDS.find((percent) => hasReached(percent, spend)) ?? null;
}

/** Rounded down, so that it reads 80 or 100 only once that is reached. */
export function percentSpent({ spent, budget }: Spend): number | null {
  return budget === null ? null : Math.floor((spent * 100) / budget);
}

/** That a lead was told of a threshold, and what had been spent by then. */
export interface BudgetNotice {
  unit: SpendUnit;
  percent: number;
  spent: number;
}

/**
 * What the lead has yet to be told. An earlier notice stands for as long as it would be true of the present budget, so
 * an increase that takes the project back under a threshold lets that be told again.
 */
export function thresholdToTell(spend: Spend, told: readonly BudgetNotice[]): Threshold | null {
  const reached = thresholdReached(spend);
  if (reached === null) return null;
  const isKnown = told.some(
    ({ unit, percent, spent }) =>
      unit === spend.unit && percent >= reached && hasReached(reached, { spent, budget: spend.budget }),
  );
  return isKnown ? null : reached;
}

export interface Costs {
  /** Null if none of the hours has a cost rate. */
  hoursCost: MinorUnits | null;
  uncostedMinutes: number;
  expenses: MinorUnits;
}

/** Null while any hour lacks a rate, since counting it as zero would give a wrong margin. */
export function marginOf(charges: Charges, costs: Costs): MinorUnits | null {
  if (charges.unpricedMinutes !== 0 || costs.uncostedMinutes !== 0) return null;
  return (charges.hoursAmount ?? 0) + charges.recharged - (costs.hoursCost ?? 0) - costs.expenses;
}

export interface SpendHistory {
  /** Otherwise by month. */
  byWeek: boolean;
  /** All that was spent until the end of each week or month. */
  totals: { start: CalendarDate; spent: number }[];
}

export interface DailySpend {
  date: CalendarDate;
  spent: number;
}

/** The weeks or months from the first of the days to the last. */
function spansAround(days: readonly DailySpend[], span: TimeGrouping): Period[] {
  const dates = days.map(({ date }) => date).sort();
  const last = dates.at(-1) ?? "";
  const spans: Period[] = [];
  let date = dates.at(0);
  while (date && date <= last) {
    const period = spanOf(span, date);
    spans.push(period);
    date = addDays(period.end, 1);
  }
  return spans;
}

export function spanOfHistory(days: readonly DailySpend[]): TimeGrouping {
  return spansAround(days, "week").length <= MAX_WEEKS ? "week" : "month";
}

export function historyOf(days: readonly DailySpend[], span: TimeGrouping): SpendHistory {
  const totals = spansAround(days, span)
    .slice(-MAX_TOTALS)
    .map(({ start, end }) => ({ start, spent: sumOf(days, ({ date, spent }) => (date <= end ? spent : 0)) }));
  return { byWeek: span === "week", totals };
}
