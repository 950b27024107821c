// Apart from the commands, so that the list can show their writes without loading their schemas.
export const SAVE_EXPENSE_NAME = "saveExpense.1";
export const DELETE_EXPENSE_NAME = "deleteExpense.1";
