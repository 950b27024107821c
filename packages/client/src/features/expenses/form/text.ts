import { defineText } from "../../../text/define-text.ts";

export const useFormText = defineText("expenseForm", {
  newExpense: { en: "New expense", it: "Nuova spesa" },
  saveDraft: { en: "Save draft", it: "Salva bozza" },
  submitReport: { en: "Submit report", it: "Invia nota spese" },
  deleteExpense: { en: "Delete expense", it: "Elimina spesa" },
  deleteTitle: { en: "Delete this expense?", it: "Eliminare la spesa?" },
  deleteMessage: { en: "Its receipts are deleted with it.", it: "Verranno eliminate anche le sue ricevute." },
  km: { en: "Km, one way", it: "Km, sola andata" },
  roundTrip: { en: "Round trip", it: "Andata e ritorno" },
  recentRoutes: { en: "Recent routes", it: "Percorsi recenti" },
  atPerKm: { en: "{{distance}} at {{rate}} per km", it: "{{distance}} a {{rate}} al km" },
  atRate: {
    en: "1 {{currency}} = {{rate}} {{accountingCurrency}}",
    it: "1 {{currency}} = {{rate}} {{accountingCurrency}}",
  },
  convertedLater: { en: "It is converted when it reaches the server.", it: "Sarà convertita quando arriva al server." },
  rateHint: {
    en: "Only if you paid another rate: what 1 {{currency}} cost in {{accountingCurrency}}.",
    it: "Solo se hai pagato un cambio diverso: quanto è costato 1 {{currency}} in {{accountingCurrency}}.",
  },
  moreDetails: { en: "More details", it: "Altri dettagli" },
  moreDetailsHint: {
    en: "Project, customer, trip, payment, refund, VAT",
    it: "Progetto, cliente, trasferta, pagamento, reso, IVA",
  },
  projectsCustomer: { en: "Customer: {{name}}", it: "Cliente: {{name}}" },
  noTrip: { en: "No trip", it: "Nessuna trasferta" },
  refundHint: { en: "The merchant gave this money back.", it: "L'esercente ha restituito questa somma." },
  me: { en: "Me", it: "Io" },
  employeeHint: { en: "It is reimbursed to you.", it: "Ti viene rimborsata." },
  companyCardHint: {
    en: "It is matched with the card's statement, and not reimbursed.",
    it: "Viene abbinata all'estratto conto della carta, e non rimborsata.",
  },
  prepaidHint: {
    en: "The company paid in advance, so it is not reimbursed.",
    it: "L'azienda ha pagato in anticipo, quindi non viene rimborsata.",
  },
  noteNeeded: { en: "Say why it is over the limit.", it: "Spiega perché supera il limite." },
  receiptNeeded: {
    en: "Above {{amount, money}} this needs a receipt.",
    it: "Oltre {{amount, money}} serve la ricevuta.",
  },
  tripOffer: { en: "This date is in your trip to {{name}}.", it: "Questa data rientra nella trasferta a {{name}}." },
  addToTrip: { en: "Add to trip", it: "Collega" },
  setByTrip: { en: "The trip sets its date and amount.", it: "Data e importo sono stabiliti dalla trasferta." },
  missedTrip: {
    en: "The trip had been closed, so this was kept as a draft without it. Submit it as it is, or ask your manager to reopen the trip.",
    it: "La trasferta era già chiusa, quindi la spesa è rimasta in bozza senza trasferta. Inviala così, o chiedi al responsabile di riaprirla.",
  },
  inReport: { en: "This expense is in a report.", it: "Questa spesa è in una nota spese." },
  inRejectedReport: { en: "Its report was rejected.", it: "La sua nota spese è stata rifiutata." },
  notAccepted: { en: "The server did not accept this", it: "Il server non l'ha accettata" },
  changedElsewhere: { en: "This was changed elsewhere just now.", it: "È appena stata modificata altrove." },
  showLatest: { en: "Show latest", it: "Aggiorna" },
  savingChanges: { en: "Saving would change", it: "Salvando cambieresti" },
});
