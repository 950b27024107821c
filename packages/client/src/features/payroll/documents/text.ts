import { defineText } from "../../../text/define-text.ts";

export const useDocumentsText = defineText("documents", {
  add: { en: "Add document", it: "Aggiungi documento" },
  title: { en: "Title", it: "Titolo" },
  share: { en: "Share with payroll", it: "Condividi con il consulente" },
  shareHint: {
    en: "Your payroll consultant is told, and can download it. Each download is recorded in the audit log.",
    it: "Il consulente del lavoro riceve una notifica e può scaricarlo. Ogni download viene registrato.",
  },
  shared: { en: "Shared", it: "Condiviso" },
  notShared: { en: "HR only", it: "Riservato" },
  download: { en: "Download", it: "Scarica" },
  deleteTitle: { en: "Delete this document?", it: "Eliminare il documento?" },
  deleteMessage: { en: "Its file is deleted with it.", it: "Verrà eliminato anche il suo file." },
  empty: { en: "No documents", it: "Nessun documento" },
  emptyForHr: {
    en: "Keep contracts and agreements here, up to 10 MB each. Only HR sees a document until you share it.",
    it: "Conserva qui contratti e accordi, fino a 10 MB l'uno. Finché non lo condividi, un documento è visibile solo alle Risorse umane.",
  },
  emptyForConsultant: {
    en: "What HR shares with you appears here.",
    it: "Qui compare ciò che le Risorse umane condividono con te.",
  },
});
