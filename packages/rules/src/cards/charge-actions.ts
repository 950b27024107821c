// A card's holder does alone only what cannot be in their favour. The rest takes someone else in HR or Finance.
import { isEditable } from "../expenses/lifecycle.ts";
import type { ExpenseLine } from "../expenses/review.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { ChargeState } from "./charge.ts";

export type ChargeAction = "markPrivate" | "setAside" | "reopen" | "undoMatch";

type MatchedExpense = Pick<ExpenseLine, "status" | "paidBy" | "amountBase">;

interface Charge {
  state: ChargeState;
  amountBase: MinorUnits;
  expense: MatchedExpense | null;
  /** It has no expense, or only the draft that was made for it and that nobody has touched. */
  isOpen: boolean;
  /** A payment run or a repayment has counted on its being private. */
  isSettled: boolean;
}

function isPossible(action: ChargeAction, { state, expense, isOpen }: Charge): boolean {
  const isResolved = state === "private" || state === "setAside";
  if (action === "reopen") return isResolved;
  if (action === "undoMatch") return !isOpen;
  return !isResolved && (expense === null || isEditable(expense));
}

function mayHolderDo(action: ChargeAction, { state, amountBase, expense, isSettled }: Charge): boolean {
  // A private refund is paid out to the holder.
  if (action === "markPrivate") return amountBase > 0;
  if (action === "reopen") return state === "private" && !isSettled;
  return action === "undoMatch" && expense !== null && isEditable(expense);
}

export function refusalOfChargeAction(action: ChargeAction, charge: Charge, isOwn: boolean): Refusal | null {
  if (!isPossible(action, charge)) return new Refusal("CHARGE_HAS_CHANGED");
  return isOwn && !mayHolderDo(action, charge) ? new Refusal("OWN_CHARGE") : null;
}

/** The charge replaces the expense's amount, which its approver may already have seen. */
export function mayHolderConfirm(charge: Pick<Charge, "amountBase">, expense: MatchedExpense): boolean {
  return isEditable(expense) || (expense.paidBy === "companyCard" && charge.amountBase <= (expense.amountBase ?? 0));
}

/** Dismissing the offer of a claim releases its payment. */
export function mayHolderDismiss({ paidBy }: MatchedExpense): boolean {
  return paidBy === "companyCard";
}
