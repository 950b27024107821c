import type { Translated } from "@hr/rules/language";
import type { RechargeRefusal } from "@hr/rules/recharge/refusals";

export const rechargeRefusals: Record<RechargeRefusal, Translated> = {
  NOTHING_TO_BILL: {
    en: "Nothing is left to bill in this period. Look under Billed: someone may just have done it.",
    it: "In questo periodo non resta nulla da fatturare. Guarda in Fatturati: forse qualcuno l'ha appena fatto.",
  },
  RECHARGE_LINE_CHANGED: {
    en: "An expense has changed meanwhile. Check the lines, then try again.",
    it: "Nel frattempo una spesa è cambiata. Controlla le righe, poi riprova.",
  },
  STATEMENT_CHANGED: {
    en: "The total or the hours have changed meanwhile. Check them against the invoice, then try again.",
    it: "Nel frattempo il totale o le ore sono cambiati. Confrontali con la fattura, poi riprova.",
  },
  STATEMENT_UNDONE: {
    en: "This statement has been undone. Look for its expenses and hours under To bill.",
    it: "Questo prospetto è stato annullato. Cerca le sue spese e le sue ore in Da fatturare.",
  },
  STATEMENT_CORRECTED_SINCE: {
    en: "Invoice {{reference}} corrects some of these expenses or hours. Undo that statement first.",
    it: "La fattura {{reference}} corregge alcune di queste spese o ore. Annulla prima quel prospetto.",
  },
};
