import type { CardsRefusal } from "@hr/rules/cards/refusals";
import type { Translated } from "@hr/rules/language";

export const cardsRefusals: Record<CardsRefusal, Translated> = {
  NOT_FOUR_DIGITS: {
    en: "Enter only the card's last four digits.",
    it: "Inserisci solo le ultime quattro cifre della carta.",
  },
  CARD_EXISTS: {
    en: "This person already has a card with these digits.",
    it: "Questa persona ha già una carta con queste cifre.",
  },
  CARD_HAS_CHARGES: {
    en: "This card has charges, so its holder and digits stay. Archive it and add another.",
    it: "Questa carta ha dei movimenti, quindi titolare e cifre non cambiano. Archiviala e aggiungine un'altra.",
  },
  CARD_UNKNOWN: {
    en: "No card ends in these digits. Add it under Settings → Company cards.",
    it: "Nessuna carta finisce con queste cifre. Aggiungila in Impostazioni → Carte aziendali.",
  },
  CARD_AMBIGUOUS: {
    en: "Several cards end in these digits. Match the column with the holder's name.",
    it: "Più carte finiscono con queste cifre. Abbina la colonna con il nome del titolare.",
  },
  NOT_A_CURRENCY: { en: "Write a currency's code, such as EUR.", it: "Scrivi il codice di una valuta, come EUR." },
  CHARGE_RATE_MISSING: {
    en: "There is no exchange rate for {{day, date}}. Ask HR to add one.",
    it: "Manca il cambio del {{day, date}}. Chiedi alle Risorse umane di aggiungerlo.",
  },
  OFX_UNREADABLE: {
    en: "This OFX file is cut short, or holds no statement. Download it again.",
    it: "Questo file OFX è incompleto o non contiene un estratto conto. Scaricalo di nuovo.",
  },
  CHARGE_HAS_CHANGED: {
    en: "This charge has changed meanwhile. Look at it again.",
    it: "Nel frattempo il movimento è cambiato. Ricontrollalo.",
  },
  OWN_CHARGE: {
    en: "This is your own card, so someone else in HR or Finance has to do this.",
    it: "La carta è tua, quindi deve farlo un'altra persona delle Risorse umane o della Contabilità.",
  },
  STATEMENT_HAS_PRIVATE_CHARGES: {
    en: "A charge on this statement is private, or was in a payment run, so the statement stays.",
    it: "Un movimento di questo estratto conto è privato o è entrato in una distinta, quindi non si può eliminare.",
  },
};
