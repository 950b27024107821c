import type { Role } from "../accounts/roles.ts";
import type { RoundStatus } from "../approvals/round-lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isEditable, type ExpenseStatus } from "./lifecycle.ts";

interface Amendment {
  /** How a raise of a paid expense stands. Null for an amendment that took effect at once. */
  approval: RoundStatus | null;
}

export function waitingRaiseOf<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept | undefined {
  return amendments.find(({ approval }) => approval === "waiting");
}

/** Why this member may not amend the expense, or null if they may. Until it is submitted, it is its owner's to change. */
export function obstacleToAmending(
  expense: { memberId: string; status: ExpenseStatus; amendments: Amendment[] },
  member: { id: string; role: Role },
): Refusal | null {
  if (member.role !== "hr" || member.id === expense.memberId) return new Refusal("NOT_ALLOWED");
  if (isEditable(expense)) return new Refusal("EXPENSE_NOT_SUBMITTED");
  return waitingRaiseOf(expense) ? new Refusal("RAISE_WAITING") : null;
}

/** Leaves out the raises that still wait, or were not approved. */
export function amendmentsInForce<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept[] {
  return amendments.filter(({ approval }) => approval === null || approval === "approved");
}
