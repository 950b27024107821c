import { defineText } from "../../../text/define-text.ts";

export const useClientsText = defineText("payrollClients", {
  show: { en: "Show", it: "Mostra" },
  all: { en: "All", it: "Tutti" },
  ready: { en: "Ready", it: "Pronti" },
  lacksCodes: { en: "Codes missing", it: "Codici mancanti" },
  open: { en: "Open", it: "Aperti" },
  downloaded: { en: "Downloaded", it: "Scaricati" },
  client: { en: "Client", it: "Cliente" },
  month: { en: "Month", it: "Mese" },
  usualFile: { en: "Usual file", it: "File abituale" },
  state: { en: "Status", it: "Stato" },
  nobody: { en: "No client to show", it: "Nessun cliente da mostrare" },
  nobodyHint: { en: "Try another name or filter.", it: "Prova con un altro nome o filtro." },
  chooseFile: { en: "Set usual file", it: "Imposta il file" },
  fileOf_one: { en: "Usual file of {{name}}", it: "File abituale di {{name}}" },
  fileOf_other: { en: "Usual file of these {{count}} clients", it: "File abituale di questi {{count}} clienti" },
  filesDiffer: {
    en: "These clients have different files now. To change only some, search for them first.",
    it: "Ora questi clienti hanno file diversi. Per cambiarne solo alcuni, prima cercali.",
  },
  nothingReady: { en: "Nothing is ready", it: "Niente da scaricare" },
  download_one: { en: "Download 1 client", it: "Scarica 1 cliente" },
  download_other: { en: "Download {{count}} clients", it: "Scarica {{count}} clienti" },
});
