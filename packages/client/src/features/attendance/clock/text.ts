import { PERSON_LABELS } from "@hr/rules/people/labels";
import { defineText } from "../../../text/define-text.ts";

export const useClockText = defineText("clock", {
  clock_in: { en: "Clock in", it: "Timbra entrata" },
  clock_out: { en: "Clock out", it: "Timbra uscita" },
  punched_in: { en: "In at {{time}}", it: "Entrata alle {{time}}" },
  punched_out: { en: "Out at {{time}}", it: "Uscita alle {{time}}" },
  otherDevice: { en: "Did you punch on another device?", it: "Hai timbrato da un altro dispositivo?" },
  punchAnyway: { en: "Yes, punch anyway", it: "Sì, timbra comunque" },

  forgotTitle: { en: "Did you forget to clock out?", it: "Hai dimenticato di timbrare l'uscita?" },
  forgotMessage: {
    en: "You clocked in on {{day}} at {{time}}. The Out that you give here is sent for approval.",
    it: "Hai timbrato l'entrata {{day}} alle {{time}}. L'uscita che indichi qui va in approvazione.",
  },
  leftAt: { en: "I left at", it: "Orario di uscita" },
  afterIn: { en: "{{duration}} after your In, on {{day}}", it: "{{duration}} dopo l'entrata, {{day}}" },
  sendAndClockIn: { en: "Send and clock in", it: "Invia e timbra entrata" },
  leavingNow: { en: "I am leaving now", it: "Esco adesso" },

  punches: { en: "Today's punches", it: "Timbrature di oggi" },
  punchCount: { en: "{{made}} of {{expected}}", it: "{{made}} su {{expected}}" },
  noPunches: { en: "No punches yet", it: "Ancora nessuna timbratura" },
  notLoaded: {
    en: "Your earlier punches could not be loaded. You can still punch.",
    it: "Non è stato possibile caricare le timbrature precedenti. Puoi timbrare comunque.",
  },

  notIn: { en: "Not clocked in", it: "Non in servizio" },
  atWork: { en: "At work", it: "Al lavoro" },
  onBreak: { en: "On a break", it: "In pausa" },
  complete: { en: "Day complete", it: "Giornata completa" },
  clockedOut: { en: "Clocked out", it: "Fuori servizio" },
  exempt: PERSON_LABELS.exemptFromClocking,
  noNeedToClock: {
    en: "You need not clock. Each working day is credited with your usual hours, less any leave.",
    it: "Non devi timbrare. Per ogni giorno lavorativo ti viene accreditato il tuo orario, meno le assenze.",
  },

  voucherEarned: { en: "Meal voucher earned", it: "Buono pasto maturato" },
  voucherDueAt: { en: "Meal voucher at {{time}}", it: "Buono pasto alle {{time}}" },
  voucherNeedsMore: { en: "{{duration}} to go for a meal voucher", it: "Ancora {{duration}} per il buono pasto" },
  noVoucher: { en: "No meal voucher on a smart-working day", it: "In smart working non matura il buono pasto" },

  held: { en: "A punch was sent for approval", it: "Una timbratura è in approvazione" },
  daysToCorrect: { en: "{{days}} days to correct", it: "{{days}} giorni da correggere" },
  missing: { en: "Punches are missing on {{day}}.", it: "Mancano timbrature di {{day}}." },
  fix: { en: "Correct", it: "Correggi" },
  recordExtra: { en: "Record extra hours", it: "Registra ore in più" },
  view: { en: "View", it: "Apri" },
  month: { en: "My month", it: "Il mio mese" },
});
