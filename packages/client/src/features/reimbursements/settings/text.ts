import { defineText } from "../../../text/define-text.ts";

export const useBankText = defineText("bankDetails", {
  holder: { en: "Account holder", it: "Intestatario" },
  holderHint: { en: "As the bank has it.", it: "Come risulta alla banca." },
  paidHere: {
    en: "Reimbursements for {{name}} go to this account. A payment run that has already started keeps the one that it had.",
    it: "I rimborsi di {{name}} arrivano su questo conto. Una distinta già creata mantiene quello precedente.",
  },
  companyAccount: { en: "The company's bank account", it: "Conto dell'azienda" },
  optional: { en: "Optional.", it: "Facoltativo." },
  cucHint: {
    en: "Only for CBI files: the 8-character code from your Italian bank.",
    it: "Solo per i file CBI: il codice di 8 caratteri assegnato dalla banca.",
  },
  payroll: { en: "Paying through payroll", it: "Rimborsi in busta paga" },
  payCode: { en: "Pay code", it: "Codice paghe" },
  payCodeHint: { en: "Ask your payroll consultant.", it: "Chiedilo al consulente del lavoro." },
  partCodes: { en: "A code for each kind of reimbursement", it: "Un codice per ogni tipo di rimborso" },
  partCodesHint: {
    en: "Such as mileage and what is taxable. Without one, they take the code above.",
    it: "Per esempio chilometri e importi imponibili. Se manca, vale il codice qui sopra.",
  },
  ledger: { en: "Account codes for the journal", it: "Codici conto per la prima nota" },
  ledgerHint: {
    en: "Without a code, the journal shows only the account's name.",
    it: "Senza codice, la prima nota riporta solo il nome del conto.",
  },
  notInUse: { en: "Not in use yet", it: "Non ancora in uso" },
  enteredBy: {
    en: "{{name}} entered this account. Nothing is paid into it until it is confirmed.",
    it: "{{name}} ha inserito questo conto. Finché non viene confermato non riceve pagamenti.",
  },
  needsConfirming: {
    en: "An account that you enter for someone else is used once they, or someone else in HR or Finance, have confirmed it.",
    it: "Un conto inserito per un'altra persona viene usato dopo la conferma sua o di un'altra persona delle Risorse umane o della Contabilità.",
  },
  confirm: { en: "Confirm account", it: "Conferma conto" },
  isYours: { en: "Is this your account?", it: "È il tuo conto?" },
  isTheirs: { en: "Is this the account of {{name}}?", it: "È il conto di {{name}}?" },
  itIs: { en: "Yes, it is", it: "Sì, confermo" },
  confirmed: { en: "Account confirmed", it: "Conto confermato" },

  someWait: { en: "Bank accounts wait for your confirmation.", it: "Ci sono conti in attesa della tua conferma." },
  review: { en: "Review", it: "Controlla" },
  noneWaits: { en: "No account waits for you", it: "Nessun conto da confermare" },
  compare: {
    en: "Compare each account with what the person gave the company. Nothing is paid into it until it is confirmed.",
    it: "Confronta ogni conto con quello che la persona ha comunicato all'azienda. Finché non è confermato non riceve pagamenti.",
  },
  from: { en: "Entered by {{name}}", it: "Inserito da {{name}}" },
  shared: {
    en: "Someone else has this IBAN too, so “Select all” leaves it out.",
    it: "Un'altra persona ha lo stesso IBAN, quindi «Seleziona tutti» lo esclude.",
  },
  moreFollow: { en: "More follow once these are confirmed.", it: "Gli altri compaiono dopo la conferma di questi." },
  selectAll: { en: "Select all", it: "Seleziona tutti" },
  confirmMany: { en: "Confirm ({{number}})", it: "Conferma ({{number}})" },
  confirmedMany_one: { en: "1 account confirmed", it: "1 conto confermato" },
  confirmedMany_other: { en: "{{count}} accounts confirmed", it: "{{count}} conti confermati" },
});
