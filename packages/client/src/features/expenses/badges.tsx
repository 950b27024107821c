import { isEditable, type ExpenseStatus } from "@hr/rules/expenses/lifecycle";
import { isRateMissing } from "@hr/rules/expenses/listing";
import { bestReading, otherDateRead } from "@hr/rules/receipts/reading-state";
import type { ReactNode } from "react";
import { useUnsentWrites } from "../../sync/queue-context.ts";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { Badge } from "../../ui/badge.tsx";
import type { Tone } from "../../ui/theme.ts";
import type { Expense } from "./expense.ts";
import { concerns } from "./queued-expenses.ts";
import { useExpenseText } from "./text.ts";

const TONES: Record<ExpenseStatus, Tone> = {
  draft: "muted",
  submitted: "warning",
  approved: "good",
  rejected: "bad",
  reimbursed: "good",
};

export function StatusBadge({ status }: { status: ExpenseStatus }): ReactNode {
  const t = useExpenseText();
  return <Badge tone={TONES[status]} label={t(status)} />;
}

/** What most needs its owner's attention, or else its status. */
export function ExpenseBadge({ expense }: { expense: Expense }): ReactNode {
  const t = useExpenseText();
  const writes = useUnsentWrites().filter((write) => concerns(write, expense.id));
  const reading = expense.amount === null ? bestReading(expense.receipts.map((receipt) => receipt.reading)) : null;

  if (writes.some(({ state }) => state === "refused")) return <WriteBadge state="refused" />;
  if (writes.some(({ state, plan }) => state === "retrying" && plan.files))
    return <Badge tone="warning" label={t("retryReceipt")} />;
  if (writes.length > 0) return <WriteBadge state="pending" />;
  if (reading === "pending") return <Badge tone="accent" label={t("beingRead")} />;
  if (reading === "unreadable") return <Badge tone="warning" label={t("unreadable")} />;
  if (expense.voided) return <Badge label={t("voided")} />;
  if (isRateMissing(expense) && expense.rateOverride) return <Badge tone="warning" label={t("rateWrong")} />;
  if (isRateMissing(expense))
    return <Badge tone="warning" label={t(expense.journey ? "mileageRateMissing" : "rateMissing")} />;
  if (expense.charge && isEditable(expense) && expense.receipts.length === 0)
    return <Badge tone="warning" label={t("addReceipt")} />;
  if (expense.amount === null || !expense.category) return <Badge tone="warning" label={t("incomplete")} />;
  if (expense.missedTrip && isEditable(expense)) return <Badge tone="warning" label={t("missedTripShort")} />;
  if (expense.status === "draft" && otherDateRead(expense.receipts, expense.date))
    return <Badge tone="warning" label={t("checkDate")} />;
  // A line follows its report's status, but nobody was reimbursed for what the company paid.
  if (expense.status === "reimbursed" && expense.paidBy !== "employee") return <StatusBadge status="approved" />;
  return <StatusBadge status={expense.status} />;
}
