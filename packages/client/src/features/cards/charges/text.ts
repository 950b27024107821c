import { defineText } from "../../../text/define-text.ts";

export const useChargeText = defineText("cardCharges", {
  toCheck: { en: "To check", it: "Da verificare" },
  toSubmit: { en: "To submit", it: "Da inviare" },
  submitted: { en: "Explained", it: "Giustificato" },
  private: { en: "Private", it: "Privato" },
  setAside: { en: "Set aside", it: "Escluso" },
  none: { en: "No charges", it: "Nessun movimento" },
  noneHint: {
    en: "Your card's charges appear here once its statement is imported.",
    it: "I movimenti della tua carta compaiono qui quando viene importato l'estratto conto.",
  },

  itsExpense: { en: "Its expense", it: "Spesa abbinata" },
  addReceipt: { en: "Add the receipt", it: "Aggiungi la ricevuta" },
  openExpense: { en: "Open the expense", it: "Apri la spesa" },
  offer: { en: "Is this the same payment?", it: "È lo stesso pagamento?" },
  same: { en: "Same payment", it: "È lo stesso" },
  different: { en: "Another payment", it: "È un altro" },
  claimed: {
    en: "This is claimed as paid by the employee. If it is the same payment, it is not reimbursed, or is taken back.",
    it: "Risulta pagata dal dipendente. Se è lo stesso pagamento non viene rimborsata, o il rimborso viene recuperato.",
  },
  claimedTwice: {
    en: "The charge already has its expense. If this claim repeats it, the claim must be deleted, rejected or voided.",
    it: "Il movimento ha già la sua spesa. Se questa è un doppione, va eliminata, rifiutata o stornata.",
  },
  privateRefundHint: {
    en: "If this refunds a private purchase, ask HR or Finance to mark it as private. The money then comes back to you.",
    it: "Se è il reso di un acquisto privato, chiedi alle Risorse umane o alla Contabilità di segnarlo come privato. La somma tornerà a te.",
  },
  possibleMatch: { en: "It may be this expense", it: "Potrebbe essere questa spesa" },
  othersCheck: {
    en: "Someone else in HR or Finance will check this. You need not do anything.",
    it: "Lo verificherà un'altra persona delle Risorse umane o della Contabilità. Non devi fare nulla.",
  },
  othersDecide: {
    en: "Any other answer is for someone else in HR or Finance to give.",
    it: "Ogni altra risposta spetta a un'altra persona delle Risorse umane o della Contabilità.",
  },

  markPrivate: { en: "Mark as private", it: "Segna come privato" },
  privateTitle: { en: "Is this charge private?", it: "È un movimento privato?" },
  privateMessage: {
    en: "{{name}} will owe {{amount}}. Its draft is deleted, with any receipt.",
    it: "{{name}} dovrà restituire {{amount}}. La bozza viene eliminata, con le sue ricevute.",
  },
  privateRefundMessage: {
    en: "{{name}} will be credited {{amount}}. Its draft is deleted, with any receipt.",
    it: "A {{name}} saranno riconosciuti {{amount}}. La bozza viene eliminata, con le sue ricevute.",
  },
  itIsPrivate: { en: "Yes, it is private", it: "Sì, è privato" },
  privateHint: {
    en: "A private charge is settled with the holder's reimbursements, unless it is paid back first.",
    it: "Un movimento privato viene conguagliato con i rimborsi del titolare, se non è restituito prima.",
  },
  doSetAside: { en: "Set aside", it: "Escludi" },
  setAsideHint: {
    en: "For a line that is nobody's expense, such as the yearly fee or the payment of the balance. Its draft is deleted, and it reaches no journal.",
    it: "Per una riga che non è la spesa di nessuno, come la quota annua o il saldo della carta. La bozza viene eliminata, e non entra in prima nota.",
  },
  reopen: { en: "It needs an expense", it: "Richiede una spesa" },
  undoMatch: { en: "Undo the match", it: "Annulla l'abbinamento" },
  undoTitle: { en: "Are these two payments?", it: "Sono due pagamenti diversi?" },
  undoMessage: {
    en: "The expense goes back to its own amount and payer, and the charge needs another.",
    it: "La spesa torna com'era, per importo e per chi ha pagato, e il movimento ne richiede un'altra.",
  },
  twoPayments: { en: "Yes, undo it", it: "Sì, annullalo" },
});
