import Big from "big.js";
import type { CalendarDate } from "../calendar/dates.ts";
import { foldWord } from "../imports/cells.ts";
import { codeKey } from "../imports/finders.ts";
import type { TableRow } from "../imports/table-row.ts";
import { roundToMinorUnits } from "../money/convert.ts";
import { decimalsOf, toMajorUnits, type MinorUnits } from "../money/currency.ts";
import { checkAmount } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { lastFourOf, withoutCardNumbers } from "./card.ts";
import type { ChargeFacts } from "./charge.ts";
import type { PurchaseSign, StatementColumn } from "./statement-layout.ts";

/** A row as its file has it. Its figures are in whole units of their currency, with the file's own signs. */
export interface StatementRow {
  date: CalendarDate;
  merchant: string;
  amount: number;
  credit: number;
  fee: number;
  currency: string;
  originalAmount: number;
  originalCurrency: string;
  lastFour: string;
  holder: string;
  reference: string;
  /** False for one that is pending, was declined or was reverted. */
  isCompleted: boolean;
  hasCompletionDate: boolean;
  /** A whole account's statement also lists transfers and top-ups. */
  isOfCard: boolean;
}

const NOT_COMPLETED =
  /^(pending|processing|authori[sz]ed|declined|rejected|failed|reverted|cancel|inattesa|noncontabilizzat|dacontabilizzare|autorizzat|rifiutat|negat|annullat)/;
const CARD_OPERATION = /^(card|atm)/i;
const LONGEST_MERCHANT = 60;

export function readStatementRow(row: TableRow<StatementColumn>): StatementRow {
  const figure = (key: StatementColumn): number => (row.has(key) ? row.number(key) : 0);
  const code = (key: StatementColumn): string =>
    row
      .text(key)
      .toUpperCase()
      .replace(/^(€|EURO)$/, "EUR");
  const lastFour = lastFourOf(row.text("card"));
  const merchant = withoutCardNumbers(row.text("merchant") || row.text("description")).replace(/\s+/g, " ");

  return {
    date: row.date("date"),
    merchant: Array.from(merchant).slice(0, LONGEST_MERCHANT).join("").trim(),
    amount: figure("amount"),
    credit: figure("credit"),
    fee: figure("fee"),
    currency: code("currency"),
    originalAmount: figure("originalAmount"),
    originalCurrency: code("originalCurrency"),
    lastFour,
    holder: row.text("holder"),
    reference: codeKey(row.text("reference").replaceAll("'", "")),
    isCompleted: !NOT_COMPLETED.test(foldWord(row.text("state"))),
    hasCompletionDate: row.has("completedOn"),
    isOfCard: lastFour !== "" || CARD_OPERATION.test(row.text("type")) || CARD_OPERATION.test(row.text("reference")),
  };
}

interface Reading {
  purchaseSign: PurchaseSign;
  /** The amount's column leaves the fee out. */
  addsFee: boolean;
  accountingCurrency: string;
  isCurrency: (code: string) => boolean;
}

export type ChargeMoney = Pick<ChargeFacts, "amount" | "currency" | "originalAmount" | "originalCurrency">;

/** Here a purchase is positive, whatever its sign in the file. */
export function moneyOfRow(row: StatementRow, reading: Reading): ChargeMoney {
  function currencyIn(field: "currency" | "originalCurrency"): string {
    const code = row[field] || reading.accountingCurrency;
    if (!reading.isCurrency(code)) throw new Refusal("NOT_A_CURRENCY", { field });
    return code;
  }

  const currency = currencyIn("currency");
  const spent = minorUnitsIn(row, "amount", currency) * (reading.purchaseSign === "negative" ? -1 : 1);
  const fee = reading.addsFee ? Math.abs(minorUnitsIn(row, "fee", currency)) : 0;
  const amount = spent + fee - Math.abs(minorUnitsIn(row, "credit", currency));
  if (!row.originalAmount || !row.originalCurrency)
    return { amount, currency, originalAmount: null, originalCurrency: null };

  // Issuers disagree on the sign of this column.
  const originalCurrency = currencyIn("originalCurrency");
  const originalAmount = Math.abs(minorUnitsIn(row, "originalAmount", originalCurrency)) * Math.sign(amount);
  return { amount, currency, originalAmount, originalCurrency };
}

function minorUnitsIn(
  row: StatementRow,
  field: "amount" | "credit" | "fee" | "originalAmount",
  currency: string,
): MinorUnits {
  const amount = roundToMinorUnits(Big(row[field]), currency);
  checkAmount(Math.abs(amount), currency, field);
  // A workbook's formula can leave a tiny error in a whole number of cents.
  if (Math.abs(toMajorUnits(amount, currency) - row[field]) > 1e-6) {
    throw new Refusal("TOO_MANY_DECIMALS", { field, values: { limit: decimalsOf(currency) } });
  }
  return amount;
}
