import { defineText } from "../../../text/define-text.ts";

export const useCorrectionText = defineText("attendanceCorrection", {
  date: { en: "Date", it: "Data" },
  forPerson: { en: "For {{name}}.", it: "Per {{name}}." },
  times: { en: "The day as it should be", it: "La giornata come dovrebbe essere" },
  timesHint: {
    en: "Add, change or clear a time. The original punches are kept.",
    it: "Aggiungi, cambia o svuota un orario. Le timbrature originali vengono conservate.",
  },
  dayBefore: { en: "The day before, {{day}}", it: "Il giorno prima, {{day}}" },
  nextDay: { en: "The next day, {{day}}", it: "Il giorno dopo, {{day}}" },
  addPair: { en: "Add an In and an Out", it: "Aggiungi entrata e uscita" },
  which: { en: "Which {{time}}?", it: "Quali {{time}}?" },
  first: { en: "Before the change", it: "Prima del cambio" },
  second: { en: "After the change", it: "Dopo il cambio" },
  reason: { en: "Reason", it: "Motivo" },
  forgot: { en: "Forgot to punch", it: "Dimenticanza" },
  offSite: { en: "Worked off site", it: "Lavoro fuori sede" },
  send: { en: "Send request", it: "Invia richiesta" },
  save: { en: "Save correction", it: "Salva la correzione" },
  corrected: { en: "The punches were corrected", it: "Timbrature corrette" },
  sent: { en: "Request sent for approval", it: "Richiesta inviata in approvazione" },
  entered: { en: "Correction entered", it: "Correzione inserita" },

  raisedBy: { en: "Entered by {{name}}", it: "Inserita da {{name}}" },
  smartWorking: {
    en: "It was declared after the day had begun, so it needs approval.",
    it: "È stato dichiarato a giornata iniziata, quindi va approvato.",
  },
  endsSmartWorking: {
    en: "If this is approved, the day is no longer smart working, and may earn a meal voucher.",
    it: "Con l'approvazione il giorno non è più in smart working e può dare diritto al buono pasto.",
  },
  punches: { en: "Punches", it: "Timbrature" },
  before: { en: "Before", it: "Prima" },
  after: { en: "After", it: "Dopo" },
  added: { en: "Added", it: "Aggiunta" },
  removed: { en: "Removed", it: "Rimossa" },
  replaced: {
    en: "A newer request for this day took the place of this one.",
    it: "Questa richiesta è stata sostituita da una più recente per lo stesso giorno.",
  },
});
