import { defineText } from "../../../text/define-text.ts";

export const useAmendmentText = defineText("expenseAmendments", {
  amend: { en: "Amend", it: "Rettifica" },
  saveAmendment: { en: "Save amendment", it: "Salva rettifica" },
  reason: { en: "Reason for the amendment", it: "Motivo della rettifica" },
  reasonHint: {
    en: "The employee is told, and the original is kept.",
    it: "Il dipendente viene avvisato e l'originale resta consultabile.",
  },
  needsApproval: {
    en: "This increases the amount, so someone else has to approve the report again.",
    it: "L'importo aumenta, quindi un'altra persona deve approvare di nuovo la nota spese.",
  },
  increaseWaits: {
    en: "This increases the amount, so it counts only once someone else has approved it.",
    it: "L'importo aumenta, quindi la rettifica vale solo dopo l'approvazione di un'altra persona.",
  },
  asksToIncrease: {
    en: "{{name}} asks to increase this approved expense",
    it: "{{name}} chiede di aumentare questa spesa già approvata",
  },
  waiting: { en: "Waiting for approval", it: "In attesa di approvazione" },
  approved: { en: "Approved", it: "Approvata" },
  rejected: { en: "Rejected, so not applied", it: "Rifiutata, quindi non applicata" },
  withdrawn: { en: "Withdrawn, so not applied", it: "Ritirata, quindi non applicata" },
  alreadyPaid: {
    en: "This has been paid. Any difference goes into the next payment run.",
    it: "È già stata pagata. L'eventuale differenza entra nel prossimo pagamento.",
  },
  amendedBy: { en: "Amended by {{name}}, {{moment}}", it: "Rettificata da {{name}}, {{moment}}" },
  receiptAdded: { en: "A receipt was added.", it: "È stata aggiunta una ricevuta." },
  receiptReplaced: { en: "This original receipt was replaced.", it: "Questa ricevuta originale è stata sostituita." },
  originalReceipt: { en: "Original receipt", it: "Ricevuta originale" },
  replace: { en: "Replace", it: "Sostituisci" },
  addReceipt: { en: "Add a receipt", it: "Aggiungi una ricevuta" },
  newReceipt: { en: "New receipt", it: "Nuova ricevuta" },
  undo: { en: "Undo", it: "Annulla" },
  void: { en: "Void expense", it: "Storna spesa" },
  voidHint: {
    en: "It will count as nothing, for good. Whatever has been paid or billed for it is taken back in the next payment run or statement. The employee is told.",
    it: "La spesa viene azzerata in modo definitivo. Quanto è già stato pagato o fatturato viene recuperato con la prossima distinta o il prossimo prospetto. Il dipendente viene avvisato.",
  },
  voidedBy: { en: "Voided by {{name}}, {{moment}}", it: "Stornata da {{name}}, {{moment}}" },
});
