import type { Language, Translated } from "@hr/rules/language";

/** The headings that several files have. */
export const COMMON_WORDS = {
  expenses: { en: "Expenses", it: "Spese" },
  summary: { en: "Summary", it: "Riepilogo" },
  employee: { en: "Employee", it: "Dipendente" },
  period: { en: "Period", it: "Periodo" },
  number: { en: "No.", it: "N." },
  date: { en: "Date", it: "Data" },
  category: { en: "Category", it: "Categoria" },
  description: { en: "Description", it: "Descrizione" },
  amount: { en: "Amount", it: "Importo" },
  currency: { en: "Currency", it: "Valuta" },
  project: { en: "Project", it: "Progetto" },
  projectCode: { en: "Project code", it: "Codice progetto" },
  note: { en: "Note", it: "Nota" },
};

/** Declares a file's words, and gives the function that reads them in a language. */
export function defineWords<Word extends string>(
  words: Record<Word, Translated>,
): (language: Language) => (word: Word) => string {
  return (language) => (word) => words[word][language];
}
