import { defineText } from "../../../text/define-text.ts";

export const useReviewText = defineText("expenseReview", {
  check: { en: "Check the receipts", it: "Controlla le ricevute" },
  place: { en: "Expense {{number}} of {{total}}", it: "Spesa {{number}} di {{total}}" },
  receiptPlace: { en: "Receipt {{number}} of {{total}}", it: "Ricevuta {{number}} di {{total}}" },
  previous: { en: "Previous", it: "Indietro" },
  next: { en: "Next", it: "Avanti" },
  move: { en: "Previous or next receipt", it: "Ricevuta precedente o successiva" },
  sendBack: { en: "Send back", it: "Rimanda indietro" },
});
