import { defineText } from "../../../text/define-text.ts";

export const useTripChangeText = defineText("tripChange", {
  ask: { en: "Ask for more days or budget", it: "Chiedi più giorni o budget" },
  send: { en: "Send for approval", it: "Invia in approvazione" },
  budget: { en: "Whole budget", it: "Budget complessivo" },
  reason: { en: "Reason", it: "Motivo" },
  reasonHint: {
    en: "Until this is approved, the trip keeps its present days and budget.",
    it: "Fino all'approvazione la trasferta mantiene i giorni e il budget attuali.",
  },
  waiting: { en: "Change waiting for approval", it: "Modifica in attesa di approvazione" },
});
