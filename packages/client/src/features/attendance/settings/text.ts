import { defineText } from "../../../text/define-text.ts";

export const useSettingsText = defineText("attendanceSettings", {
  voucherHours: { en: "Hours for a meal voucher", it: "Ore per il buono pasto" },
  voucherHint: {
    en: "A day that counts at least these hours earns one, unless it is a smart-working day.",
    it: "Matura nei giorni con almeno queste ore conteggiate, tranne quelli in smart working.",
  },
  tripsEarnVouchers: { en: "Meal vouchers on trip days", it: "Buoni pasto nei giorni di trasferta" },
  tripsEarnVouchersHint: {
    en: "A voucher counts as a meal, and so lowers that day's allowance.",
    it: "Il buono vale come vitto, quindi riduce la diaria di quel giorno.",
  },
  tolerance: { en: "Overtime tolerance", it: "Tolleranza sullo straordinario" },
  toleranceHint: {
    en: "With flexible hours, up to this much more in a day is not extra time. Beyond it, all of it is.",
    it: "Con orario flessibile, fino a questo tempo al giorno non ci sono ore in più. Oltre, conta tutto.",
  },
  trackedFrom: { en: "Attendance is tracked from", it: "Presenze rilevate dal" },
  trackedFromHint: {
    en: "Nobody is expected to clock before this day. If it is empty, each person starts on the day they were added.",
    it: "Prima di questo giorno nessuno è tenuto a timbrare. Se è vuoto, ognuno inizia dal giorno in cui è stato inserito.",
  },
  importPunches: { en: "Import punches", it: "Importa timbrature" },
  importPunchesHint: {
    en: "From an earlier system, or from a terminal",
    it: "Da un sistema precedente o da un terminale",
  },
  smartWorkingDays: { en: "Smart-working days a month", it: "Giorni di smart working al mese" },
  byPerson: { en: "Smart working by person", it: "Smart working per persona" },
  byPersonHint: {
    en: "Give someone more or fewer days than everyone else.",
    it: "Assegna a qualcuno più o meno giorni degli altri.",
  },
  reach: {
    en: "The voucher rules and the tolerance apply from today. Past days stay as they are.",
    it: "Le regole dei buoni e la tolleranza valgono da oggi. I giorni passati restano invariati.",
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
