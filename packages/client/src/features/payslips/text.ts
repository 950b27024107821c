import { defineText } from "../../text/define-text.ts";

export const usePayslipsText = defineText("payslips", {
  upload: { en: "Upload PDF", it: "Carica PDF" },
  dropHere: { en: "Drop the PDF to upload it.", it: "Rilascia il PDF per caricarlo." },
  oneAtATime: { en: "Upload one PDF at a time.", it: "Carica un PDF alla volta." },
  empty: { en: "No payslips yet", it: "Ancora nessun cedolino" },
  emptyHint: {
    en: "Upload the month's single PDF, of up to 2,000 pages and 10 MB. It is split by the codice fiscale on each page, and you check the result before anyone sees it.",
    it: "Carica il PDF unico del mese, fino a 2.000 pagine e 10 MB. Viene diviso in base al codice fiscale di ogni pagina, e controlli il risultato prima che qualcuno lo veda.",
  },
  notAllowed: {
    en: "HR has not allowed you to deliver payslips",
    it: "Non hai l'autorizzazione a consegnare i cedolini",
  },
  notAllowedHint: { en: "HR can switch it on under Payslips.", it: "Le Risorse umane possono darla in Cedolini." },
  consultantDelivers: { en: "The payroll consultant may deliver", it: "Il consulente del lavoro può consegnare" },
  consultantHint: {
    en: "They upload, publish and withdraw, and see only their own uploads.",
    it: "Può caricare, pubblicare e ritirare, e vede solo ciò che ha caricato.",
  },

  document: { en: "Document", it: "Documento" },
  uploaded: { en: "Uploaded", it: "Caricato il" },
  uploadedBy: { en: "By", it: "Da" },
  opened: { en: "Opened", it: "Aperti" },
  openedOf: { en: "{{opened, number}} of {{people, number}}", it: "{{opened, number}} su {{people, number}}" },
  status: { en: "Status", it: "Stato" },
  splitting: { en: "Splitting", it: "In elaborazione" },
  failed: { en: "Failed", it: "Non riuscito" },
  draft: { en: "Draft", it: "Bozza" },
  published: { en: "Published", it: "Pubblicato" },

  kind: { en: "What it holds", it: "Che cosa contiene" },
  payslip: { en: "Payslips", it: "Cedolini" },
  taxStatement: { en: "Tax statements", it: "Certificazioni Uniche" },
  other: { en: "Other", it: "Altro" },
  month: { en: "Month", it: "Mese" },
  year: { en: "Year of the income", it: "Anno dei redditi" },
  title: { en: "Title", it: "Titolo" },
  recipient: { en: "For", it: "Per" },
  byCode: { en: "Each person, by codice fiscale", it: "Ogni persona, in base al codice fiscale" },
  recipientHint: {
    en: "Choose a person to give them the whole file, such as their contract.",
    it: "Scegli una persona per darle l'intero file, per esempio il suo contratto.",
  },
  preview: { en: "Show preview", it: "Mostra anteprima" },
});
