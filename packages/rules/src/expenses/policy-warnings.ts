import { monthOf } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";
import { isEditable } from "./lifecycle.ts";
import { limitsFor, type Policy } from "./policy.ts";
import { totalsOf } from "./price.ts";
import { isRefund } from "./refunds.ts";
import type { ExpenseLine, ExpenseWarning } from "./review.ts";
import { partsOf } from "./splits.ts";

function totalIn(categoryId: string, lines: ExpenseLine[]): MinorUnits {
  return sumOf(lines.flatMap(partsOf), ({ category, amountBase }) => (category?.id === categoryId ? amountBase : 0));
}

function over(kind: ExpenseWarning["kind"], limit: MinorUnits | null, amount: MinorUnits): ExpenseWarning[] {
  return limit !== null && amount > limit ? [{ kind, limit }] : [];
}

/** A category's limits measure that category's part of a split expense, and the general ones all of it. */
export function policyWarnings(
  line: ExpenseLine,
  others: ExpenseLine[],
  policies: readonly Policy[],
): ExpenseWarning[] {
  if (line.amountBase === null || isRefund(line)) return [];

  const counted = others.filter(
    (other) => !isEditable(other) || (line.reportId !== null && other.reportId === line.reportId),
  );
  const ofMonth = [line, ...counted.filter(({ date }) => monthOf(date) === monthOf(line.date))];
  const ofDay = ofMonth.filter(({ date }) => date === line.date);

  const warnings = partsOf(line).flatMap(({ category }) => {
    if (!category) return [];
    const limits = limitsFor(policies, category.id);
    const item = limits.categoryItemLimit === null ? totalsOf([line]).total : totalIn(category.id, [line]);
    return [
      ...over("overItemLimit", limits.itemLimit, item),
      ...over("overCategoryDailyLimit", limits.categoryDailyLimit, totalIn(category.id, ofDay)),
      ...over("overDailyLimit", limits.dailyLimit, totalsOf(ofDay).total),
      ...over("overCategoryCap", limits.categoryCap, totalIn(category.id, ofMonth)),
      ...over("overMonthlyCap", limits.monthlyCap, totalsOf(ofMonth).total),
    ];
  });
  return Array.from(groupBy(warnings, ({ kind }) => kind).values(), ([first]) => first);
}
