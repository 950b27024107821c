import { LINE_KIND_NAMES } from "@hr/rules/reimbursements/payment";
import { defineText } from "../../text/define-text.ts";

export const useReimbursementsText = defineText("reimbursements", {
  ...LINE_KIND_NAMES,
  reimbursements: { en: "Reimbursements", it: "Rimborsi" },
  received: { en: "What you were paid", it: "Rimborsi ricevuti" },
  bankAccount: { en: "Bank account", it: "Conto bancario" },
  noIban: { en: "No IBAN", it: "IBAN mancante" },
  unconfirmed: { en: "IBAN to confirm", it: "IBAN da confermare" },
  bank: { en: "Bank transfer", it: "Bonifico" },
  payroll: { en: "Through payroll", it: "Busta paga" },
  open: { en: "Not yet paid", it: "Da pagare" },
  paid: { en: "Paid", it: "Pagata" },
  cancelled: { en: "Cancelled", it: "Annullata" },
  paidOn: { en: "Paid on {{date, date}}", it: "Pagamento del {{date, date}}" },
  expenses: { en: "Expenses", it: "Spese" },
  corrections: { en: "Corrections", it: "Rettifiche" },
  advances: { en: "Advances", it: "Anticipi" },
  repayments: { en: "Paid back", it: "Restituito" },
  privateCharges: { en: "Private card charges", it: "Spese private su carta" },
  owedBefore: { en: "Owed from before", it: "Debito precedente" },
  toPayBack: { en: "{{amount}} to pay back", it: "{{amount}} da restituire" },
  toPayBackHint: {
    en: "It comes off the next reimbursement, unless it is paid back first.",
    it: "La somma viene trattenuta dal rimborso successivo, se non è restituita prima.",
  },
  ownRepayment: {
    en: "Someone else in HR or Finance has to record what you pay back.",
    it: "Ciò che restituisci deve registrarlo un'altra persona delle Risorse umane o della Contabilità.",
  },
  leftOwing: {
    en: "This payment left {{amount}} to pay back.",
    it: "Dopo questo pagamento restavano da restituire {{amount}}.",
  },
  none: { en: "No reimbursements yet", it: "Ancora nessun rimborso" },
  noneHint: {
    en: "Once your approved expenses are paid, you see here how much and when.",
    it: "Quando le spese approvate vengono pagate, qui trovi importo e data.",
  },
  noLines: { en: "Nothing was paid with this run", it: "Con questa distinta non è stato pagato nulla" },
});
