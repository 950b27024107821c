import { defineText } from "../../../text/define-text.ts";

export const useCodesText = defineText("payrollCodes", {
  keptByHr: { en: "HR keeps the numbers and codes", it: "Matricole e codici sono gestiti dalle Risorse umane" },
  keptByHrHint: {
    en: "They can let you keep them, under Settings → Pay codes.",
    it: "Possono affidarli a te da Impostazioni → Codici paghe.",
  },
  allow: { en: "The payroll consultant keeps these too", it: "Li gestisce anche il consulente del lavoro" },
  allowHint: {
    en: "They can change the company code, pay codes and payroll numbers, also of a closed month, but never a figure.",
    it: "Può modificare codice azienda, codici paghe e matricole, anche di un mese chiuso, ma mai le ore.",
  },
  alsoForMonth: { en: "Also for {{month, month}}", it: "Anche per {{month, month}}" },
  alsoForMonthHint: {
    en: "That month is closed. It gets a new version with the same figures.",
    it: "Quel mese è chiuso: avrà una nuova versione con le stesse ore.",
  },
  time: { en: "Hours and days", it: "Ore e giorni" },
  absences: { en: "Absences", it: "Assenze" },
  reimbursements: { en: "Reimbursements", it: "Rimborsi" },
  noCodes: { en: "No codes yet", it: "Ancora nessun codice" },
  numbers: { en: "Payroll numbers", it: "Matricole" },
  showMore: { en: "Show more people", it: "Mostra altre persone" },
  copy: { en: "Copy another client's codes", it: "Copia i codici di un altro cliente" },
  copied: { en: "The codes are filled in. Check them, then save.", it: "I codici sono inseriti. Controllali e salva." },
  notCopied: {
    en: "The codes are filled in, except those that {{name}} does not have: {{items}}.",
    it: "I codici sono inseriti, tranne quelli che {{name}} non ha: {{items}}.",
  },
  savedAs: {
    en: "Saved. The month is now at version {{version}}",
    it: "Salvato. Il mese ora è alla versione {{version}}",
  },
});
