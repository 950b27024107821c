import type { Translated } from "@hr/rules/language";
import type { PayrollRefusal } from "@hr/rules/payroll/refusals";

export const payrollRefusals: Record<PayrollRefusal, Translated> = {
  MONTH_NOT_BEGUN: {
    en: "This month has not begun. Choose an earlier one.",
    it: "Questo mese non è ancora iniziato. Scegline uno precedente.",
  },
  MONTH_HAS_NOBODY: {
    en: "Nobody was employed in this month, so there is nothing to close. Check the year.",
    it: "In questo mese non c'era nessun dipendente, quindi non c'è nulla da chiudere. Controlla l'anno.",
  },
  MONTH_UNCHANGED: {
    en: "This month is already closed, and nothing has changed since.",
    it: "Questo mese è già chiuso e da allora non è cambiato nulla.",
  },
  MONTH_REMINDED_LATELY: {
    en: "Everyone was reminded less than an hour ago. Try again later.",
    it: "L'ultimo sollecito è di meno di un'ora fa. Riprova più tardi.",
  },
  PAYROLL_DETAILS_MISSING: {
    en: "This file needs the numbers and codes that are listed as missing. HR can add them.",
    it: "Per questo file servono le matricole e i codici indicati come mancanti. Possono aggiungerli le Risorse umane.",
  },
  DOCUMENT_EMPTY: { en: "This file is empty. Choose another.", it: "Questo file è vuoto. Scegline un altro." },
};
