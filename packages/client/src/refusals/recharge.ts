import type { Translated } from "@hr/rules/language";
import type { RechargeRefusal } from "@hr/rules/recharge/refusals";

export const rechargeRefusals: Record<RechargeRefusal, Translated> = {
  NOTHING_TO_BILL: {
    en: "Nothing is left to bill in this period. Look under Billed: someone may just have done it.",
    it: "In questo periodo non resta nulla da fatturare. Guarda in Fatturati: forse qualcuno l'ha appena fatto.",
  },
  STATEMENT_CHANGED: {
    en: "The total has changed meanwhile. Check it against the invoice, then try again.",
    it: "Nel frattempo il totale è cambiato. Confrontalo con la fattura, poi riprova.",
  },
};
