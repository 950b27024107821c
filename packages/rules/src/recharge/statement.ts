import { z } from "zod";
import { dateField, idField, requiredText } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";

export const STATEMENT_FORMATS = ["pdf", "xlsx"] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];

export const statementScope = z.object({ customerId: idField, start: dateField, end: dateField });
export type StatementScope = z.output<typeof statementScope>;

export const reviewInput = z.object({ expenseIds: z.array(idField).min(1).max(5000) });

export const referenceInput = z.object({ invoiceReference: requiredText(60) });

export const invoiceInput = referenceInput.extend({ total: z.int(), minutes: z.int().nullish() });
export type InvoiceInput = z.output<typeof invoiceInput>;

/** The invoice was written from the total and the hours that HR saw, so nothing else may be billed under it. */
export function checkInvoice(
  invoice: InvoiceInput,
  lines: readonly { amount: MinorUnits }[],
  hours: readonly { minutes: number }[],
): void {
  if (lines.length === 0 && hours.length === 0) throw new Refusal("NOTHING_TO_BILL");
  const total = sumOf(lines, (line) => line.amount);
  const minutes = sumOf(hours, (day) => day.minutes);
  if (invoice.total !== total || (invoice.minutes ?? minutes) !== minutes) throw new Refusal("STATEMENT_CHANGED");
}
