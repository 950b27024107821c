import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import { BUILT_IN_NAMES } from "@hr/rules/schedules/pay-items";
import { defineText } from "../../text/define-text.ts";

export const usePayrollText = defineText("payroll", {
  ...PAYROLL_WORDS,
  ...BUILT_IN_NAMES,

  supplementaryColumn: { en: "Supplementary", it: "Supplementari" },
  bankedColumn: { en: "Banked", it: "In banca ore" },
  undecided: { en: "Not decided", it: "Da valutare" },
  premiums: { en: "With a premium", it: "Con maggiorazione" },
  absences: { en: "Absences", it: "Assenze" },
  unworked: { en: "Not explained", it: "Non giustificate" },
  open: { en: "Open", it: "Aperto" },
  closed: { en: "Closed", it: "Chiuso" },
  downloaded: { en: "Downloaded", it: "Scaricato" },
  changed: { en: "Changed", it: "Modificato" },
  lacksCodes: { en: "Codes missing", it: "Codici mancanti" },
  numberedVersion: { en: "Version {{version}}", it: "Versione {{version}}" },
  closedBy: { en: "Closed by {{name}}, {{moment}}", it: "Chiuso da {{name}}, {{moment}}" },
  partlyTracked_one: { en: "This month is incomplete for 1 person", it: "Questo mese è incompleto per 1 persona" },
  partlyTracked_other: {
    en: "This month is incomplete for {{count}} people",
    it: "Questo mese è incompleto per {{count}} persone",
  },
  importPunches: { en: "Import punches", it: "Importa timbrature" },
  partlyTrackedHint: {
    en: "The days before attendance was tracked count only the punches, leave and trips entered for them. Payroll needs the rest from the earlier records.",
    it: "Prima dell'inizio della rilevazione contano solo le timbrature, le assenze e le trasferte registrate. Per le paghe, il resto va preso dai registri precedenti.",
  },
});
