import { defineText } from "../../../text/define-text.ts";

export const useWidgetText = defineText("widgets", {
  notLoaded: { en: "Not loaded yet", it: "Non ancora caricato" },

  noHours: { en: "This week's timesheet is empty.", it: "Il foglio ore di questa settimana è vuoto." },
  logHours: { en: "Log your hours", it: "Registra le ore" },

  noBalance: { en: "You have no balance yet.", it: "Non hai ancora un saldo." },

  waiting_one: { en: "request waits for you", it: "richiesta attende la tua decisione" },
  waiting_other: { en: "requests wait for you", it: "richieste attendono la tua decisione" },
  extraTime: { en: "Extra time", it: "Ore in più" },
  noApprovals: { en: "You have nothing to decide.", it: "Non hai nulla da approvare." },
  openInbox: { en: "Open the inbox", it: "Apri le richieste" },

  noTrips: { en: "You have no trip planned.", it: "Non hai trasferte in programma." },
  spentOf: { en: "{{spent}} of {{budget}}", it: "{{spent}} su {{budget}}" },
  allTrips: { en: "See all trips", it: "Tutte le trasferte" },

  inMonth: { en: "in {{month, month}}", it: "nel mese di {{month, month}}" },
  toSubmit: { en: "{{count}} still to submit", it: "{{count}} ancora da inviare" },
  noExpenses: { en: "No expenses in {{month, month}}.", it: "Nessuna spesa nel mese di {{month, month}}." },

  earned_one: { en: "earned in {{month, month}}", it: "maturato nel mese di {{month, month}}" },
  earned_other: { en: "earned in {{month, month}}", it: "maturati nel mese di {{month, month}}" },
  voucherTakes: { en: "Daily hours needed", it: "Ore richieste al giorno" },
  noVouchers: { en: "None earned yet in {{month, month}}.", it: "Ancora nessun buono per {{month, month}}." },
  openClock: { en: "Open the clock", it: "Vai alle timbrature" },

  leftOf_one: { en: "left of {{allowed}} in {{month, month}}", it: "rimasto su {{allowed}} per {{month, month}}" },
  leftOf_other: { en: "left of {{allowed}} in {{month, month}}", it: "rimasti su {{allowed}} per {{month, month}}" },
  daysLeft: { en: "Days left", it: "Giorni rimasti" },
  declareDay: { en: "Declare a day", it: "Dichiara una giornata" },
});
