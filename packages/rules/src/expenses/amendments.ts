import type { Access } from "../accounts/access.ts";
import type { RoundStatus } from "../approvals/round-lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { ExpenseFacts } from "./expense.ts";
import { isApprovedExpense, isEditable, type ExpenseStatus } from "./lifecycle.ts";
import { isRefund } from "./refunds.ts";

interface Amendment {
  /** How an increase of an approved expense stands. Null for an amendment that took effect at once. */
  approval: RoundStatus | null;
}

interface AmendedExpense extends Pick<ExpenseFacts, "amount" | "paidBy"> {
  status: ExpenseStatus;
  voided: boolean;
  amendments: Amendment[];
}

export function waitingIncreaseOf<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept | undefined {
  return amendments.find(({ approval }) => approval === "waiting");
}

/** Why this member may not amend the expense, or null if they may. Until it is submitted, it is its owner's to change. */
export function refusalToAmend(expense: AmendedExpense, { isOwn, permissions }: Access): Refusal | null {
  if (!permissions.includes("expenses.amend") || isOwn) return new Refusal("NOT_ALLOWED");
  if (isEditable(expense)) return new Refusal("EXPENSE_NOT_SUBMITTED");
  if (expense.voided) return new Refusal("EXPENSE_VOIDED");
  return waitingIncreaseOf(expense) ? new Refusal("RAISE_WAITING") : null;
}

/** Until it is approved, its report can be rejected instead. */
export function refusalToVoid(expense: AmendedExpense, access: Access): Refusal | null {
  const refusal = refusalToAmend(expense, access);
  if (refusal) return refusal;
  if (!isApprovedExpense(expense)) return new Refusal("EXPENSE_NOT_APPROVED");
  // One person would add money to a payment.
  return isRefund(expense) && expense.paidBy === "employee" ? new Refusal("REFUND_NOT_VOIDABLE") : null;
}

/** Voiding is an amendment to nothing, so payments, statements, budgets and caps follow it like any other. */
export function onceVoided(expense: ExpenseFacts): ExpenseFacts {
  return { ...expense, amount: 0, vat: null, vatLines: [], splits: [], amountBase: 0, charge: null };
}

/** Leaves out the increases that still wait, or were not approved. */
export function amendmentsInForce<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept[] {
  return amendments.filter(({ approval }) => approval === null || approval === "approved");
}
