import { defineText } from "../../../text/define-text.ts";

export const useListText = defineText("expenseList", {
  add: { en: "Add expense", it: "Nuova spesa" },
  scan: { en: "Scan", it: "Scatta" },
  dropHere: { en: "Drop receipts to start an expense from each.", it: "Rilascia le ricevute: ognuna avvia una spesa." },
  reports: { en: "Expense reports", it: "Note spese" },
  total: { en: "All expenses", it: "Tutte le spese" },
  filteredTotal: { en: "Matching expenses", it: "Spese trovate" },
  drafts_one: { en: "1 draft to submit", it: "1 bozza da inviare" },
  drafts_other: { en: "{{count}} drafts to submit", it: "{{count}} bozze da inviare" },
  makeReport: { en: "Submit together", it: "Invia insieme" },
  groupBy: { en: "Group by", it: "Raggruppa per" },
  project: { en: "No project", it: "Senza progetto" },
  customer: { en: "No customer", it: "Senza cliente" },
  trip: { en: "No trip", it: "Senza trasferta" },
  filters: { en: "Filters", it: "Filtri" },
  filtersOn: { en: "Filters ({{count}})", it: "Filtri ({{count}})" },
  any: { en: "Any", it: "Qualsiasi" },
  start: { en: "From date", it: "Dal" },
  end: { en: "To date", it: "Al" },
  clearFilters: { en: "Clear filters", it: "Azzera i filtri" },
  empty: { en: "No expenses yet", it: "Ancora nessuna spesa" },
  emptyHint: {
    en: "Start from a receipt or a journey by car. It works offline too.",
    it: "Parti da una ricevuta o da un viaggio in auto. Funziona anche offline.",
  },
  first: { en: "Log your first expense", it: "Registra la prima spesa" },
  partial: {
    en: "Without a connection, only drafts and the last three months are shown.",
    it: "Senza connessione vedi solo le bozze e gli ultimi tre mesi.",
  },
  noMatch: { en: "No expense matches", it: "Nessuna spesa corrisponde" },
});
