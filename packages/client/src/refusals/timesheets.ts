import type { Translated } from "@hr/rules/language";
import type { TimesheetsRefusal } from "@hr/rules/timesheets/refusals";

export const timesheetsRefusals: Record<TimesheetsRefusal, Translated> = {
  HOURS_UNREADABLE: { en: "Write the hours as 7.5 or 7:30.", it: "Scrivi le ore come 7,5 oppure 7:30." },
  DAY_OVER_24_HOURS: { en: "A day holds at most 24 hours.", it: "Un giorno può contenere al massimo 24 ore." },
  NOT_QUARTER_HOURS: {
    en: "Use quarters of an hour, as in 7.25 or 7:15.",
    it: "Usa i quarti d'ora, come 7,25 o 7:15.",
  },
  BILLABLE_NEEDS_PROJECT: { en: "Billable hours need a project.", it: "Le ore fatturabili richiedono un progetto." },
  HOURS_ON_ARCHIVED_PROJECT: {
    en: "This project has been archived. Choose another.",
    it: "Questo progetto è stato archiviato. Scegline un altro.",
  },
  TRIP_TAKES_NO_HOURS: {
    en: "This trip is closed or not approved. Save the hours without it, or ask your manager.",
    it: "La trasferta è chiusa o non approvata. Salva le ore senza trasferta, oppure chiedi al tuo responsabile.",
  },
  ENTRY_IMPORTED: {
    en: "Imported hours cannot be edited. Correct them at their source and import again.",
    it: "Le ore importate non si possono modificare. Correggile all'origine e importa di nuovo.",
  },
  WEEK_LOCKED: {
    en: "This week is locked: it has been submitted. Withdraw it, or ask HR to return it if it is approved.",
    it: "La settimana è bloccata: è già stata inviata. Ritirala o, se è approvata, chiedi alle Risorse umane di riaprirla.",
  },
  WEEK_EMPTY: { en: "Enter some hours first.", it: "Inserisci prima qualche ora." },
  WEEK_MOVED_ON: {
    en: "This week's status has changed in the meantime. Look at it again.",
    it: "Nel frattempo lo stato della settimana è cambiato. Ricontrollala.",
  },
  WEEK_HAS_REFUSED_HOURS: {
    en: "Some hours of this week were refused. Mend or remove them first.",
    it: "Alcune ore di questa settimana non sono state accettate. Prima correggile o rimuovile.",
  },
  NOTHING_TO_COPY: {
    en: "There is nothing to copy into the days that are still empty.",
    it: "Non c'è nulla da copiare nei giorni ancora vuoti.",
  },
  NOTHING_TO_FILL: {
    en: "All the time clocked this week is already allocated.",
    it: "Tutte le ore timbrate questa settimana sono già imputate.",
  },
};
