import { defineText } from "../../../text/define-text.ts";

export const useShutdownText = defineText("shutdown", {
  intro: {
    en: "Books approved leave for everyone at a site, on the working days that they have not already taken off.",
    it: "Inserisce un'assenza approvata per tutta la sede, nei giorni lavorativi che ciascuno non ha già richiesto.",
  },
  site: { en: "Site", it: "Sede" },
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
