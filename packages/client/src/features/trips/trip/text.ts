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
    en: "Nothing can be added to a closed trip. A manager can reopen it.",
    it: "A una trasferta chiusa non si può aggiungere altro. Un responsabile può riaprirla.",
  },
  lastDayHint: {
    en: "If the trip ended early, choose the day of the return. If it ran longer, ask for more days first.",
    it: "Se la trasferta è finita prima, scegli il giorno del rientro. Se è durata di più, chiedi prima altri giorni.",
  },
  ended: {
    en: "The trip is over. Add what is missing, then close it.",
    it: "La trasferta è finita. Aggiungi ciò che manca, poi chiudila.",
  },
  lateExpense: {
    en: "To add a late expense or card charge, ask your manager to reopen the trip.",
    it: "Per aggiungere una spesa o un addebito arrivati dopo, chiedi al responsabile di riaprire la trasferta.",
  },
  reopen: { en: "Reopen trip", it: "Riapri trasferta" },
  cancel: { en: "Cancel trip", it: "Annulla trasferta" },
  keep: { en: "Keep trip", it: "Mantieni trasferta" },
  cancelTitle: { en: "Cancel this trip?", it: "Rinunciare alla trasferta?" },
  cancelMessage: {
    en: "This cannot be undone. Its expenses and a paid advance stay on record.",
    it: "Non si può tornare indietro. Le spese e l'eventuale anticipo pagato restano registrati.",
  },
  cancelNow: { en: "Call it off", it: "Rinuncia" },
  markPaid: { en: "Mark advance as paid", it: "Segna l'anticipo come pagato" },
  markPaidTitle: { en: "Has {{name}} received {{amount}}?", it: "{{name}} ha ricevuto {{amount}}?" },
  markPaidMessage: {
    en: "It will be deducted from their reimbursements.",
    it: "L'importo verrà scalato dai suoi rimborsi.",
  },
  markPaidNow: { en: "Yes, it is paid", it: "Sì, è pagato" },

  paidOn: { en: "Paid on", it: "Pagato il" },
  ownAdvance: {
    en: "Someone else in HR or Finance has to mark your advance as paid.",
    it: "Il tuo anticipo deve segnarlo come pagato un'altra persona delle Risorse umane o della Contabilità.",
  },
  waive: { en: "Do not pay the advance", it: "Non erogare l'anticipo" },
  waiveHint: {
    en: "It leaves the list of advances to pay, and nothing is deducted for it.",
    it: "L'anticipo esce dall'elenco di quelli da pagare e non viene scalato.",
  },
  undoPaid: { en: "Undo the advance's payment", it: "Annulla il pagamento dell'anticipo" },
  undoPaidHint: {
    en: "The advance will be due again, and you can mark it as paid on another date. If a payment run has deducted it, the next run gives that back.",
    it: "L'anticipo torna da pagare, e puoi segnarlo come pagato in un'altra data. Se una distinta lo ha già scalato, la prossima lo restituisce.",
  },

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
  companyCard: { en: "Less paid with a company card", it: "Meno pagato con carta aziendale" },
  prepaid: { en: "Less prepaid", it: "Meno prepagato" },
  paidAdvance: { en: "Less advance paid", it: "Meno anticipo pagato" },
  alreadyPaid: { en: "Less already reimbursed", it: "Meno già rimborsato" },
  carriedOver: { en: "Plus advance already settled", it: "Più anticipo già conguagliato" },
  toRefund: { en: "To be reimbursed", it: "Da rimborsare" },
  refunded: { en: "Reimbursed", it: "Rimborsato" },
  leftOfAdvance: { en: "Unspent advance", it: "Anticipo non speso" },
  leftOfAdvanceHint: {
    en: "The advance went into a payment run. The traveller's reimbursements show whether any of it is still owed.",
    it: "L'anticipo è stato conguagliato in una distinta. I rimborsi di chi ha viaggiato indicano se resta qualcosa da restituire.",
  },
  toGiveBack: { en: "To be given back", it: "Da restituire" },
  toGiveBackHint: {
    en: "What has been paid back counts here after the next payment run.",
    it: "Quanto è già stato restituito viene conteggiato qui dopo la prossima distinta.",
  },
  notYetApproved: {
    en: "This includes {{amount}} of expenses that are not approved yet.",
    it: "Comprende {{amount}} di spese non ancora approvate.",
  },
});
