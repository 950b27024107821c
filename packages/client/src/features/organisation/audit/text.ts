import { defineText } from "../../../text/define-text.ts";

export const useAuditText = defineText("audit", {
  title: { en: "Audit log", it: "Registro delle modifiche" },
  topic: { en: "Topic", it: "Argomento" },
  all: { en: "All", it: "Tutto" },
  settings: { en: "Settings", it: "Impostazioni" },
  people: { en: "People", it: "Persone" },
  decisions: { en: "Decisions", it: "Decisioni" },
  corrections: { en: "Corrections", it: "Rettifiche" },
  payments: { en: "Payments", it: "Pagamenti" },
  payroll: { en: "Payroll", it: "Paghe" },
  when: { en: "When", it: "Quando" },
  who: { en: "Who", it: "Chi" },
  apiKey: { en: "{{name}} (API key)", it: "{{name}} (chiave API)" },
  keyOf: { en: "Key made by {{name}}", it: "Chiave creata da {{name}}" },
  what: { en: "What", it: "Cosa" },
  changes: { en: "Changes", it: "Modifiche" },
  empty: { en: "Nothing recorded here", it: "Nessuna registrazione" },
  emptyHint: {
    en: "Changes to settings and people, decisions and corrections are recorded as they happen.",
    it: "Qui compaiono le modifiche a impostazioni e persone, le decisioni e le rettifiche.",
  },
});
