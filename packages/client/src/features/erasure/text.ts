import { defineText } from "../../text/define-text.ts";

export const useErasureText = defineText("erasure", {
  period: { en: "Retention period", it: "Periodo di conservazione" },
  periodHint: {
    en: "After it, you can erase a leaver's personal data. Nothing is erased by itself.",
    it: "Al termine puoi cancellare i dati personali di chi ha lasciato l'azienda. Nulla viene cancellato in automatico.",
  },
  years_one: { en: "{{count}} year", it: "{{count}} anno" },
  years_other: { en: "{{count}} years", it: "{{count}} anni" },
  yearsLabel: { en: "Years", it: "Anni" },
  yearsHint: {
    en: "Counted from the leaving date, or from any later record, such as a payslip. Ask your payroll consultant before you shorten it.",
    it: "Si contano dalla cessazione o dall'ultima registrazione successiva, per esempio un cedolino. Prima di ridurli, senti il consulente del lavoro.",
  },
  nobody: { en: "No leavers here", it: "Nessuna persona cessata" },
  nobodyHint: {
    en: "Whoever leaves is listed here until their data is erased.",
    it: "Chi lascia l'azienda compare qui finché i suoi dati non vengono cancellati.",
  },
  keptUntil: { en: "Must be kept until {{day, date}}", it: "Fine della conservazione: {{day, date}}" },
  periodEnded: { en: "The period ended on {{day, date}}", it: "Conservazione terminata: {{day, date}}" },
  due: { en: "Due for erasure", it: "Da cancellare" },

  blockers: { en: "Why it cannot be erased yet", it: "Perché non si possono ancora cancellare" },
  hasAccess: { en: "They have not been deactivated", it: "La persona non è stata disattivata" },
  hasAccessHint: {
    en: "Only a leaver's data can be erased.",
    it: "Si cancellano solo i dati di chi ha lasciato l'azienda.",
  },
  retention: { en: "The retention period is not over", it: "Il periodo di conservazione non è finito" },
  retentionHint: { en: "Its last day is {{day, date}}.", it: "Ultimo giorno: {{day, date}}." },
  owedToThem: { en: "The company owes them money", it: "L'azienda deve ancora rimborsarla" },
  owedToThemHint: { en: "Pay it in a payment run.", it: "Paga il rimborso con una distinta." },
  owedByThem: { en: "They owe the company money", it: "Deve del denaro all'azienda" },
  owedByThemHint: { en: "Record its repayment.", it: "Registra la restituzione." },
  unpaidRun: { en: "They are in an unpaid payment run", it: "È in una distinta non ancora pagata" },
  unpaidRunHint: { en: "Mark the run as paid.", it: "Segna la distinta come pagata." },
  waitingRequest: { en: "A request of theirs is waiting", it: "Una sua richiesta è in attesa" },
  waitingRequestHint: { en: "Approve or reject it.", it: "Approvala o respingila." },
  draftDelivery: {
    en: "An unpublished upload may hold their payslip",
    it: "Una consegna non pubblicata può contenere un suo cedolino",
  },
  draftDeliveryHint: { en: "Publish or delete it.", it: "Pubblicala o eliminala." },
  namedDocument: { en: "Company documents name them", it: "Dei documenti aziendali portano il suo nome" },
  namedDocumentHint: { en: "Delete these: {{titles}}.", it: "Elimina: {{titles}}." },

  goes: { en: "What is erased", it: "Cosa viene cancellato" },
  identity: { en: "Who they are", it: "Chi è" },
  identityHint: {
    en: "Names, e-mail addresses, codice fiscale, payroll number, badges, bank account and card numbers.",
    it: "Nomi, indirizzi e-mail, codice fiscale, matricola, badge, conto bancario e numeri delle carte.",
  },
  files: { en: "Their files", it: "I suoi file" },
  filesHint: {
    en: "Receipts, payslips and other personal documents. Everyone's recent exports go too, and can be made again.",
    it: "Ricevute, cedolini e altri documenti personali. Anche le esportazioni recenti di tutti, che si possono rifare.",
  },
  words: { en: "What was written", it: "Ciò che è stato scritto" },
  wordsHint: {
    en: "Their notes, reasons, certificate numbers, merchants and destinations, the details in the audit log, and their full name wherever others wrote it.",
    it: "Note, motivi, numeri di certificato, esercenti e destinazioni, i dettagli nel registro delle modifiche e il suo nome completo ovunque altri lo abbiano scritto.",
  },
  account: { en: "Their sign-in", it: "Il suo account" },
  accountHint: {
    en: "Unless they use it with another organisation.",
    it: "A meno che lo usi con un'altra organizzazione.",
  },
  stays: { en: "What stays", it: "Cosa resta" },
  figures: { en: "Dates, hours and amounts", it: "Date, ore e importi" },
  figuresHint: {
    en: "They stay under “Former employee” and a number, with site, department and kinds of leave, so totals and closed months add up. A colleague may still recognise the dates.",
    it: "Restano sotto «Ex dipendente» e un numero, con sede, reparto e tipi di assenza, così i totali e i mesi chiusi tornano. Un collega potrebbe ancora riconoscere le date.",
  },
  copies: { en: "Copies elsewhere", it: "Le copie altrove" },
  copiesHint: {
    en: "Backups, files that were downloaded, e-mails that were sent, and the contents of company documents.",
    it: "Backup, file già scaricati, e-mail già inviate e il contenuto dei documenti aziendali.",
  },
  namesake: { en: "Their name in other people's records", it: "Il suo nome nelle registrazioni di altri" },
  namesakeHint: {
    en: "A colleague or a customer has the same name, and the two cannot be told apart there.",
    it: "Un collega o un cliente ha lo stesso nome, e lì non si possono distinguere.",
  },

  final: {
    en: "This cannot be undone. If they come back, you add them as a new person.",
    it: "Non si può annullare. Se la persona torna, va aggiunta come nuova.",
  },
  start: { en: "Erase this data", it: "Cancella questi dati" },
  question: { en: "Erase the data of {{name}}?", it: "Cancellare i dati di {{name}}?" },
  typeName: { en: "To confirm, type {{name}}", it: "Per confermare, scrivi {{name}}" },
  erase: { en: "Erase for good", it: "Cancella per sempre" },
  erased: { en: "The personal data has been erased", it: "I dati personali sono stati cancellati" },
  erasedHint: {
    en: "Their hours and amounts stay under “{{name}}”.",
    it: "Le ore e gli importi restano sotto «{{name}}».",
  },
});
