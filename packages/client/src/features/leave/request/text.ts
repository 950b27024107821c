import { defineText } from "../../../text/define-text.ts";

export const useLeaveRequestText = defineText("leaveRequest", {
  counts: { en: "Counts as", it: "Conteggio" },
  balanceAfter: { en: "Balance afterwards", it: "Saldo dopo l'assenza" },
  charged: { en: "{{amount}} charged to {{year}}", it: "{{amount}} dal saldo {{year}}" },
  clashes: { en: "Also away in the team", it: "Altri assenti nel team" },
  noClashes: { en: "Nobody else is away then", it: "Nessun altro è assente in quei giorni" },
  shutdown: { en: "HR booked this leave for a shutdown.", it: "Assenza inserita per una chiusura aziendale." },
  shorten: { en: "Shorten", it: "Accorcia" },
  shortenTitle: { en: "Shorten the leave", it: "Accorcia l'assenza" },
  cancel: { en: "Cancel leave", it: "Annulla assenza" },
  cancelTitle: { en: "Cancel this leave?", it: "Annullare questa assenza?" },
  cancelMessage: {
    en: "Its days become working days again, and go back to the balance.",
    it: "I giorni tornano lavorativi e vengono restituiti al saldo.",
  },
  cancelAction: { en: "Yes, cancel it", it: "Sì, annullala" },
  cancelShutdown: { en: "Cancel for everyone", it: "Annulla per tutti" },
  cancelShutdownTitle: { en: "Cancel the whole shutdown?", it: "Annullare l'intera chiusura?" },
});
