export type ExpensesRefusal = "RATE_MISSING";
