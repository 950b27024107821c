import { COMMON_WORDS, defineWords } from "../../../exports/words.ts";

export const statementWords = defineWords({
  ...COMMON_WORDS,
  statement: { en: "Recharge statement", it: "Prospetto di riaddebito" },
  issuer: { en: "From", it: "Emesso da" },
  invoice: { en: "Invoice", it: "Fattura" },
  notBilled: { en: "Not yet billed", it: "Non ancora fatturato" },
  person: { en: "Person", it: "Persona" },
  difference: { en: "Difference from an earlier statement", it: "Differenza rispetto a un prospetto precedente" },
  total: { en: "Total to recharge", it: "Totale da riaddebitare" },
  billableHours: { en: "Approved billable hours", it: "Ore fatturabili approvate" },
  earlier: { en: "From a period billed earlier", it: "Di un periodo già fatturato" },
  hours: { en: "Hours", it: "Ore" },
  totalHours: { en: "Total hours", it: "Totale ore" },
  firstDay: { en: "First day", it: "Primo giorno" },
  lastDay: { en: "Last day", it: "Ultimo giorno" },
  rate: { en: "Rate", it: "Tariffa" },
  noRate: { en: "No rate", it: "Senza tariffa" },
  unpricedHours: { en: "Hours without a rate, not in the total", it: "Ore senza tariffa, escluse dal totale" },
  grandTotal: { en: "Total to bill", it: "Totale da fatturare" },
});
