import { toTypedDuration } from "@hr/rules/input/typed-duration";
import { parseTypedNumber, toTypedNumber, type TypedField } from "@hr/rules/input/typed-number";
import { MAX_LEAVE_AMOUNT } from "@hr/rules/leave/category";
import { parseHoursUpTo } from "@hr/rules/people/hours";
import { Refusal } from "@hr/rules/refusals/refusal";
import { MAX_HOURS, type ContractRules } from "@hr/rules/schedules/contract";
import type { LeaveCategory } from "./documents.ts";

type WholeNumber = "edgeMinutes" | "graceMinutes" | "lunchMinutes" | "averagedWeeks";
type Duration = Exclude<keyof typeof MAX_HOURS, "afterMinutes">;

/** A contract's rules as a form holds them: whatever is typed is text. */
export interface RuleValues
  extends Omit<ContractRules, WholeNumber | Duration | "allowances">, Record<WholeNumber | Duration, string> {
  /** One for each category. Empty text keeps the category's own allowance. */
  allowances: { category: LeaveCategory; allowance: string }[];
}

export function ruleValuesOf(rules: ContractRules, categories: LeaveCategory[], locale: string): RuleValues {
  const hours = (name: Duration): string => (rules[name] === null ? "" : toTypedDuration(rules[name]));

  function allowanceOf({ id, unit }: LeaveCategory): string {
    const amount = rules.allowances.find(({ categoryId }) => categoryId === id)?.allowance;
    if (amount === undefined) return "";
    return unit === "hours" ? toTypedDuration(Math.round(amount * 60)) : toTypedNumber(amount, locale);
  }

  return {
    ...rules,
    edgeMinutes: String(rules.edgeMinutes),
    graceMinutes: String(rules.graceMinutes),
    lunchMinutes: String(rules.lunchMinutes),
    averagedWeeks: String(rules.averagedWeeks),
    fullTimeWeekMinutes: hours("fullTimeWeekMinutes"),
    fullTimeDayMinutes: hours("fullTimeDayMinutes"),
    dailyRestMinutes: hours("dailyRestMinutes"),
    weeklyRestMinutes: hours("weeklyRestMinutes"),
    averageWeekMinutes: hours("averageWeekMinutes"),
    yearlyOvertimeMinutes: hours("yearlyOvertimeMinutes"),
    allowances: categories
      .map((category) => ({ category, allowance: allowanceOf(category) }))
      .filter(({ category, allowance }) => (category.active && category.deducts) || allowance !== ""),
  };
}

export function rulesOfValues(values: RuleValues, locale: string): ContractRules {
  const whole = (name: WholeNumber): number =>
    Number(parseTypedNumber(values[name], { field: `rules.${name}`, locale, maxDecimals: 0 }));
  const hours = (name: Duration): number => parseHoursUpTo(MAX_HOURS[name], values[name], `rules.${name}`);
  const limit = (name: Duration): number | null => (values[name].trim() === "" ? null : hours(name));

  return {
    ...values,
    fullTimeWeekMinutes: hours("fullTimeWeekMinutes"),
    fullTimeDayMinutes: hours("fullTimeDayMinutes"),
    allowances: values.allowances.flatMap(({ category, allowance }, index) => {
      if (allowance.trim() === "") return [];
      const field = `rules.allowances[${index}].allowance`;
      return { categoryId: category.id, allowance: parseAllowance(allowance, category, { field, locale }) };
    }),
    edgeMinutes: whole("edgeMinutes"),
    graceMinutes: whole("graceMinutes"),
    lunchMinutes: whole("lunchMinutes"),
    dailyRestMinutes: limit("dailyRestMinutes"),
    weeklyRestMinutes: limit("weeklyRestMinutes"),
    averageWeekMinutes: limit("averageWeekMinutes"),
    averagedWeeks: whole("averagedWeeks"),
    yearlyOvertimeMinutes: limit("yearlyOvertimeMinutes"),
  };
}

function parseAllowance(text: string, { unit }: LeaveCategory, { field, locale }: TypedField): number {
  if (unit === "hours") return parseHoursUpTo(MAX_LEAVE_AMOUNT, text, field) / 60;

  const days = Number(parseTypedNumber(text, { field, locale, maxDecimals: 2 }));
  if (days < 0) throw new Refusal("NUMBER_TOO_SMALL", { field, values: { limit: 0 } });
  if (days > MAX_LEAVE_AMOUNT) throw new Refusal("NUMBER_TOO_BIG", { field, values: { limit: MAX_LEAVE_AMOUNT } });
  return days;
}
