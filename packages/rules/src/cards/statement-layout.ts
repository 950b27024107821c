import { foldWord } from "../imports/cells.ts";
import { defineLayout } from "../imports/layout.ts";

export const STATEMENT_LAYOUT = defineLayout({
  name: { en: "Card statement", it: "Estratto conto carta" },
  columns: [
    {
      key: "date",
      heading: { en: "Date", it: "Data" },
      aliases: [
        "Date started (UTC)",
        "Date started",
        "Started date",
        "Operation date (UTC)",
        "Transaction date",
        "Authorisation date",
        "Data operazione",
        "Date",
        "Data",
        "Settlement date (UTC)",
        "Settlement date (local)",
        "Data contabile",
      ],
      required: true,
      kind: "date",
    },
    {
      key: "merchant",
      heading: { en: "Merchant", it: "Esercente" },
      aliases: ["Merchant name", "Counterparty name", "Payee"],
      required: true,
      alternatives: ["description"],
    },
    {
      key: "amount",
      heading: { en: "Amount", it: "Importo" },
      aliases: [
        "Total amount",
        "Amount",
        "Importo",
        "Total amount (incl. VAT)",
        "Billing amount",
        "Importo in Euro",
        "Debit",
        "Addebiti",
        "Uscite",
      ],
      required: true,
      alternatives: ["credit"],
      kind: "number",
    },
    {
      key: "currency",
      heading: { en: "Currency", it: "Divisa" },
      aliases: ["Payment currency", "Billing currency", "Valuta"],
      hint: { en: "Without it, the accounting currency", it: "Se manca, la valuta contabile" },
    },
    {
      key: "card",
      heading: { en: "Card number", it: "Numero carta" },
      aliases: ["Card last four digits", "Card", "Carta", "Account number"],
      hint: { en: "Only its last four digits are kept", it: "Si conservano solo le ultime quattro cifre" },
    },
    {
      key: "originalAmount",
      heading: { en: "Original amount", it: "Importo originale" },
      aliases: ["Orig amount", "Exchange to amount", "Foreign amount", "Importo in altre valute"],
      kind: "number",
    },
    {
      key: "originalCurrency",
      heading: { en: "Original currency", it: "Divisa originale" },
      aliases: ["Orig currency", "Exchange to", "Foreign currency", "Valuta originale"],
    },
    {
      key: "reference",
      heading: { en: "Transaction ID", it: "ID operazione" },
      aliases: ["TransferWise ID", "ID", "Reference"],
    },
    {
      key: "description",
      heading: { en: "Description", it: "Descrizione" },
      aliases: ["Descrizione operazione", "Causale"],
      unlisted: true,
    },
    { key: "credit", heading: { en: "Credit", it: "Accrediti" }, aliases: ["Entrate"], kind: "number", unlisted: true },
    { key: "fee", heading: { en: "Fee", it: "Commissione" }, kind: "number", unlisted: true },
    {
      key: "holder",
      heading: { en: "Card holder", it: "Titolare" },
      aliases: ["Card holder full name", "Card member", "Payer"],
      unlisted: true,
    },
    { key: "state", heading: { en: "Status", it: "Stato" }, aliases: ["State"], unlisted: true },
    { key: "type", heading: { en: "Type", it: "Tipo" }, aliases: ["Transaction details type"], unlisted: true },
    {
      key: "completedOn",
      heading: { en: "Date completed", it: "Data di completamento" },
      aliases: ["Date completed (UTC)"],
      unlisted: true,
    },
  ],
});

export type StatementColumn = (typeof STATEMENT_LAYOUT.columns)[number]["key"];

export type StatementFileFormat = "revolut" | "wise" | "ofx" | "other";

export function formatOfHeadings(headings: string[]): StatementFileFormat {
  const has = (heading: string): boolean => headings.some((each) => foldWord(each) === foldWord(heading));
  if (has("TransferWise ID")) return "wise";
  return has("Orig currency") && has("Payment currency") ? "revolut" : "other";
}

/** How a file writes a purchase. A refund has the other sign. */
export const PURCHASE_SIGNS = ["negative", "positive"] as const;
export type PurchaseSign = (typeof PURCHASE_SIGNS)[number];
