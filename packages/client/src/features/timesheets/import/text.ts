import { defineText } from "../../../text/define-text.ts";

export const useHoursImportText = defineText("hoursImport", {
  introForHr: {
    en: "A detailed export of Kimai, Clockify, Toggl Track or Harvest, or a table of dates, projects and hours. It fills the week of each person that it names.",
    it: "Un'esportazione dettagliata di Kimai, Clockify, Toggl Track o Harvest, oppure una tabella con date, progetti e ore. Compila la settimana di ogni persona indicata.",
  },
  intro: {
    en: "A detailed export of Kimai, Clockify, Toggl Track or Harvest, or a table of dates, projects and hours. Only your own rows are imported.",
    it: "Un'esportazione dettagliata di Kimai, Clockify, Toggl Track o Harvest, oppure una tabella con date, progetti e ore. Vengono importate solo le tue righe.",
  },
  fromFile: { en: "Import from a file", it: "Importa da un file" },
  importHours: { en: "Import hours", it: "Importa ore" },
  imported: { en: "Imported {{duration}}", it: "Ore importate: {{duration}}" },
  reading: { en: "Reading the time tracker…", it: "Lettura del time tracker…" },
  read: { en: "Read the time tracker", it: "Leggi il time tracker" },
  readAgain: { en: "Read again", it: "Rileggi" },
  readAt: { en: "Read {{moment}}", it: "Ultima lettura: {{moment}}" },
  notRead: { en: "This week has not been read yet", it: "Questa settimana non è ancora stata letta" },
  unchanged: { en: "Your week has not changed.", it: "La tua settimana non è stata modificata." },
  nothingFound: { en: "No hours of yours this week", it: "Nessuna tua ora in questa settimana" },
  nothingFoundHint: {
    en: "If the time tracker knows you only by name, or by another e-mail address, ask HR to match it.",
    it: "Se nel time tracker compari solo per nome o con un'altra e-mail, chiedi l'abbinamento alle Risorse umane.",
  },
  upToDate: { en: "Your week already has these hours.", it: "La tua settimana contiene già queste ore." },
  replaces: {
    en: "This replaces the {{duration}} imported earlier.",
    it: "Sostituisce quanto già importato ({{duration}}).",
  },
  keeps: {
    en: "The {{duration}} that were typed or came from a file stay, and these hours are added to them.",
    it: "Le ore inserite a mano o da file ({{duration}}) restano, e queste si aggiungono.",
  },
  rounded: {
    en: "Each day and project is added up, then rounded to a quarter of an hour.",
    it: "Le ore sono sommate per giorno e progetto, poi arrotondate al quarto d'ora.",
  },
  names: { en: "People and projects to match", it: "Persone e progetti da abbinare" },
  person: { en: "Person", it: "Persona" },
  project: { en: "Project", it: "Progetto" },
  unknown: { en: "To match", it: "Da abbinare" },
  ignored: { en: "Left out", it: "Ignorato" },
  ignore: { en: "Leave these hours out", it: "Ignora queste ore" },
  suggested_one: {
    en: "{{count}} name matches one of your people.",
    it: "{{count}} nome corrisponde a una persona in azienda.",
  },
  suggested_other: {
    en: "{{count}} names match your people.",
    it: "{{count}} nomi corrispondono a persone in azienda.",
  },
  review: { en: "Review", it: "Verifica" },
  samePeople: { en: "Are these the same people?", it: "Sono le stesse persone?" },
  samePeopleHint: {
    en: "Hours under each name will go to the person with that address. Switch off any that is someone else.",
    it: "Le ore di ogni nome andranno alla persona con quell'indirizzo. Disattiva gli omonimi.",
  },
  confirm: { en: "Confirm", it: "Conferma" },
  matchHint: { en: "Every later import uses this.", it: "Vale per tutte le prossime importazioni." },
});
