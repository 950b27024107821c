import type { Translated } from "@hr/rules/language";
import type { TimesheetsRefusal } from "@hr/rules/timesheets/refusals";

export const timesheetsRefusals: Record<TimesheetsRefusal, Translated> = {
  DAY_OVER_24_HOURS: { en: "A day holds at most 24 hours.", it: "Un giorno può contenere al massimo 24 ore." },
  NOT_QUARTER_HOURS: {
    en: "Use quarters of an hour, as in 7.25 or 7:15.",
    it: "Usa i quarti d'ora, come 7,25 o 7:15.",
  },
  BILLABLE_NEEDS_PROJECT: { en: "Billable hours need a project.", it: "Le ore fatturabili richiedono un progetto." },
  WEEK_LOCKED: {
    en: "This week is locked: it has been submitted.",
    it: "La settimana è bloccata: è già stata inviata.",
  },
  WEEK_EMPTY: { en: "Enter some hours first.", it: "Inserisci prima qualche ora." },
};
