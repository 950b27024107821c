import { defineText } from "../../../text/define-text.ts";

export const useTripRequestText = defineText("tripRequest", {
  send: { en: "Send request", it: "Invia richiesta" },
  sent: { en: "Trip request sent", it: "Richiesta di trasferta inviata" },
  forCustomer: { en: "Customer: {{name}}", it: "Cliente: {{name}}" },
  budgetHint: {
    en: "All that you expect the trip to cost, prepaid items included.",
    it: "Il costo totale previsto, comprese le voci prepagate.",
  },
  advanceHint: {
    en: "Optional. It is deducted from what you are reimbursed.",
    it: "Facoltativo. Viene scalato dal tuo rimborso.",
  },
  addPrepaid: { en: "Add prepaid item", it: "Aggiungi voce prepagata" },
  prepaidHint: {
    en: "Tickets or hotels that the company pays for. On approval they become prepaid expenses.",
    it: "Biglietti o alberghi pagati dall'azienda. Con l'approvazione diventano spese prepagate.",
  },
  prepaidItem: { en: "Prepaid item", it: "Voce prepagata" },
  description: { en: "Description", it: "Descrizione" },
  category: { en: "Category", it: "Categoria" },
  amount: { en: "Amount", it: "Importo" },
});
