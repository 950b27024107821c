import { defineText } from "../../../text/define-text.ts";

export const useShutdownText = defineText("shutdown", {
  intro: {
    en: "A shutdown books leave for the time that is still due on its days. It also covers those who join the site later.",
    it: "Una chiusura inserisce un'assenza per le ore ancora dovute in quei giorni. Vale anche per chi arriva nella sede in seguito.",
  },
  site: { en: "Site", it: "Sede" },
  allSites: { en: "All sites", it: "Tutte le sedi" },
  empty: { en: "No shutdowns", it: "Nessuna chiusura" },
  add: { en: "Add shutdown", it: "Aggiungi chiusura" },
  people_one: { en: "1 person", it: "1 persona" },
  people_other: { en: "{{count, number}} people", it: "{{count, number}} persone" },
  someLeftOut_one: { en: "1 left out", it: "1 esclusa" },
  someLeftOut_other: { en: "{{count, number}} left out", it: "{{count, number}} escluse" },
  leftOut: { en: "Left out, fully or in part", it: "Persone escluse, del tutto o in parte" },
  leftOutHint: {
    en: "They had too little left, or their part was cancelled or shortened. Choose a person to include them.",
    it: "Il saldo non bastava, oppure la loro assenza è stata annullata o accorciata. Scegli una persona per includerla.",
  },
  include: { en: "Include in the shutdown", it: "Includi nella chiusura" },
  includeHint: { en: "The balance may go below zero.", it: "Il saldo può diventare negativo." },
  cancel: { en: "Cancel for everyone", it: "Annulla per tutti" },
  keep: { en: "Keep shutdown", it: "Mantieni chiusura" },
  cancelTitle: { en: "Cancel the whole shutdown?", it: "Annullare l'intera chiusura?" },
  cancelMessage: {
    en: "Its days become working days again, and go back to everyone's balance.",
    it: "I giorni tornano lavorativi e vengono restituiti al saldo di ciascuno.",
  },
  cancelAction: { en: "Yes, cancel it", it: "Sì, annullala" },
  cancelled: { en: "This shutdown was cancelled.", it: "Questa chiusura è stata annullata." },
  allowOverdraft: { en: "Let balances go below zero", it: "Consenti saldi negativi" },
  overdraftHint: {
    en: "Otherwise anyone with too little left is skipped, and named.",
    it: "Altrimenti chi non ha saldo sufficiente viene escluso e segnalato.",
  },
  book: { en: "Book shutdown", it: "Inserisci chiusura" },
  booked_one: { en: "Leave booked for 1 person", it: "Assenza inserita per 1 persona" },
  booked_other: { en: "Leave booked for {{count}} people", it: "Assenza inserita per {{count}} persone" },
  short: {
    en: "Too little is left for {{names}}. To cover them, book again with another category or let balances go below zero.",
    it: "Il saldo non basta per {{names}}. Ripeti con un'altra causale, oppure consenti saldi negativi.",
  },
});
