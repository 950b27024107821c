import type { Language, Translated } from "@hr/rules/language";

const WORDS = {
  statement: { en: "Recharge statement", it: "Prospetto di riaddebito" },
  summary: { en: "Summary", it: "Riepilogo" },
  issuer: { en: "From", it: "Emesso da" },
  period: { en: "Period", it: "Periodo" },
  invoice: { en: "Invoice", it: "Fattura" },
  notBilled: { en: "Not yet billed", it: "Non ancora fatturato" },
  expenses: { en: "Expenses", it: "Spese" },
  number: { en: "No.", it: "N." },
  date: { en: "Date", it: "Data" },
  person: { en: "Person", it: "Persona" },
  description: { en: "Description", it: "Descrizione" },
  category: { en: "Category", it: "Categoria" },
  project: { en: "Project", it: "Progetto" },
  projectCode: { en: "Project code", it: "Codice progetto" },
  amount: { en: "Amount", it: "Importo" },
  note: { en: "Note", it: "Nota" },
  difference: { en: "Difference from an earlier statement", it: "Differenza rispetto a un prospetto precedente" },
  total: { en: "Total to recharge", it: "Totale da riaddebitare" },
  billableHours: { en: "Approved billable hours", it: "Ore fatturabili approvate" },
  hours: { en: "Hours", it: "Ore" },
  totalHours: { en: "Total hours", it: "Totale ore" },
} satisfies Record<string, Translated>;

export function statementWords(language: Language): (word: keyof typeof WORDS) => string {
  return (word) => WORDS[word][language];
}
