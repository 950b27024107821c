/** The screens and the files use the same words. */
export const PAYROLL_WORDS = {
  companyCode: { en: "Company code", it: "Codice azienda" },

  payrollNumber: { en: "Payroll number", it: "Matricola" },
  name: { en: "Name", it: "Nome" },
  site: { en: "Site", it: "Sede" },
  date: { en: "Date", it: "Data" },
  payCode: { en: "Pay code", it: "Codice paghe" },
  description: { en: "Description", it: "Descrizione" },
  hours: { en: "Hours", it: "Ore" },
  minutes: { en: "Minutes", it: "Minuti" },
  days: { en: "Days", it: "Giorni" },
  totalHours: { en: "Total hours", it: "Totale ore" },
  totalMinutes: { en: "Total minutes", it: "Totale minuti" },
  totalDays: { en: "Total days", it: "Totale giorni" },
  detail: { en: "Detail", it: "Dettaglio" },
  totals: { en: "Totals", it: "Totali" },
  version: { en: "Version", it: "Versione" },
  provisional: { en: "Provisional", it: "Provvisorio" },
};
