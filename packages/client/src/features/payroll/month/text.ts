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
  changesSince: {
    en: "All changes since version {{version}}, which you downloaded",
    it: "Tutte le modifiche dalla versione {{version}}, che hai scaricato",
  },
  comparedWith: {
    en: "{{selection}}, compared with version {{version}}",
    it: "{{selection}}, rispetto alla versione {{version}}",
  },
  backAsItWas: { en: "The two versions are the same", it: "Le due versioni sono uguali" },
  recodedBy: { en: "Numbers or codes changed by {{name}}", it: "Matricole o codici modificati da {{name}}" },
  incomplete: { en: "This month is incomplete", it: "Questo mese è incompleto" },
  lacksCodes: {
    en: "Numbers or codes are missing for your usual file, {{file}}.",
    it: "Mancano matricole o codici per il tuo file abituale, {{file}}.",
  },
  showGaps: { en: "See which", it: "Vedi quali" },
  noChanges: { en: "This is the first version", it: "Questa è la prima versione" },
  allSites: { en: "All sites", it: "Tutte le sedi" },
  nobody: { en: "Nobody to show", it: "Nessuno da mostrare" },
  nobodyHint: { en: "Try another month, site or name.", it: "Prova con un altro mese, un'altra sede o un altro nome." },
  nothing: { en: "Nothing was recorded in this month", it: "In questo mese non risulta nulla" },
  days_one: { en: "1 day", it: "1 giorno" },
  days_other: { en: "{{count}} days", it: "{{count}} giorni" },
  downloadCsv: { en: "Download CSV", it: "Scarica CSV" },
  downloadFile: { en: "Download {{file}}", it: "Scarica {{file}}" },
  otherFiles: { en: "Other files", it: "Altri file" },
  download: { en: "Download", it: "Scarica" },

  usual: { en: "Usual", it: "Abituale" },
  makeUsual: { en: "Make {{file}} my usual file here", it: "Usa {{file}} come file abituale qui" },
  addLayout: { en: "Add a layout of your own", it: "Aggiungi un tracciato personalizzato" },
  editLayout: { en: "Edit {{name}}", it: "Modifica {{name}}" },
  codes: { en: "Numbers and codes", it: "Matricole e codici" },
  gaps: { en: "Numbers and codes to fix", it: "Matricole e codici da sistemare" },
  noGaps: { en: "Nothing is missing for this file", it: "Per questo file non manca nulla" },
  fix: { en: "Fix", it: "Correggi" },
  gapsToFix: { en: "The file needs this first.", it: "Senza questo dato il file non si può creare." },
  gapsForHr: {
    en: "The file needs this first. HR can fix it.",
    it: "Senza questo dato il file non si può creare. Possono sistemarlo le Risorse umane.",
  },
  gapsForHrClosed: {
    en: "The file needs this first. HR can fix it, then close the month again.",
    it: "Senza questo dato il file non si può creare. Le Risorse umane possono sistemarlo e chiudere di nuovo il mese.",
  },
});
