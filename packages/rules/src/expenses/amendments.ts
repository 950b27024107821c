import type { Access } from "../accounts/access.ts";
import type { RoundStatus } from "../approvals/round-lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isEditable, type ExpenseStatus } from "./lifecycle.ts";

interface Amendment {
  /** How an increase of a paid expense stands. Null for an amendment that took effect at once. */
  approval: RoundStatus | null;
}

export function waitingIncreaseOf<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept | undefined {
  return amendments.find(({ approval }) => approval === "waiting");
}

/** Why this member may not amend the expense, or null if they may. Until it is submitted, it is its owner's to change. */
export function refusalToAmend(
  expense: { status: ExpenseStatus; amendments: Amendment[] },
  { isOwn, permissions }: Access,
): Refusal | null {
  if (!permissions.includes("expenses.amend") || isOwn) return new Refusal("NOT_ALLOWED");
  if (isEditable(expense)) return new Refusal("EXPENSE_NOT_SUBMITTED");
  return waitingIncreaseOf(expense) ? new Refusal("RAISE_WAITING") : null;
}

/** Leaves out the increases that still wait, or were not approved. */
export function amendmentsInForce<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept[] {
  return amendments.filter(({ approval }) => approval === null || approval === "approved");
}
