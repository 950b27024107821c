import { defineText } from "../../../text/define-text.ts";

export const useLeaveRequestText = defineText("leaveRequest", {
  counts: { en: "Counts as", it: "Conteggio" },
  balanceAfter: { en: "Balance afterwards", it: "Saldo dopo l'assenza" },
  charged: { en: "{{amount}} charged to {{year}}", it: "{{amount}} dal saldo {{year}}" },
  clashes: { en: "Also away in the team", it: "Altri assenti nel team" },
  noClashes: { en: "Nobody else is away then", it: "Nessun altro è assente in quei giorni" },
  shutdown: { en: "HR booked this leave for a shutdown.", it: "Assenza inserita per una chiusura aziendale." },
  changes: { en: "Changes", it: "Modifiche" },
  entered: { en: "Entered by {{name}}", it: "Inserita da {{name}}" },
  shortened: { en: "Shortened by {{name}} (it was {{dates}})", it: "Accorciata da {{name}} (era {{dates}})" },
  cancelled: { en: "Cancelled by {{name}}", it: "Annullata da {{name}}" },
  corrected: { en: "Certificate number corrected by {{name}}", it: "Numero del certificato corretto da {{name}}" },
  correct: { en: "Correct number", it: "Correggi numero" },
  correctTitle: { en: "Correct the certificate number", it: "Correggi il numero del certificato" },
  shorten: { en: "Shorten", it: "Accorcia" },
  shortenTitle: { en: "Shorten the leave", it: "Accorcia l'assenza" },
  cancel: { en: "Cancel leave", it: "Annulla assenza" },
  keep: { en: "Keep leave", it: "Mantieni assenza" },
  cancelTitle: { en: "Cancel this leave?", it: "Annullare questa assenza?" },
  cancelMessage: {
    en: "Its days become working days again, and go back to the balance.",
    it: "I giorni tornano lavorativi e vengono restituiti al saldo.",
  },
  cancelSicknessMessage: {
    en: "Its days become working days again. Any leave that it replaced counts again.",
    it: "I giorni tornano lavorativi. Le assenze che aveva sostituito tornano a contare.",
  },
  cancelAction: { en: "Yes, cancel it", it: "Sì, annullala" },
  openShutdown: { en: "Open shutdown", it: "Apri chiusura" },
});
