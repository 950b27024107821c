import { defineText } from "../../../text/define-text.ts";

export const useTripText = defineText("trip", {
  addExpense: { en: "Add expense", it: "Nuova spesa" },
  addHours: { en: "Add hours", it: "Aggiungi ore" },
  edit: { en: "Edit and send again", it: "Modifica e invia di nuovo" },

  extend: { en: "Extend trip", it: "Prolunga trasferta" },
  extendNow: { en: "Extend it", it: "Conferma proroga" },
  extendHint: {
    en: "The new days count for attendance and allowances. The budget stays as it is.",
    it: "I nuovi giorni valgono per presenze e diarie. Il budget resta invariato.",
  },
  close: { en: "Close trip", it: "Chiudi trasferta" },
  closeNow: { en: "Close it", it: "Conferma chiusura" },
  closeHint: {
    en: "A closed trip takes no more hours or expenses. A manager can reopen it.",
    it: "Una trasferta chiusa non accetta altre ore o spese. Un responsabile può riaprirla.",
  },
  lastDayHint: {
    en: "If the trip ended early, choose the day of the return. If it ran longer, ask for more days first.",
    it: "Se la trasferta è finita prima, scegli il giorno del rientro. Se è durata di più, chiedi prima altri giorni.",
  },
  ended: {
    en: "The trip is over. Add what is missing, then close it.",
    it: "La trasferta è finita. Aggiungi ciò che manca, poi chiudila.",
  },
  reopen: { en: "Reopen trip", it: "Riapri trasferta" },
  cancel: { en: "Cancel trip", it: "Annulla trasferta" },
  cancelTitle: { en: "Cancel this trip?", it: "Rinunciare alla trasferta?" },
  cancelMessage: {
    en: "This cannot be undone. Its expenses and a paid advance stay on record.",
    it: "Non si può tornare indietro. Le spese e l'eventuale anticipo pagato restano registrati.",
  },
  cancelNow: { en: "Call it off", it: "Rinuncia" },
  markPaid: { en: "Mark advance as paid", it: "Segna l'anticipo come pagato" },
  markPaidTitle: { en: "Has {{name}} received {{amount}}?", it: "{{name}} ha ricevuto {{amount}}?" },
  markPaidMessage: {
    en: "It will be deducted from their reimbursements. This cannot be undone.",
    it: "L'importo verrà scalato dai suoi rimborsi. Non si può tornare indietro.",
  },
  markPaidNow: { en: "Yes, it is paid", it: "Sì, è pagato" },

  expenses: { en: "Expenses", it: "Spese" },
  makeReport: { en: "Make the expense report", it: "Crea la nota spese" },
  more: { en: "Show more", it: "Mostra altre" },
  unpriced_one: {
    en: "One expense is not counted yet: its amount or rate is missing.",
    it: "Una spesa non è ancora conteggiata: manca l'importo o il cambio.",
  },
  unpriced_other: {
    en: "{{count}} expenses are not counted yet: their amounts or rates are missing.",
    it: "{{count}} spese non sono ancora conteggiate: manca l'importo o il cambio.",
  },
  allowances: { en: "Daily allowances", it: "Diarie" },
  daysClaimed: { en: "Days claimed: {{claimed}} of {{days}}", it: "Giorni richiesti: {{claimed}} su {{days}}" },
  hours: { en: "Hours", it: "Ore" },
  workHours: { en: "Work", it: "Lavoro" },
  travelHours: { en: "Travel", it: "Viaggio" },

  statement: { en: "Statement", it: "Rendiconto" },
  spent: { en: "Total spent", it: "Totale speso" },
  prepaid: { en: "Less prepaid", it: "Meno prepagato" },
  paidAdvance: { en: "Less advance paid", it: "Meno anticipo pagato" },
  toRefund: { en: "To be reimbursed", it: "Da rimborsare" },
  refunded: { en: "Reimbursed", it: "Rimborsato" },
  leftOfAdvance: { en: "Unspent advance", it: "Anticipo non speso" },
  leftOfAdvanceHint: {
    en: "The advance went into a payment run. The traveller's reimbursements show whether any of it is still owed.",
    it: "L'anticipo è stato conguagliato in una distinta. I rimborsi di chi ha viaggiato indicano se resta qualcosa da restituire.",
  },
  toGiveBack: { en: "To be given back", it: "Da restituire" },
  notYetApproved: {
    en: "This includes {{amount}} of expenses that are not approved yet.",
    it: "Comprende {{amount}} di spese non ancora approvate.",
  },
});
