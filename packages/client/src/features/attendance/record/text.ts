import { defineText } from "../../../text/define-text.ts";

export const useRecordText = defineText("attendanceRecord", {
  day: { en: "Day", it: "Giorno" },
  punches: { en: "Punches", it: "Timbrature" },
  notes: { en: "Notes", it: "Note" },
  status: { en: "Status", it: "Stato" },
  previousDay: { en: "Previous day", it: "Giorno precedente" },
  nextDay: { en: "Next day", it: "Giorno successivo" },
  toFix: { en: "To correct", it: "Da correggere" },

  expected: { en: "Expected", it: "Previste" },
  overtime: { en: "Overtime", it: "Straordinario" },
  restDayOvertime: { en: "Rest-day overtime", it: "Straordinario festivo" },
  night: { en: "Night hours", it: "Ore notturne" },
  credited: { en: "Credited", it: "Ore accreditate" },
  leaveHours: { en: "Leave", it: "Assenze" },
  vouchers: { en: "Meal vouchers", it: "Buoni pasto" },
  voucher: { en: "Meal voucher", it: "Buono pasto" },
  usedOf: { en: "{{usedDays}} of {{allowedDays}}", it: "{{usedDays}} su {{allowedDays}}" },

  complete: { en: "Complete", it: "Completa" },
  missingPunches: { en: "Punches missing", it: "Mancano timbrature" },
  extraPunches: { en: "Extra punches", it: "Timbrature in più" },
  leave: { en: "On leave", it: "Assenza" },
  trip: { en: "On a trip", it: "In trasferta" },
  exempt: { en: "Exempt", it: "Esente" },
  dayOff: { en: "Day off", it: "Riposo" },
  notTracked: { en: "Not tracked", it: "Non rilevata" },

  requests: { en: "Requests", it: "Richieste" },
  submitted: { en: "Submitted", it: "Inviata" },
  approved: { en: "Approved", it: "Approvata" },
  rejected: { en: "Rejected", it: "Rifiutata" },
  withdrawn: { en: "Withdrawn", it: "Ritirata" },
  replaced: { en: "Replaced", it: "Sostituita" },
});
