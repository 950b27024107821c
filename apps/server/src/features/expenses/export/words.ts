import type { Language, Translated } from "@hr/rules/language";
import type { Expense } from "../select-expenses.ts";

const WORDS = {
  report: { en: "Expense report", it: "Nota spese" },
  expenses: { en: "Expenses", it: "Spese" },
  summary: { en: "Summary", it: "Riepilogo" },
  company: { en: "Company", it: "Azienda" },
  employee: { en: "Employee", it: "Dipendente" },
  period: { en: "Period", it: "Periodo" },
  status: { en: "Status", it: "Stato" },
  exportedOn: { en: "Exported on", it: "Esportata il" },

  draft: { en: "Draft", it: "Bozza" },
  submitted: { en: "Submitted", it: "Inviata" },
  approved: { en: "Approved", it: "Approvata" },
  rejected: { en: "Rejected", it: "Rifiutata" },
  withdrawn: { en: "Withdrawn", it: "Ritirata" },
  reimbursed: { en: "Reimbursed", it: "Rimborsata" },

  number: { en: "No.", it: "N." },
  date: { en: "Date", it: "Data" },
  category: { en: "Category", it: "Categoria" },
  description: { en: "Description", it: "Descrizione" },
  amount: { en: "Amount", it: "Importo" },
  currency: { en: "Currency", it: "Valuta" },
  vat: { en: "VAT", it: "IVA" },
  rate: { en: "Rate", it: "Cambio" },
  ownRate: { en: "Own rate", it: "Cambio manuale" },
  tableRate: { en: "Table rate", it: "Cambio da tabella" },
  unpriced: { en: "Incomplete", it: "Incompleta" },
  payment: { en: "Payment", it: "Pagamento" },
  card: { en: "Card", it: "Carta" },
  cash: { en: "Cash", it: "Contanti" },
  transfer: { en: "Bank transfer", it: "Bonifico" },
  prepaid: { en: "Prepaid", it: "Prepagata" },
  rechargeable: { en: "Rechargeable", it: "Riaddebitabile" },
  project: { en: "Project", it: "Progetto" },
  projectCode: { en: "Project code", it: "Codice progetto" },
  customer: { en: "Customer", it: "Cliente" },
  trip: { en: "Trip", it: "Trasferta" },
  km: { en: "Km driven", it: "Km percorsi" },
  perKm: { en: "Per km", it: "Al km" },
  vehicle: { en: "Vehicle", it: "Veicolo" },
  roundTrip: { en: "Round trip", it: "Andata e ritorno" },
  receipts: { en: "Receipts", it: "Giustificativi" },
  note: { en: "Note", it: "Nota" },
  amendedBy: { en: "Amended by", it: "Rettificata da" },
  was: { en: "was", it: "era" },
  yes: { en: "Yes", it: "Sì" },
  no: { en: "No", it: "No" },

  total: { en: "Total", it: "Totale" },
  paidByCompany: { en: "Prepaid by the company", it: "Prepagato dall'azienda" },
  due: { en: "Amount due", it: "Importo da rimborsare" },
  advance: { en: "Cash advance, deducted at payment", it: "Anticipo, trattenuto al pagamento" },
  byCategory: { en: "By category", it: "Per categoria" },

  approvals: { en: "Approvals", it: "Approvazioni" },
  person: { en: "By", it: "Da" },
  onBehalfOf: { en: "On behalf of", it: "Per conto di" },
  comment: { en: "Comment", it: "Commento" },
} satisfies Record<string, Translated>;

type Words = (word: keyof typeof WORDS) => string;

export function wordsIn(language: Language): Words {
  return (word) => WORDS[word][language];
}

/** How the employee paid. Nobody pays for mileage or an allowance, and a trip's prepaid item does not say how. */
export function paymentOf({ category, setByTrip, paymentMethod }: Expense, t: Words): string | null {
  return category?.kind === "purchase" && !setByTrip ? t(paymentMethod) : null;
}
