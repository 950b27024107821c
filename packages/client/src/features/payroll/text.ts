import { SETTING_LABELS } from "@hr/rules/payroll/pay-codes";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import { defineText } from "../../text/define-text.ts";

export const usePayrollText = defineText("payroll", {
  ...PAYROLL_WORDS,
  ...SETTING_LABELS,
  absences: { en: "Absences", it: "Assenze" },
  unworked: { en: "Not explained", it: "Non giustificate" },
  open: { en: "Open", it: "Aperto" },
  closed: { en: "Closed", it: "Chiuso" },
  downloaded: { en: "Downloaded", it: "Scaricato" },
  changed: { en: "Changed", it: "Modificato" },
  numberedVersion: { en: "Version {{version}}", it: "Versione {{version}}" },
  closedBy: { en: "Closed by {{name}}, {{moment}}", it: "Chiuso da {{name}}, {{moment}}" },
});
