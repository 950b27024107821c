import { defineText } from "../../text/define-text.ts";

export const useAttendanceText = defineText("attendance", {
  in: { en: "In", it: "Entrata" },
  out: { en: "Out", it: "Uscita" },
  noPunches: { en: "No punches", it: "Nessuna timbratura" },
  correct: { en: "Correct punches", it: "Correggi le timbrature" },
  changeRequest: { en: "Change the request", it: "Modifica la richiesta" },

  mobile: { en: "Phone", it: "Telefono" },
  web: { en: "Web", it: "Web" },
  kiosk: { en: "Kiosk", it: "Totem" },
  import: { en: "Imported", it: "Importata" },
  correction: { en: "Correction", it: "Correzione" },
  syncedLate: { en: "Synced late", it: "Arrivata in ritardo" },
  deviceShowed: { en: "the device showed {{moment}}", it: "il dispositivo segnava {{moment}}" },

  recorded: { en: "Recorded", it: "Registrata" },
  corrected: { en: "Corrected", it: "Rettificata" },
  requested: { en: "Submitted", it: "Inviata" },
  declined: { en: "Not approved", it: "Non approvata" },
  toBeVoided: { en: "To be replaced", it: "Da sostituire" },

  wrongClock: {
    en: "The device's clock was over five minutes off.",
    it: "L'orologio del dispositivo sbagliava di oltre cinque minuti.",
  },
  outOfTurn: {
    en: "A punch synced late and did not fit among the others.",
    it: "Una timbratura è arrivata in ritardo e non quadra con le altre.",
  },
  forgottenOut: {
    en: "The Out was forgotten, and its time was given at the next In.",
    it: "L'uscita è stata dimenticata: l'orario è stato indicato all'entrata successiva.",
  },
  outsideEmployment: {
    en: "The punch lies outside the dates of employment.",
    it: "La timbratura è fuori dalle date del rapporto di lavoro.",
  },
  otherSite: {
    en: "The punch was made at the kiosk of another site.",
    it: "La timbratura è stata fatta al totem di un'altra sede.",
  },
  lateOut: {
    en: "The Out came 16 hours or more after the In.",
    it: "L'uscita è stata timbrata almeno 16 ore dopo l'entrata.",
  },

  counted: { en: "Counted", it: "Conteggiate" },
  clocked: { en: "Clocked", it: "Timbrate" },
  countedAlone: { en: "counted", it: "conteggiate" },
  countedOf: { en: "counted, of {{duration}} expected", it: "conteggiate, su {{duration}} previste" },
  trip: { en: "Trip", it: "Trasferta" },
  smartWorking: { en: "Smart working", it: "Smart working" },
  smartWorkingWaits: { en: "Smart working is waiting for approval", it: "Smart working in approvazione" },
  takeBackHint: {
    en: "Waiting for approval, because it was declared late. Switch it off to take it back.",
    it: "In approvazione, perché dichiarato in ritardo. Disattivalo per ritirarlo.",
  },
  keepHint: {
    en: "Taking it back is waiting for approval. Switch it on to keep the day.",
    it: "L'annullamento è in approvazione. Riattivalo per mantenere il giorno.",
  },
  daysLeft_one: { en: "{{count}} day left in {{month, month}}", it: "Resta {{count}} giorno per {{month, month}}" },
  daysLeft_other: {
    en: "{{count}} days left in {{month, month}}",
    it: "Restano {{count}} giorni per {{month, month}}",
  },
});
