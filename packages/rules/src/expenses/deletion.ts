import { Refusal } from "../refusals/refusal.ts";
import type { ExpenseFacts } from "./expense.ts";

/** Why its owner may not delete a draft, or null if they may. What the company has paid must stay in its books. */
export function refusalToDelete(draft: Pick<ExpenseFacts, "charge"> & { keptByTrip: boolean }): Refusal | null {
  if (draft.keptByTrip) return new Refusal("EXPENSE_KEPT_BY_TRIP");
  return draft.charge ? new Refusal("EXPENSE_HAS_CHARGE") : null;
}
