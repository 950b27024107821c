import type { Translated } from "@hr/rules/language";
import type { ReportsRefusal } from "@hr/rules/reports/refusals";

export const reportsRefusals: Record<ReportsRefusal, Translated> = {
  REPORT_PERIOD_TOO_LONG: {
    en: "A report covers at most {{limit}} years. Choose a shorter period.",
    it: "Un report copre al massimo {{limit}} anni. Scegli un periodo più breve.",
  },
  REPORT_HAS_TOO_MANY_ROWS: {
    en: "This report has over {{limit, number}} rows. Add a filter, or drop the second grouping.",
    it: "Questo report supera le {{limit, number}} righe. Aggiungi un filtro o togli il secondo raggruppamento.",
  },
  TOO_MANY_ATTENDANCE_DAYS: {
    en: "For {{people, number}} people, an attendance report covers at most {{limit, number}} days. Shorten the period, or filter by site or team.",
    it: "Per {{people, number}} persone, il report presenze copre al massimo {{limit, number}} giorni. Accorcia il periodo, oppure filtra per sede o team.",
  },
  TOO_MANY_UTILISATION_DAYS: {
    en: "For {{people, number}} people, a utilisation report covers at most {{limit, number}} days. Shorten the period, or filter by site or team.",
    it: "Per {{people, number}} persone, il report di utilizzo copre al massimo {{limit, number}} giorni. Accorcia il periodo, oppure filtra per sede o team.",
  },
  TOO_MANY_SAVED_REPORTS: {
    en: "You can keep {{limit}} saved reports. Delete one first.",
    it: "Puoi tenere {{limit}} report salvati. Prima eliminane uno.",
  },
};
