import { defineText } from "../../../text/define-text.ts";

export const useMonthText = defineText("payrollMonth", {
  provisionalHint: {
    en: "The month is not closed, so its figures may still change.",
    it: "Il mese non è chiuso: i dati possono ancora cambiare.",
  },
  changedHint: {
    en: "This month has changed since your last download.",
    it: "Questo mese è cambiato dopo il tuo ultimo download.",
  },
  replaced: {
    en: "A newer version has replaced this one.",
    it: "Questa versione è stata sostituita da una più recente.",
  },
  changes_one: { en: "1 change from version {{version}}", it: "1 modifica rispetto alla versione {{version}}" },
  changes_other: {
    en: "{{count}} changes from version {{version}}",
    it: "{{count}} modifiche rispetto alla versione {{version}}",
  },
  noChanges: { en: "This is the first version", it: "Questa è la prima versione" },
  allSites: { en: "All sites", it: "Tutte le sedi" },
  nobody: { en: "Nobody to show", it: "Nessuno da mostrare" },
  nobodyHint: { en: "Try another month, site or name.", it: "Prova con un altro mese, un'altra sede o un altro nome." },
  nothing: { en: "Nothing was recorded in this month", it: "In questo mese non risulta nulla" },
  days_one: { en: "1 day", it: "1 giorno" },
  days_other: { en: "{{count}} days", it: "{{count}} giorni" },
  downloadCsv: { en: "Download CSV", it: "Scarica CSV" },
  otherFiles: { en: "Other files", it: "Altri file" },
  download: { en: "Download", it: "Scarica" },

  csv: { en: "CSV", it: "CSV internazionale" },
  csvHint: { en: "Commas, and a decimal point", it: "Separato da virgole, con il punto decimale" },
  italianCsv: { en: "CSV for Italian Excel", it: "CSV per Excel in italiano" },
  italianCsvHint: { en: "Semicolons, and a decimal comma", it: "Separato da punto e virgola, con la virgola decimale" },
  workbook: { en: "Excel workbook", it: "Cartella di lavoro Excel" },
  workbookHint: { en: "People by days, the detail and the totals", it: "Foglio presenze, dettaglio e totali" },
  zucchetti: { en: "Zucchetti Paghe", it: "Zucchetti Paghe" },
  zucchettiHint: { en: "XML with each day's hours and absences", it: "XML con ore e assenze di ogni giorno" },
  vouchers: { en: "Meal-voucher order", it: "Ordine dei buoni pasto" },
  vouchersHint: { en: "Excel, with each person's vouchers", it: "Excel, con i buoni di ogni persona" },
  gaps: { en: "Missing numbers and codes", it: "Matricole e codici mancanti" },
  noGaps: { en: "No number or code is missing", it: "Non manca nessuna matricola né codice" },
  gapsBlock: {
    en: "This file needs what is listed below. HR can add it.",
    it: "Per questo file servono i dati elencati sotto. Possono aggiungerli le Risorse umane.",
  },
  gapsBlockClosed: {
    en: "This file needs what is listed below. HR can add it, then close the month again.",
    it: "Per questo file servono i dati elencati sotto. Le Risorse umane possono aggiungerli e chiudere di nuovo il mese.",
  },
  gapsAllowed: {
    en: "This file can be made without what is listed below.",
    it: "Questo file si può creare anche senza i dati elencati sotto.",
  },
});
