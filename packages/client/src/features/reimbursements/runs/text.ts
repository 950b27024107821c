import { defineText } from "../../../text/define-text.ts";

export const useRunsText = defineText("paymentRuns", {
  show: { en: "Show", it: "Mostra" },
  due: { en: "To pay", it: "Da pagare" },
  runs: { en: "Runs", it: "Distinte" },
  repaid: { en: "Paid back", it: "Restituzioni" },
  run: { en: "Run {{number}}", it: "Distinta {{number}}" },
  runNumber: { en: "Run", it: "Distinta" },
  readyFor_one: { en: "Due to {{count}} person", it: "Da pagare a {{count}} persona" },
  readyFor_other: { en: "Due to {{count}} people", it: "Da pagare a {{count}} persone" },
  companyPaid_one: {
    en: "The run's journal also books 1 expense that the company paid itself.",
    it: "La prima nota della distinta registra anche 1 spesa pagata direttamente dall'azienda.",
  },
  companyPaid_other: {
    en: "The run's journal also books {{count, number}} expenses that the company paid itself.",
    it: "La prima nota della distinta registra anche {{count, number}} spese pagate direttamente dall'azienda.",
  },
  held_one: {
    en: "1 report claims what a company card may have paid",
    it: "1 nota spese contiene una spesa forse pagata con carta aziendale",
  },
  held_other: {
    en: "{{count}} reports claim what a company card may have paid",
    it: "{{count}} note spese contengono spese forse pagate con carta aziendale",
  },
  heldHint: {
    en: "No run pays such a report until it is checked.",
    it: "Restano fuori dalle distinte fino alla verifica.",
  },
  heldOnRunHint: {
    en: "If this run began before the statement was imported, check before you pay.",
    it: "Se questa distinta è precedente all'importazione dell'estratto conto, verifica prima di pagare.",
  },
  nothingDue: { en: "Nothing to pay", it: "Nulla da pagare" },
  nothingDueHint: {
    en: "Expense reports appear here once they are approved.",
    it: "Le note spese compaiono qui appena approvate.",
  },
  noRuns: { en: "No payment runs yet", it: "Ancora nessuna distinta" },
  noRunsHint: {
    en: "A run pays all approved reports at once.",
    it: "Una distinta paga in una volta tutte le note spese approvate.",
  },
  stillOpen: {
    en: "Run {{number}} is not marked as paid yet. Its people are left out here until it is.",
    it: "La distinta {{number}} non risulta ancora pagata. Chi ne fa parte per ora non compare qui.",
  },
  openRun: { en: "Open", it: "Apri" },
  person: { en: "Person", it: "Persona" },
  people: { en: "People", it: "Persone" },
  status: { en: "Status", it: "Stato" },
  note: { en: "Note", it: "Nota" },
  total: { en: "Total", it: "Totale" },
  amount: { en: "Amount", it: "Importo" },
  date: { en: "Date", it: "Data" },
  adjustments: { en: "Adjustments", it: "Conguagli" },

  newRun: { en: "New payment run", it: "Nuova distinta" },
  start: { en: "Start run", it: "Crea la distinta" },
  route: { en: "How to pay", it: "Modalità di pagamento" },
  payOn: { en: "Pay on", it: "Data di pagamento" },
  startHint: {
    en: "Starting sends no money. You download the files next, and can cancel until you mark the run as paid.",
    it: "Creare la distinta non sposta denaro. Poi scarichi i file, e puoi annullarla finché non la segni come pagata.",
  },
  openSettings: { en: "Open settings", it: "Apri le impostazioni" },
  withoutIban: { en: "Without a confirmed IBAN", it: "Senza IBAN confermato" },
  withoutNumber: { en: "Without a payroll number", it: "Senza matricola" },

  skip: { en: "Start without them", it: "Procedi senza queste persone" },
  skipHint: { en: "They stay due for a later run.", it: "Restano da pagare con una distinta successiva." },

  bankFilesHint: {
    en: "Give the bank the SEPA or the CBI file, never both. The journal goes to accounting.",
    it: "Carica in banca il file SEPA o il CBI, mai entrambi. La prima nota va alla contabilità.",
  },
  shareTotals: { en: "Share the totals with payroll", it: "Condividi i totali con il consulente" },
  totalsShared: {
    en: "Your payroll consultant now has the totals under Documents",
    it: "Il consulente ora trova i totali tra i Documenti",
  },
  payrollFilesHint: {
    en: "The totals go to whoever makes the payslips, and the journal to accounting.",
    it: "I totali vanno a chi prepara le buste paga, la prima nota alla contabilità.",
  },
  confirm: { en: "Confirm", it: "Conferma" },
  sepa: { en: "SEPA file", it: "File SEPA" },
  cbi: { en: "CBI file", it: "File CBI" },
  payrollCsv: { en: "Totals, CSV", it: "Totali CSV" },
  payrollXlsx: { en: "Totals, Excel", it: "Totali Excel" },
  journalCsv: { en: "Journal, CSV", it: "Prima nota CSV" },
  journalXlsx: { en: "Journal, Excel", it: "Prima nota Excel" },
  markPaid: { en: "Mark as paid", it: "Segna pagata" },
  paidOn: { en: "Paid on", it: "Pagata il" },
  markPaidHint: {
    en: "The reports become reimbursed and everyone is told.",
    it: "Le note spese diventano rimborsate e ognuno riceve una notifica.",
  },
  cancelRun: { en: "Cancel run", it: "Annulla distinta" },
  keepRun: { en: "Keep run", it: "Mantieni distinta" },
  cancelTitle: { en: "Cancel this run?", it: "Annullare questa distinta?" },
  cancelMessage: {
    en: "Its expenses will be due again. If the bank or payroll already has its file, withdraw that first, or people are paid twice.",
    it: "Le spese torneranno da pagare. Se hai già inviato il file alla banca o alle paghe, revocalo prima: altrimenti pagherai due volte.",
  },

  recordRepayment: { en: "Record money paid back", it: "Registra la restituzione" },
  repaymentHint: {
    en: "Otherwise it comes off their next reimbursement.",
    it: "Altrimenti viene trattenuta dal rimborso successivo.",
  },
  noRepayments: { en: "Nothing has been paid back", it: "Nessuna restituzione" },
  noRepaymentsHint: {
    en: "To record money paid back, open someone who owes under To pay.",
    it: "Per registrare una restituzione, apri in Da pagare chi ha un debito.",
  },
  undoRepayment: { en: "Undo this repayment", it: "Annulla la restituzione" },
  undoRepaymentHint: {
    en: "{{name}} will owe {{amount}} again. If only the amount or the date is wrong, record it anew afterwards.",
    it: "{{name}} dovrà di nuovo restituire {{amount}}. Se è sbagliato solo l'importo o la data, poi registrala di nuovo.",
  },
  beforeStart: {
    en: "This is before the run was started, on {{date, date}}.",
    it: "La data precede la creazione della distinta ({{date, date}}).",
  },
  reopen: { en: "Mark as not paid", it: "Segna non pagata" },
  reopenHint: {
    en: "Only if no money has gone out. Its reports go back to approved, and everyone in it is told. You can then mark it as paid again, or cancel it.",
    it: "Solo se il denaro non è partito. Le note spese tornano approvate e ognuno riceve una notifica. Poi puoi segnarla di nuovo come pagata, o annullarla.",
  },
  correctDate: { en: "Correct date", it: "Correggi data" },
  correctDateHint: { en: "The journal will show the new date.", it: "La prima nota riporterà la nuova data." },
  paidAlready: {
    en: "This run has been paid. Sending its file again would pay everyone twice.",
    it: "Questa distinta è già pagata. Inviando di nuovo il suo file pagheresti tutti due volte.",
  },
  showFiles: { en: "Show the files anyway", it: "Mostra comunque i file" },
  accountsToCheck: { en: "Accounts to check", it: "Conti da controllare" },
  more: { en: "Show more", it: "Mostra altri" },
  changed: { en: "Changed since", it: "Modificato dopo" },
  shared: { en: "Shared", it: "Condiviso" },
  new: { en: "New", it: "Nuovo" },
  changedHint: {
    en: "An account has changed since this run began, and the file pays the old one. To pay the new one, cancel the run and start another.",
    it: "Un conto è cambiato dopo la creazione della distinta, e il file paga quello vecchio. Per pagare il nuovo, annullala e creane un'altra.",
  },
  sharedHint: { en: "Several people have the same account.", it: "Più persone hanno lo stesso conto." },
  newHint: {
    en: "Some money goes to an account for the first time.",
    it: "Almeno un conto riceve un pagamento per la prima volta.",
  },
});
