import { defineText } from "../../../text/define-text.ts";

export const useOwnDocumentsText = defineText("ownDocuments", {
  new: { en: "New", it: "Nuovo" },
  older: { en: "Show older ones", it: "Mostra i meno recenti" },
  from: { en: "Your documents from {{name}}", it: "I tuoi documenti di {{name}}" },
  empty: { en: "No documents yet", it: "Ancora nessun documento" },
  emptyHint: {
    en: "Your payslips appear here. You are told when one arrives.",
    it: "Qui compaiono i tuoi cedolini. Ricevi una notifica quando ne arriva uno.",
  },
});
