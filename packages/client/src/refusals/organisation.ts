import type { Translated } from "@hr/rules/language";
import type { OrganisationRefusal } from "@hr/rules/organisation/refusals";

export const organisationRefusals: Record<OrganisationRefusal, Translated> = {
  SIGN_UP_CLOSED: {
    en: "This server takes no new organisations. Ask your administrator for an invite.",
    it: "Questo server non accetta nuove organizzazioni. Chiedi un invito al tuo amministratore.",
  },
  PROJECT_CODE_TAKEN: { en: "Another project has this code.", it: "Un altro progetto ha già questo codice." },
};
