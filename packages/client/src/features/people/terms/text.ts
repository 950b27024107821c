import { KEEPS_TIMESHEET, PERSON_LABELS } from "@hr/rules/people/labels";
import { defineText } from "../../../text/define-text.ts";

export const useTermsText = defineText("terms", {
  title: { en: "Site and hours", it: "Sede e orario" },
  add: { en: "Change from a date", it: "Cambia da una data" },
  assign: { en: "Change for many people", it: "Cambia per più persone" },
  summary: { en: "{{site}} · {{hours}} a week", it: "{{site}} · {{hours}} a settimana" },
  fromTheStart: { en: "From the start", it: "Dall'inizio" },
  fromDate: { en: "From {{date, date}}", it: "Dal {{date, date}}" },
  inForce: { en: "In force", it: "In vigore" },
  validFrom: { en: "Applies from", it: "In vigore dal" },
  validFromHint: { en: "Earlier days keep their site and hours.", it: "I giorni precedenti restano invariati." },
  rewrites: {
    en: "This corrects every day that these terms cover, past ones too.",
    it: "La correzione vale per tutti i giorni del periodo, anche quelli passati.",
  },
  site: { en: "Site", it: "Sede" },
  schedule: PERSON_LABELS.scheduleName,
  ownHours: { en: "Flexible hours of their own", it: "Ore flessibili personali" },
  placeInCycle: { en: "Place in the cycle", it: "Posizione nel ciclo" },
  placeInCycleHint: { en: "Where they are on {{date, date}}.", it: "Riferita al giorno {{date, date}}." },
  cycleWeek: { en: "Week {{number}}: {{name}}", it: "Settimana {{number}}: {{name}}" },
  cycleDay: { en: "Day {{number}}: {{name}}", it: "Giorno {{number}}: {{name}}" },
  contract: PERSON_LABELS.contractName,
  exempt: PERSON_LABELS.exemptFromClocking,
  exemptHint: {
    en: "Each working day is credited with its hours, less any leave.",
    it: "Per ogni giorno lavorativo vengono accreditate le ore previste, meno le assenze.",
  },
  keepsTimesheet: KEEPS_TIMESHEET,
  keepsTimesheetHint: {
    en: "They book their hours on projects, and submit each week.",
    it: "Registra le ore sui progetti e invia ogni settimana.",
  },
  noTimesheet: { en: "No timesheet", it: "Senza foglio ore" },
  hours: { en: "Hours of work", it: "Ore di lavoro" },
  hoursHint: {
    en: "Write 4, 3:30 or 3.5. Empty means no work.",
    it: "Scrivi 4, 3:30 o 3,5. Lascia vuoto se non si lavora.",
  },
  morning: { en: "{{day}} morning", it: "{{day}} mattina" },
  afternoon: { en: "{{day}} afternoon", it: "{{day}} pomeriggio" },
  copyMonday: { en: "Repeat until Friday", it: "Ripeti fino a venerdì" },
  removeTitle: { en: "Remove this change?", it: "Rimuovere questa variazione?" },
  removeMessage: {
    en: "The site and hours before it go on applying.",
    it: "Restano in vigore la sede e l'orario precedenti.",
  },
});
