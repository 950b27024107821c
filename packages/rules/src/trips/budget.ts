import type { MinorUnits } from "../money/currency.ts";

export interface Spending {
  budget: MinorUnits;
  spent: MinorUnits;
}

export type BudgetLevel = "within" | "near" | "over";

const NEAR_FROM_PERCENT = 80;

export function budgetLevel({ budget, spent }: Spending): BudgetLevel {
  if (spent > budget) return "over";
  return spent > 0 && spent * 100 >= budget * NEAR_FROM_PERCENT ? "near" : "within";
}
