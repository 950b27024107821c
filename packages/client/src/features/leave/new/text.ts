import { defineText } from "../../../text/define-text.ts";

export const useNewLeaveText = defineText("newLeave", {
  forPerson: { en: "For {{name}}.", it: "Per {{name}}." },
  dates: { en: "Dates", it: "Date" },
  datesHint: { en: "Choose the first day, then the last.", it: "Scegli il primo giorno, poi l'ultimo." },
  chosen: { en: "Chosen", it: "Selezionato" },
  alreadyApproved: { en: "Already approved", it: "Già approvata" },
  alreadyRequested: { en: "Already requested", it: "Già richiesta" },
  part: { en: "Part of the day", it: "Parte della giornata" },
  allDay: { en: "All day", it: "Intera" },
  hours: { en: "Hours", it: "A ore" },
  startTime: { en: "From", it: "Dalle" },
  endTime: { en: "Until", it: "Alle" },
  certificateHint: { en: "Your doctor gives it to you.", it: "È il numero di protocollo che ti dà il medico." },
  left: { en: "{{amount}} left", it: "Saldo: {{amount}}" },
  leftAfter: { en: "Balance afterwards: {{left}}", it: "Saldo dopo: {{left}}" },
  chargedTo: {
    en: "{{amount}} in {{year}} · balance afterwards: {{left}}",
    it: "{{amount}} nel {{year}} · saldo dopo: {{left}}",
  },
  noBalance: { en: "Not taken from a balance", it: "Non scala da un saldo" },
  replaces_one: {
    en: "It takes the place of other leave on 1 day. That leave is given back.",
    it: "Sostituisce un'altra assenza per 1 giorno, che torna disponibile.",
  },
  replaces_other: {
    en: "It takes the place of other leave on {{count}} days. That leave is given back.",
    it: "Sostituisce altre assenze per {{count}} giorni, che tornano disponibili.",
  },
  waitsForHr: {
    en: "HR has to confirm a sickness with these dates.",
    it: "Una malattia con queste date va confermata dalle Risorse umane.",
  },
  unlikelyTitle: { en: "Are these dates right?", it: "Le date sono corrette?" },
  unlikelyMessage: {
    en: "This sickness is very long, or it began long ago: {{dates}}.",
    it: "Questa malattia è molto lunga, oppure è iniziata molto tempo fa: {{dates}}.",
  },
  unlikelyAction: { en: "Yes, they are right", it: "Sì, sono corrette" },
  send: { en: "Send request", it: "Invia richiesta" },
  sent: { en: "Request sent", it: "Richiesta inviata" },
  entered: { en: "Leave entered", it: "Assenza inserita" },
});
