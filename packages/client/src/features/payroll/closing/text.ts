import { defineText } from "../../../text/define-text.ts";

export const useKindHeading = defineText("monthLineKinds", {
  difference: { en: "Differences", it: "Differenze" },
  missingPunch: { en: "Missing punches", it: "Timbrature mancanti" },
  absence: { en: "Unexplained absences", it: "Assenze da giustificare" },
  request: { en: "Waiting requests", it: "Richieste in attesa" },
  week: { en: "Unsubmitted weeks", it: "Settimane non inviate" },
  gap: { en: "Numbers and codes", it: "Matricole e codici" },
});

export const useClosingText = defineText("monthClose", {
  show: { en: "Show", it: "Mostra" },
  all: { en: "All", it: "Tutto" },
  toSettle_one: { en: "item to resolve", it: "cosa da sistemare" },
  toSettle_other: { en: "items to resolve", it: "cose da sistemare" },
  differences_one: { en: "difference from version {{version}}", it: "differenza rispetto alla versione {{version}}" },
  differences_other: {
    en: "differences from version {{version}}",
    it: "differenze rispetto alla versione {{version}}",
  },
  remindedAt: { en: "Last reminder: {{moment}}", it: "Ultimo sollecito: {{moment}}" },
  clear: { en: "Nothing is left to resolve", it: "Non c'è nulla in sospeso" },
  clearHint: {
    en: "No day needs a correction, and no request waits.",
    it: "Nessuna giornata è da sistemare e nessuna richiesta è in attesa.",
  },
  unchanged: { en: "Nothing has changed since closing", it: "Nessuna novità dalla chiusura" },
  unchangedHint: {
    en: "Whatever arrives later shows here, and goes into the next version.",
    it: "Ciò che arriva dopo compare qui ed entra nella versione successiva.",
  },

  what: { en: "What", it: "Cosa" },
  owner: { en: "Waits for", it: "In carico a" },
  waitsFor: { en: "Waits for {{names}}", it: "In carico a {{names}}" },
  missingPunch: { en: "A punch is missing", it: "Manca una timbratura" },
  absence: { en: "No punches, leave or trip", it: "Né timbrature né giustificativi" },
  week: { en: "Week {{number}} is not submitted", it: "Settimana {{number}} non inviata" },
  missing: { en: "Missing: {{what}}", it: "Manca: {{what}}" },
  addPunches: { en: "Add the punches", it: "Inserisci le timbrature" },
  addPunchesHint: { en: "They worked, and did not clock.", it: "Ha lavorato senza timbrare." },
  recordLeave: { en: "Record leave", it: "Registra un'assenza" },
  recordLeaveHint: { en: "They were away or ill.", it: "Era in ferie, in permesso o in malattia." },

  remind_one: { en: "Remind 1 person", it: "Sollecita (1)" },
  remind_other: { en: "Remind {{count}} people", it: "Sollecita ({{count}})" },
  reminded_one: { en: "1 person was reminded", it: "Sollecito inviato a 1 persona" },
  reminded_other: { en: "{{count}} people were reminded", it: "Sollecito inviato a {{count}} persone" },
  close: { en: "Close month", it: "Chiudi il mese" },
  closeAgain: { en: "Close again", it: "Chiudi di nuovo" },
  toPayroll: { en: "See the figures", it: "Vedi i dati" },
  closeTitle: { en: "Close {{month, month}}?", it: "Chiudere {{month, month}}?" },
  closeMessage: {
    en: "Version {{version}} will never change, and your payroll consultant is told. What arrives later goes into the next one.",
    it: "La versione {{version}} non cambierà più e il consulente del lavoro riceverà una notifica. Ciò che arriva dopo entrerà nella successiva.",
  },
  notOver: { en: "The month is not over yet.", it: "Il mese non è ancora finito." },
  unsettled_one: { en: "1 item is still to resolve.", it: "C'è ancora 1 cosa da sistemare." },
  unsettled_other: { en: "{{count}} items are still to resolve.", it: "Ci sono ancora {{count}} cose da sistemare." },
  makeVersion: { en: "Make version {{version}}", it: "Crea la versione {{version}}" },
  closedAs: { en: "Closed as version {{version}}", it: "Mese chiuso con la versione {{version}}" },
});
