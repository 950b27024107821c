import type { CalendarDate, Period } from "../calendar/dates.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";
import { dateWarningsOf, refusalOfDate } from "./dates.ts";
import type { ExpenseFacts } from "./expense.ts";
import type { ExpenseStatus } from "./lifecycle.ts";
import { policyWarnings } from "./policy-warnings.ts";
import { limitsFor, type Policy } from "./policy.ts";
import { isRefund } from "./refunds.ts";
import { partsOf } from "./splits.ts";

export const WARNING_KINDS = [
  "overItemLimit",
  "overCategoryCap",
  "overMonthlyCap",
  "likelyDuplicate",
  "paidInCash",
  "futureDate",
  "oldDate",
  "outsideTrip",
  "amendmentUndone",
  "likelyCardCharge",
  "overCategoryDailyLimit",
  "overDailyLimit",
  "allowanceTooHigh",
  "allowanceWithVoucher",
  "besideAllowance",
] as const;

export interface ExpenseWarning {
  kind: (typeof WARNING_KINDS)[number];
  /** The policy's limit that was passed. A warning with one needs a note. */
  limit: MinorUnits | null;
}

export interface ExpenseLine extends ExpenseFacts {
  id: string;
  status: ExpenseStatus;
  reportId: string | null;
  setByTrip: boolean;
  /** A charge of a company card that may be this payment. */
  offeredChargeId?: string | null;
}

/** What one person's expense is measured against. */
export interface PolicyFacts {
  accountingCurrency: string;
  policies: readonly Policy[];
  /** Their expenses of at least the same month. */
  expenses: readonly ExpenseLine[];
  trips: readonly (Period & { id: string })[];
  /** For a report that has been submitted, the day of that. */
  today: CalendarDate;
}

function isDuplicate(line: ExpenseLine, other: ExpenseLine): boolean {
  return (
    other.status !== "rejected" &&
    other.date === line.date &&
    other.amount === line.amount &&
    other.currency === line.currency &&
    other.journey?.to === line.journey?.to
  );
}

export interface PaymentFacts extends Pick<ExpenseLine, "currency" | "paymentMethod"> {
  trip: { abroad: boolean } | null;
  category: { needsTraceablePayment: boolean } | null;
}

export function isUntraceable(line: PaymentFacts, accountingCurrency: string): boolean {
  const isDomestic = line.currency === accountingCurrency && !line.trip?.abroad;
  return isDomestic && line.paymentMethod === "cash" && line.category?.needsTraceablePayment === true;
}

export function warningsOf(
  line: ExpenseLine,
  { accountingCurrency, policies, expenses, trips, today }: PolicyFacts,
): ExpenseWarning[] {
  // These amounts were approved with the trip, or come from HR's own rates.
  if (line.setByTrip) return [];

  const others = expenses.filter(({ id }) => id !== line.id);
  const warnings = policyWarnings(line, others, policies);
  if (line.amount !== null && others.some((other) => isDuplicate(line, other))) {
    warnings.push({ kind: "likelyDuplicate", limit: null });
  }
  const hasUntraceablePart = partsOf(line).some(({ category }) =>
    isUntraceable({ ...line, category }, accountingCurrency),
  );
  if (hasUntraceablePart && !isRefund(line)) warnings.push({ kind: "paidInCash", limit: null });

  if (line.offeredChargeId && line.paidBy === "employee") warnings.push({ kind: "likelyCardCharge", limit: null });

  const trip = trips.find(({ id }) => id === line.trip?.id);
  for (const kind of dateWarningsOf(line.date, today, trip)) warnings.push({ kind, limit: null });
  return warnings;
}

/** What a draft may leave open, and a submitted expense may not. */
export function gapOf(expense: ExpenseFacts): Refusal | null {
  const { category, journey, amount, currency, rateOverride, amountBase, rechargeable, customer } = expense;
  if (!category) return new Refusal("EXPENSE_INCOMPLETE", { field: "categoryId" });
  if (category.kind === "mileage") {
    if (!journey) return new Refusal("EXPENSE_INCOMPLETE", { field: "journey.km" });
    if (!journey.from) return new Refusal("EXPENSE_INCOMPLETE", { field: "journey.from" });
    if (!journey.to) return new Refusal("EXPENSE_INCOMPLETE", { field: "journey.to" });
    if (amountBase === null) return new Refusal("MILEAGE_RATE_MISSING");
  }
  if (amount === null) return new Refusal("EXPENSE_INCOMPLETE", { field: "amount" });
  if (amountBase === null && rateOverride !== null) {
    return new Refusal("RATE_IMPOSSIBLE", { field: "rateOverride", values: { currency } });
  }
  if (amountBase === null) return new Refusal("RATE_MISSING");
  return rechargeable && !customer ? new Refusal("RECHARGE_NEEDS_CUSTOMER", { field: "customer" }) : null;
}

/** The policy's threshold, if this expense is above it and of a kind that needs a receipt. Each part's category counts. */
export function receiptThresholdPassed(line: ExpenseLine, policies: readonly Policy[]): MinorUnits | null {
  if (line.setByTrip || line.category?.kind !== "purchase") return null;
  const categories = [line.category, ...line.splits.map(({ category }) => category)];
  const thresholds = categories.flatMap(({ id }) => limitsFor(policies, id).receiptRequiredAbove ?? []);
  return thresholds.find((threshold) => (line.amountBase ?? 0) > threshold) ?? null;
}

/** The first thing that keeps an expense from being submitted. */
export function blockerOf(
  line: ExpenseLine & { receipts: readonly unknown[] },
  policyFacts: PolicyFacts,
): Refusal | null {
  const fault = refusalOfDate(line.date, policyFacts.today) ?? gapOf(line);
  if (fault) return fault;

  const threshold = receiptThresholdPassed(line, policyFacts.policies);
  if (threshold !== null && line.receipts.length === 0) {
    const values = { amount: threshold, currency: policyFacts.accountingCurrency };
    return new Refusal("RECEIPT_REQUIRED", { values });
  }
  const needsNote = warningsOf(line, policyFacts).some(({ limit }) => limit !== null);
  return needsNote && line.note === "" ? new Refusal("POLICY_NOTE_REQUIRED", { field: "note" }) : null;
}
