import type { ExpensesRefusal } from "@hr/rules/expenses/refusals";
import type { Translated } from "@hr/rules/language";

export const expensesRefusals: Record<ExpensesRefusal, Translated> = {
  RATE_MISSING: { en: "Rate missing", it: "Cambio mancante" },
};
