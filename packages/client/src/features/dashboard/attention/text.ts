import { defineText } from "../../../text/define-text.ts";

export const useAttentionText = defineText("attention", {
  title: { en: "Needs your attention", it: "Da controllare" },
  missingPunch_one: { en: "A punch is missing", it: "Manca una timbratura" },
  missingPunch_other: { en: "Punches are missing on {{count}} days", it: "Mancano timbrature in {{count}} giorni" },
  day_one: { en: "{{day}}", it: "{{day}}" },
  day_other: { en: "The latest is {{day}}", it: "L'ultimo è {{day}}" },
  rejected_timesheet: { en: "Timesheet rejected", it: "Foglio ore rifiutato" },
  rejected_expense: { en: "Expense report rejected", it: "Nota spese rifiutata" },
  rejected_leave: { en: "Leave request rejected", it: "Richiesta di assenza rifiutata" },
  rejected_trip: { en: "Trip request rejected", it: "Richiesta di trasferta rifiutata" },
  rejected_attendance: { en: "Attendance request rejected", it: "Richiesta di correzione rifiutata" },
  returnedWeek: { en: "Timesheet returned to draft", it: "Foglio ore riportato in bozza" },
  receiptFailed: { en: "A receipt was not uploaded", it: "Una ricevuta non è stata caricata" },
  receiptRefused: { en: "A receipt was refused", it: "Una ricevuta non è stata accettata" },
  toDecide_one: { en: "1 request waits for your decision", it: "1 richiesta attende la tua decisione" },
  toDecide_other: {
    en: "{{count}} requests wait for your decision",
    it: "{{count}} richieste attendono la tua decisione",
  },
});
