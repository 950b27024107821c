import type { MinorUnits } from "../money/currency.ts";

interface Advance {
  /** Zero if its payment has been taken back. */
  paid: MinorUnits;
  /** By earlier runs. */
  deducted: MinorUnits;
  /** What the traveller is due for the trip's approved expenses. */
  approved: MinorUnits;
  /** One of the traveller's expenses for the trip waits for approval. */
  claimWaits: boolean;
  tripIsOver: boolean;
}

/**
 * What the next run deducts. Below zero, it gives a deduction back. An advance is money to travel with, so it is
 * left alone until its trip is over or is being reimbursed, and none of it is owed back while a claim waits.
 */
export function advanceToDeduct({ paid, deducted, approved, claimWaits, tripIsOver }: Advance): MinorUnits {
  const rest = paid - deducted;
  if (rest <= 0) return rest;
  if (claimWaits) return Math.min(rest, Math.max(approved - deducted, 0));
  return tripIsOver || approved > 0 ? rest : 0;
}
