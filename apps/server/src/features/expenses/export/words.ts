import type { VatLine } from "@hr/rules/expenses/expense";
import { partsOf } from "@hr/rules/expenses/splits";
import { formatMoney } from "@hr/rules/money/currency";
import { COMMON_WORDS, defineWords } from "../../../exports/words.ts";
import type { Expense } from "../select-expenses.ts";

export const wordsIn = defineWords({
  ...COMMON_WORDS,
  report: { en: "Expense report", it: "Nota spese" },
  company: { en: "Company", it: "Azienda" },
  status: { en: "Status", it: "Stato" },
  exportedOn: { en: "Exported on", it: "Esportata il" },

  draft: { en: "Draft", it: "Bozza" },
  submitted: { en: "Submitted", it: "Inviata" },
  approved: { en: "Approved", it: "Approvata" },
  rejected: { en: "Rejected", it: "Rifiutata" },
  withdrawn: { en: "Withdrawn", it: "Ritirata" },
  reimbursed: { en: "Reimbursed", it: "Rimborsata" },

  vat: { en: "VAT", it: "IVA" },
  vatRates: { en: "VAT rates", it: "Aliquote IVA" },
  vatCountry: { en: "VAT country", it: "Paese IVA" },
  documentKind: { en: "Document type", it: "Tipo documento" },
  receipt: { en: "Receipt", it: "Scontrino o ricevuta" },
  invoice: { en: "Invoice", it: "Fattura" },
  splits: { en: "Split", it: "Ripartizione" },
  rate: { en: "Rate", it: "Cambio" },
  ownRate: { en: "Own rate", it: "Cambio manuale" },
  tableRate: { en: "Table rate", it: "Cambio da tabella" },
  asCharged: { en: "As charged to the card", it: "Come addebitato sulla carta" },
  unpriced: { en: "Incomplete", it: "Incompleta" },
  payment: { en: "Payment", it: "Pagamento" },
  card: { en: "Card", it: "Carta" },
  cash: { en: "Cash", it: "Contanti" },
  transfer: { en: "Bank transfer", it: "Bonifico" },
  prepaid: { en: "Prepaid", it: "Prepagata" },
  companyCard: { en: "Company card", it: "Carta aziendale" },
  rechargeable: { en: "Rechargeable", it: "Riaddebitabile" },
  customer: { en: "Customer", it: "Cliente" },
  trip: { en: "Trip", it: "Trasferta" },
  km: { en: "Km driven", it: "Km percorsi" },
  perKm: { en: "Per km", it: "Al km" },
  vehicle: { en: "Vehicle", it: "Veicolo" },
  roundTrip: { en: "Round trip", it: "Andata e ritorno" },
  receipts: { en: "Receipts", it: "Giustificativi" },
  amendedBy: { en: "Amended by", it: "Rettificata da" },
  voided: { en: "Voided", it: "Stornata" },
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
});

type Words = ReturnType<typeof wordsIn>;

/** How it was paid. Nobody pays for mileage or an allowance, and a trip's prepaid item does not say how. */
export function paymentOf({ category, setByTrip, paidBy, paymentMethod }: Expense, t: Words): string | null {
  if (paidBy === "companyCard") return t(paidBy);
  return category?.kind === "purchase" && !setByTrip ? t(paymentMethod) : null;
}

/** A line for each part of a split expense, in the accounting currency. */
export function describeSplit(line: Expense, currency: string, locale: string): string[] {
  if (line.splits.length === 0) return [];
  return partsOf(line).map(({ category, project, amountBase }) =>
    [category?.name, project?.name, formatMoney(amountBase, currency, locale)].filter(Boolean).join(" · "),
  );
}

export function describeVat({ rate, amount }: VatLine, currency: string, locale: string): string {
  const money = formatMoney(amount, currency, locale);
  return rate === null ? money : `${rate.toLocaleString(locale)}% ${money}`;
}
