import { defineText } from "../../../text/define-text.ts";

/** What a button says for each kind of batch. */
export const useBatchAction = defineText("dayBatchActions", {
  punches: { en: "Use the planned times", it: "Usa gli orari previsti" },
  leave: { en: "Record leave", it: "Registra un'assenza" },
  shift: { en: "Change the shift", it: "Cambia il turno" },
  extraTime: { en: "Decide extra time", it: "Valuta le ore in più" },
  acceptance: { en: "Accept as it is", it: "Accetta così com'è" },
});

/** And what the history says. */
export const useBatchName = defineText("dayBatchNames", {
  punches: { en: "Punches corrected", it: "Timbrature corrette" },
  leave: { en: "Leave recorded", it: "Assenza registrata" },
  shift: { en: "Shift changed", it: "Turno cambiato" },
  extraTime: { en: "Extra time decided", it: "Ore in più valutate" },
  acceptance: { en: "Accepted as it is", it: "Accettata così com'è" },
});

export const useBatchHint = defineText("dayBatchHints", {
  punches: {
    en: "It counts at once, and each person is told.",
    it: "Vale subito, e ogni persona riceve una notifica.",
  },
  leave: {
    en: "Whole days, approved at once. Each person is told.",
    it: "Giornate intere, approvate subito. Ogni persona riceve una notifica.",
  },
  shift: {
    en: "It is published at once, and each person is told.",
    it: "Viene pubblicato subito, e ogni persona riceve una notifica.",
  },
  extraTime: {
    en: "Only the time that still waits is decided. Each person is told.",
    it: "Vengono valutate solo le ore ancora in attesa. Ogni persona riceve una notifica.",
  },
  acceptance: {
    en: "Payroll gets the day as it stands, with any unexplained hours. The person can read your reason.",
    it: "Le paghe ricevono la giornata così com'è, comprese le ore non giustificate. La persona può leggere il motivo.",
  },
});

export const useBatchText = defineText("dayBatches", {
  action: { en: "What to do", it: "Cosa fare" },
  explain: { en: "Explain absences", it: "Giustifica le assenze" },
  category: { en: "Category", it: "Categoria" },
  shift: { en: "Shift", it: "Turno" },
  all: { en: "All", it: "Tutte" },
  save_one: { en: "Save 1 day", it: "Salva 1 giornata" },
  save_other: { en: "Save {{count}} days", it: "Salva {{count}} giornate" },
  saved_one: { en: "1 day was saved", it: "1 giornata salvata" },
  saved_other: { en: "{{count}} days were saved", it: "{{count}} giornate salvate" },
  untick: { en: "Untick {{name}}, {{day}}", it: "Escludi {{name}}, {{day}}" },
  more: {
    en: "These are the first {{number}}. The others are offered next.",
    it: "Queste sono le prime {{number}}. Le altre vengono proposte dopo.",
  },

  changes: { en: "Changes", it: "Modifiche" },
  history: { en: "Undo a change", it: "Annulla una modifica" },
  madeBy: { en: "By {{name}}, {{moment}}", it: "Da {{name}}, {{moment}}" },
  size: { en: "{{days}} days of {{people}} people", it: "{{days}} giornate di {{people}} persone" },
  undo: { en: "Undo", it: "Annulla" },
  wasUndone: { en: "Undone", it: "Annullata" },
  undone_one: { en: "1 day is as it was before.", it: "1 giornata è tornata com'era." },
  undone_other: { en: "{{count}} days are as they were before.", it: "{{count}} giornate sono tornate com'erano." },
  kept_one: {
    en: "1 day stays, because it has changed again or is not yours to change.",
    it: "1 giornata resta invariata: è cambiata di nuovo o non puoi modificarla.",
  },
  kept_other: {
    en: "{{count}} days stay, because they have changed again or are not yours to change.",
    it: "{{count}} giornate restano invariate: sono cambiate di nuovo o non puoi modificarle.",
  },
});
