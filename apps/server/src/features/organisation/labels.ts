export const NAME = { en: "Name", it: "Nome" };
export const ACTIVE = { en: "Active", it: "In uso" };
const PLACE = { country: { en: "Country", it: "Paese" }, timeZone: { en: "Time zone", it: "Fuso orario" } };

export const NOUNS = {
  organisation: { en: "the organisation", it: "l'organizzazione" },
  sites: { en: "the site", it: "la sede" },
  profiles: { en: "the profile", it: "il profilo" },
  customers: { en: "the customer", it: "il cliente" },
};

export const ORGANISATION_LABELS = {
  name: NAME,
  ...PLACE,
  currency: { en: "Accounting currency", it: "Valuta contabile" },
  clocksPerDay: { en: "Clock-ins a day", it: "Timbrature al giorno" },
  mealVouchersEnabled: { en: "Meal vouchers", it: "Buoni pasto" },
  smartWorkingEnabled: { en: "Smart working", it: "Smart working" },
};

export const SITE_LABELS = { name: NAME, city: { en: "City", it: "Città" }, ...PLACE, active: ACTIVE };

export const NAMED_RECORD_LABELS = { name: NAME, active: ACTIVE };
