import { defineText } from "../../../text/define-text.ts";

export const useProblemName = defineText("dayProblems", {
  missingPunch: { en: "Punch missing", it: "Timbratura mancante" },
  absence: { en: "Unexplained absence", it: "Assenza da giustificare" },
  extraTime: { en: "Extra time to decide", it: "Ore in più da valutare" },
  request: { en: "Waiting request", it: "Richiesta in attesa" },
  short: { en: "Hours short", it: "Ore mancanti" },
  finding: { en: "Finding", it: "Anomalia" },
  byContract: { en: "Extra time by contract", it: "Ore in più da contratto" },
});

export const useOfferText = defineText("fixOffers", {
  missingOut_one: { en: "1 missing Out: use the planned end?", it: "1 uscita mancante: usare l'orario previsto?" },
  missingOut_other: {
    en: "{{count}} missing Outs: use the planned end?",
    it: "{{count}} uscite mancanti: usare l'orario previsto?",
  },
  missingBreak_one: { en: "1 missing break: use the planned one?", it: "1 pausa mancante: usare quella prevista?" },
  missingBreak_other: {
    en: "{{count}} missing breaks: use the planned one?",
    it: "{{count}} pause mancanti: usare quella prevista?",
  },
  absence_one: { en: "1 absence: explain it?", it: "1 assenza: giustificarla?" },
  absence_other: { en: "{{count}} absences: explain them?", it: "{{count}} assenze: giustificarle?" },
  extraTime_one: { en: "Extra time on 1 day: decide it?", it: "Ore in più in 1 giornata: valutarle?" },
  extraTime_other: {
    en: "Extra time on {{count}} days: decide it?",
    it: "Ore in più in {{count}} giornate: valutarle?",
  },
});

export const useGridText = defineText("monthGrid", {
  grid: { en: "People by days", it: "Persone e giorni" },
  earlierDays: { en: "Earlier days", it: "Giorni precedenti" },
  laterDays: { en: "Later days", it: "Giorni successivi" },
  counted: { en: "Hours", it: "Ore" },
  extra: { en: "Extra", it: "In più" },
  short: { en: "Short", it: "Meno" },
  leave: { en: "Leave", it: "Ass." },
  accepted: { en: "Accepted", it: "Accettata" },
  keys: {
    en: "N next problem · F fix it · Enter open · Shift and arrows select · X tick the person",
    it: "N prossimo problema · F risolvi · Invio apri · Maiusc e frecce seleziona · X spunta la persona",
  },
  next: { en: "Next problem ({{number}})", it: "Prossimo problema ({{number}})" },

  people_one: { en: "1 person", it: "1 persona" },
  people_other: { en: "{{count}} people", it: "{{count}} persone" },
  days_one: { en: "1 day", it: "1 giornata" },
  days_other: { en: "{{count}} days", it: "{{count}} giornate" },
  selectionHint: {
    en: "Each action takes the days that it suits. Leave is only for working days with nothing recorded.",
    it: "Ogni azione vale per le giornate a cui si applica. Le assenze solo per i giorni lavorativi in cui non è registrato nulla.",
  },
  tickedHint: {
    en: "To take fewer days, select them in any row.",
    it: "Per prendere meno giorni, selezionali in una riga qualsiasi.",
  },
  noActions: { en: "You can change nothing on these days.", it: "Non puoi modificare nulla in queste giornate." },
  tooMany: { en: "Select at most {{limit}} days at once.", it: "Seleziona al massimo {{limit}} giornate alla volta." },

  outAt: { en: "Out {{time}}", it: "Uscita {{time}}" },
  addBreak: { en: "Add break", it: "Con pausa" },
  explain: { en: "Explain", it: "Giustifica" },
  decide: { en: "Decide", it: "Valuta" },
  open: { en: "Open {{name}}, {{day}}", it: "Apri {{name}}, {{day}}" },
  openRequest: { en: "Open the request", it: "Apri la richiesta" },
  openLeave: { en: "Open the person's leave", it: "Apri le assenze della persona" },
  openMonth: { en: "Open the person's month", it: "Apri il mese della persona" },
  openDay: { en: "Open the whole day", it: "Apri la giornata completa" },
  partLeave: { en: "Record leave for part of the day", it: "Registra un'assenza per parte del giorno" },
  nothingToFix: { en: "No day needs a fix", it: "Nessuna giornata da sistemare" },
  nothingToFixHint: {
    en: "Missing punches, unexplained absences and extra time to decide appear here.",
    it: "Qui compaiono le timbrature mancanti, le assenze da giustificare e le ore in più da valutare.",
  },
});
