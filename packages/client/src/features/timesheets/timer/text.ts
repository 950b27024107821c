import { defineText } from "../../../text/define-text.ts";

export const useTimerText = defineText("timer", {
  start: { en: "Start", it: "Avvia" },
  startTimer: { en: "Start a timer", it: "Avvia un timer" },
  startOn: { en: "Start the timer: {{line}}", it: "Avvia il timer: {{line}}" },
  startOther: { en: "Start the timer on another project", it: "Avvia il timer su un altro progetto" },
  since: { en: "Running since {{time}}", it: "In corso dalle {{time}}" },
  startedOn: { en: "Started on {{day}} at {{time}}", it: "Avviato {{day}} alle {{time}}" },
  stop: { en: "Stop", it: "Ferma" },
  addsUp: {
    en: "No quarter of an hour to add yet. This run counts with the project's next one today.",
    it: "Non c'è ancora un quarto d'ora da aggiungere. Questo tempo si somma al prossimo di oggi sullo stesso progetto.",
  },
  overtaken: {
    en: "Another timer was started before this one was booked. Say how long you worked.",
    it: "Un altro timer è partito prima che questo fosse imputato. Indica quanto hai lavorato.",
  },
  enterHours: { en: "Enter hours", it: "Indica le ore" },
  bookTitle: { en: "How long did you work?", it: "Quanto hai lavorato?" },
  onTopOf: {
    en: "On top of the {{duration}} that this day already has.",
    it: "Oltre alle ore già imputate: {{duration}}.",
  },
  book: { en: "Book hours", it: "Imputa le ore" },
  discard: { en: "Discard this run", it: "Scarta questo timer" },
  discardTitle: { en: "Discard this run?", it: "Scartare questo timer?" },
  discardMessage: { en: "Its time will not be booked.", it: "Il tempo misurato non verrà imputato." },
});
