import { defineText } from "../../../text/define-text.ts";

export const useInboxText = defineText("inbox", {
  scope: { en: "Waiting for", it: "In attesa di" },
  me: { en: "For you", it: "Per te" },
  others: { en: "For others", it: "Per altri" },
  subject: { en: "Kind of request", it: "Tipo di richiesta" },
  all: { en: "All", it: "Tutte" },
  waitsFor: { en: "Waiting for {{name}}", it: "In attesa di {{name}}" },
  onBehalfOf: { en: "On behalf of {{name}}", it: "Per conto di {{name}}" },
  nothingForMe: { en: "Nothing is waiting for you", it: "Niente da approvare" },
  nothingElseForMe: { en: "Nothing else is waiting for you", it: "Nient'altro da approvare" },
  nothingForOthers: { en: "Nothing is waiting for others", it: "Niente in attesa di altri" },
  emptyHint: {
    en: "New requests appear here as they arrive.",
    it: "Le nuove richieste compaiono qui appena arrivano.",
  },
  approveClean: { en: "Approve {{count}} without warnings", it: "Approva le {{count}} senza avvisi" },
  approveTitle: { en: "Requests without warnings", it: "Richieste senza avvisi" },
  approveChosen_one: { en: "Approve 1 request", it: "Approva 1 richiesta" },
  approveChosen_other: { en: "Approve {{count}} requests", it: "Approva {{count}} richieste" },
  partlyApproved: { en: "Approved {{approved}} of {{total}}", it: "Approvate: {{approved}} su {{total}}" },
  move: { en: "Previous or next request", it: "Richiesta precedente o successiva" },
  receipts: { en: "Go through the receipts", it: "Scorri le ricevute" },
  settings: { en: "Delegates and steps", it: "Deleghe e passaggi" },
});
