import type { Translated } from "@hr/rules/language";
import type { OrganisationRefusal } from "@hr/rules/organisation/refusals";

export const organisationRefusals: Record<OrganisationRefusal, Translated> = {
  SIGN_UP_CLOSED: {
    en: "This server takes no new organisations. Ask your administrator for an invite.",
    it: "Questo server non accetta nuove organizzazioni. Chiedi un invito al tuo amministratore.",
  },
  NAME_TAKEN: { en: "This name is in use. Choose another.", it: "Questo nome è già in uso. Scegline un altro." },
  SITE_NAMES_ALIKE: { en: "Give each site a name of its own.", it: "Dai a ogni sede un nome diverso." },
  LAST_SITE: {
    en: "This is the only active site. Add another first.",
    it: "È l'unica sede in uso. Prima aggiungine un'altra.",
  },
  LOGO_UNREADABLE: {
    en: "This file cannot be the logo. Choose a PNG, JPEG or WebP picture of up to {{limit}} megapixels.",
    it: "Questo file non può fare da logo. Scegli un'immagine PNG, JPEG o WebP fino a {{limit}} megapixel.",
  },
  CURRENCY_LOCKED: {
    en: "The currency cannot change once there are expenses, trips, budgets, limits or rates in it.",
    it: "La valuta non si può cambiare se ci sono già spese, trasferte, budget, limiti o tariffe.",
  },
};
