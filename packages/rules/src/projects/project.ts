import { z } from "zod";
import { idField, nameField, requiredText } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";

export const MAX_PROJECT_MEMBERS = 500;
export const MAX_PROJECT_TASKS = 100;
const MAX_BUDGET_HOURS = 1_000_000;

/** The lead, the members, the tasks and the budget stay as they are when they are left out. */
export const projectInput = z.object({
  id: idField.nullish(),
  code: requiredText(30),
  name: nameField,
  customerId: idField.nullable().default(null),
  active: z.boolean(),
  leadId: idField.nullish(),
  memberIds: z.array(idField).max(MAX_PROJECT_MEMBERS).nullish(),
  tasks: z
    .array(z.object({ id: idField.nullish(), name: nameField }))
    .max(MAX_PROJECT_TASKS)
    .nullish(),
  budgetMinutes: z.int().nullish(),
  budgetAmount: amountField.nullish(),
});
export type ProjectInput = z.output<typeof projectInput>;

export interface Budget {
  budgetMinutes: number | null;
  budgetAmount: MinorUnits | null;
}

/** A budget is in hours or in money, so one of either kind replaces the stored one. */
export function budgetAfter(stored: Budget | null, given: Partial<Budget>): Budget {
  const kept = given.budgetMinutes || given.budgetAmount ? null : stored;
  const { budgetMinutes = kept?.budgetMinutes ?? null, budgetAmount = kept?.budgetAmount ?? null } = given;
  return { budgetMinutes, budgetAmount };
}

export function checkBudget({ budgetMinutes = null, budgetAmount = null }: Partial<Budget>): void {
  if (budgetAmount === 0) throw new Refusal("BUDGET_NOT_POSITIVE", { field: "budgetAmount" });
  if (budgetMinutes === null) return;
  if (budgetAmount !== null) throw new Refusal("BUDGET_IN_HOURS_AND_MONEY", { field: "budgetAmount" });
  if (budgetMinutes <= 0) throw new Refusal("BUDGET_NOT_POSITIVE", { field: "budgetHours" });
  if (budgetMinutes > MAX_BUDGET_HOURS * 60) {
    throw new Refusal("NUMBER_TOO_BIG", { field: "budgetHours", values: { limit: MAX_BUDGET_HOURS } });
  }
}
