import { defineText } from "../../../text/define-text.ts";

export const useCustomersText = defineText("customers", {
  add: { en: "Add customer", it: "Aggiungi cliente" },
  new: { en: "New customer", it: "Nuovo cliente" },
  name: { en: "Customer's name", it: "Nome del cliente" },
  empty: { en: "No customers yet", it: "Ancora nessun cliente" },
  emptyHint: {
    en: "Projects belong to customers, and expenses can be recharged to them.",
    it: "Ai clienti si collegano i progetti e si riaddebitano le spese.",
  },
  importIntro: {
    en: "A customer is known by name, so importing the same list again adds nobody twice.",
    it: "Ogni cliente è riconosciuto dal nome: reimportare lo stesso elenco non crea doppioni.",
  },
});
