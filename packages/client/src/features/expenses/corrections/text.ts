import { defineText } from "../../../text/define-text.ts";

export const useMoneyCorrectionText = defineText("moneyCorrections", {
  reason: { en: "Reason", it: "Motivo" },
  confirm: { en: "Confirm", it: "Conferma" },
  isDateRight: { en: "Is {{date, date}} right?", it: "La data {{date, date}} è giusta?" },
  daysAgo: { en: "That is {{days, number}} days ago.", it: "Risale a {{days, number}} giorni fa." },
  daysAhead: { en: "That is {{days, number}} days from now.", it: "È tra {{days, number}} giorni." },
  dateIsRight: { en: "Yes, it is right", it: "Sì, è giusta" },
});
