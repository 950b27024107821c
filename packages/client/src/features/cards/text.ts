import { defineText } from "../../text/define-text.ts";

export const useCardsText = defineText("cards", {
  card: { en: "Card", it: "Carta" },
  cards: { en: "Cards", it: "Carte" },
  addCard: { en: "Add card", it: "Aggiungi carta" },
  noCards: { en: "No cards yet", it: "Ancora nessuna carta" },
  noCardsHint: {
    en: "Give each card to its holder. They are then asked who paid each expense.",
    it: "Assegna ogni carta al suo titolare, che potrà così indicare chi ha pagato ogni spesa.",
  },
  holder: { en: "Holder", it: "Titolare" },
  lastFour: { en: "Last four digits", it: "Ultime quattro cifre" },
  label: { en: "Name", it: "Nome" },
  labelHint: { en: "Optional, such as the issuer.", it: "Facoltativo, ad esempio l'emittente." },
});
