import { Refusal } from "../refusals/refusal.ts";

export const EXPENSE_STATUSES = ["draft", "submitted", "approved", "rejected", "reimbursed"] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

export const EDITABLE_STATUSES: readonly ExpenseStatus[] = ["draft", "rejected"];

export function isEditable({ status }: { status: ExpenseStatus }): boolean {
  return EDITABLE_STATUSES.includes(status);
}

export function checkEditable(record: { status: ExpenseStatus }): void {
  if (!isEditable(record)) throw new Refusal("EXPENSE_LOCKED");
}
