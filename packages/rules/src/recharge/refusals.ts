export type RechargeRefusal = "NOTHING_TO_BILL" | "STATEMENT_CHANGED";
