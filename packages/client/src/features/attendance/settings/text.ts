import { defineText } from "../../../text/define-text.ts";

export const useSettingsText = defineText("attendanceSettings", {
  voucherHours: { en: "Hours for a meal voucher", it: "Ore per il buono pasto" },
  voucherHint: {
    en: "A day with at least these hours earns one, unless it is a smart-working day.",
    it: "Matura nei giorni con almeno queste ore, tranne quelli in smart working.",
  },
  tolerance: { en: "Overtime tolerance in minutes", it: "Tolleranza sullo straordinario in minuti" },
  toleranceHint: {
    en: "Up to this much extra in a day is not overtime. Beyond it, all the extra time is.",
    it: "Fino a questi minuti in più al giorno non c'è straordinario. Oltre, conta tutto il tempo in più.",
  },
  smartWorkingDays: { en: "Smart-working days a month", it: "Giorni di smart working al mese" },
  byPerson: { en: "Smart working by person", it: "Smart working per persona" },
  byPersonHint: {
    en: "Give someone more or fewer days than everyone else.",
    it: "Assegna a qualcuno più o meno giorni degli altri.",
  },
  reach: {
    en: "The voucher hours and the tolerance apply from today. Past days stay as they are.",
    it: "Le ore per il buono e la tolleranza valgono da oggi. I giorni passati restano invariati.",
  },

  add: { en: "Add allowance", it: "Aggiungi eccezione" },
  allowance: { en: "Smart-working allowance", it: "Giorni di smart working" },
  empty: { en: "Everyone has the same allowance", it: "Tutti hanno gli stessi giorni" },
  person: { en: "Person", it: "Persona" },
  fromMonth: { en: "From", it: "A partire da" },
  from: { en: "From {{month, month}}", it: "Da {{month, month}}" },
  days_one: { en: "{{count}} day", it: "{{count}} giorno" },
  days_other: { en: "{{count}} days", it: "{{count}} giorni" },
});
