import type { HolidaysRefusal } from "@hr/rules/holidays/refusals";
import type { Translated } from "@hr/rules/language";

export const holidaysRefusals: Record<HolidaysRefusal, Translated> = {
  HOLIDAY_EXISTS: {
    en: "A holiday was already entered for this date. Edit that one.",
    it: "Per questa data è già stata inserita una festività. Modifica quella.",
  },
  PATRON_DAY_NEEDS_SITE: {
    en: "Choose the site that keeps this patron saint's day.",
    it: "Scegli la sede che festeggia questo patrono.",
  },
  NO_SITE_IN_COUNTRY: {
    en: "A country's holidays apply to its own sites. Add a site there first, or choose one that is there.",
    it: "Le festività di un Paese valgono per le sue sedi. Aggiungi prima una sede in quel Paese, o scegline una che vi si trova.",
  },
  NO_HOLIDAY_DATA: {
    en: "There is no holiday data for this country. Add its holidays by hand.",
    it: "Non ci sono dati per questo Paese. Aggiungi le festività a mano.",
  },
};
