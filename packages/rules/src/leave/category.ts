import { z } from "zod";
import { monthOf, periodOfMonth, periodOfYear, yearOf, type CalendarDate } from "../calendar/dates.ts";
import { idField, nameField, optionalText } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import { LEAVE_UNITS } from "./amounts.ts";

/** Granted on 1 January; earned in twelfths, at each month's end; or granted for each month and lost at its end. */
export const ACCRUALS = ["grantedYearly", "earnedMonthly", "lapsesMonthly"] as const;

/** Unpaid leave earns no allowance. Sickness takes the place of other leave. */
export const ABSENCE_KINDS = ["paid", "unpaid", "sickness"] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export const MAX_LEAVE_AMOUNT = 9999;
export const allowanceField = z.number().min(0).max(MAX_LEAVE_AMOUNT);

const balancePolicy = z.object({
  accrual: z.enum(ACCRUALS),
  /** For a year, or for a month if it lapses monthly. */
  allowance: allowanceField,
  /** The most that passes into the next year. Null for all of it. */
  carryOverLimit: allowanceField.nullable().default(null),
  /** What was carried over expires at the end of this month. Null for never. */
  expiryMonth: z.int().min(1).max(12).nullable().default(null),
});
export type BalancePolicy = z.output<typeof balancePolicy>;

/** Holds from its year until the next policy's. */
export interface DatedPolicy extends BalancePolicy {
  year: number;
  deducts: boolean;
}

export const absenceCategoryInput = z.object({
  id: idField.nullish(),
  name: nameField,
  payCode: optionalText(20),
  unit: z.enum(LEAVE_UNITS),
  // Left out, these two stay as they are.
  kind: z.enum(ABSENCE_KINDS).nullish(),
  byTheHour: z.boolean().nullish(),
  countsCalendarDays: z.boolean(),
  needsApproval: z.boolean(),
  needsCertificate: z.boolean(),
  deducts: z.boolean(),
  policy: balancePolicy,
  active: z.boolean(),
});
export type AbsenceCategoryInput = z.output<typeof absenceCategoryInput>;

export interface AbsenceCategory extends Omit<AbsenceCategoryInput, "id" | "policy"> {
  id: string;
  /** In every language. `name` is in the reader's. */
  names: Translated;
  kind: AbsenceKind;
  /** It counts in days, but can also be taken by the hour. */
  byTheHour: boolean;
  /** Before this year, the allowance takes no account of terms and unpaid leave. */
  followsTermsFrom: number;
  /** In order of year. */
  policies: DatedPolicy[];
}

/** The first policy also covers every earlier year. */
export function policyIn(policies: DatedPolicy[], year: number): DatedPolicy {
  const policy = policies.findLast((candidate) => candidate.year <= year) ?? policies[0];
  if (!policy) throw new Error("Every absence category has a policy.");
  return policy;
}

export function withPolicy(policies: DatedPolicy[], policy: DatedPolicy): DatedPolicy[] {
  return [...policies.filter(({ year }) => year < policy.year), policy];
}

type NamedCategory = Pick<AbsenceCategory, "name" | "payCode" | "unit">;

/** The category that still has the usual code or name of annual leave. */
export function findAnnualLeave<Category extends NamedCategory>(categories: Category[]): Category | undefined {
  return categories.find(({ unit, payCode, name }) => unit === "days" && (payCode === "FE" || /ferie/i.test(name)));
}

/** The category that still has the usual code or name of ROL or PAR. */
export function findHoursOff<Category extends NamedCategory>(categories: Category[]): Category | undefined {
  return categories.find(
    ({ unit, payCode, name }) => unit === "hours" && (payCode === "ROL" || /\b(ROL|PAR)\b/i.test(name)),
  );
}

export function isTakenByTheHour({ unit, byTheHour }: Pick<AbsenceCategory, "unit" | "byTheHour">): boolean {
  return unit === "hours" || byTheHour;
}

/** The last day of the year, or of the month, whose allowance a date draws on. */
export function allowanceEnd({ policies }: AbsenceCategory, date: CalendarDate): CalendarDate {
  const lapsesMonthly = policyIn(policies, yearOf(date)).accrual === "lapsesMonthly";
  return lapsesMonthly ? periodOfMonth(monthOf(date)).end : periodOfYear(yearOf(date)).end;
}
