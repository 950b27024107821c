import type { Db } from "../../database/database.ts";

/**
 * The parts of expenses that customers owe: rechargeable, approved, not prepaid and not voided. Each counts with its
 * `amountBase`. Paying the employee does not change what the customer owes, so reimbursed ones count too.
 */
export function rechargeableExpenses(db: Db) {
  return db
    .selectFrom("expenseParts as expenses")
    .where("expenses.customerId", "is not", null)
    .where("expenses.rechargeable", "=", true)
    .where("expenses.paidBy", "!=", "prepaid")
    .where("expenses.voided", "=", false)
    .where("expenses.status", "in", ["approved", "reimbursed"]);
}
