import { defineText } from "../../text/define-text.ts";

export const useOrganisationText = defineText("organisation", {
  founderName: { en: "Your name", it: "Il tuo nome" },
  name: { en: "Organisation name", it: "Nome dell'organizzazione" },
  country: { en: "Country", it: "Paese" },
  timeZone: { en: "Time zone", it: "Fuso orario" },
  currency: { en: "Accounting currency", it: "Valuta contabile" },
  clocksPerDay: { en: "Clock-ins a day", it: "Timbrature al giorno" },
  clocksHint: {
    en: "1: only In. 2: In and Out. 4: also Out and In around lunch.",
    it: "1: solo entrata. 2: entrata e uscita. 4: anche uscita e rientro per il pranzo.",
  },
  site: { en: "Site {{number}}", it: "Sede {{number}}" },
  city: { en: "City", it: "Città" },
  siteName: { en: "Site name", it: "Nome della sede" },
  siteNameHint: { en: "Leave it empty to use the city.", it: "Lascia vuoto per usare la città." },
  addSite: { en: "Add a site", it: "Aggiungi una sede" },
  create: { en: "Create organisation", it: "Crea organizzazione" },
});
