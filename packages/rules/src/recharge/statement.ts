import { z } from "zod";
import { dateField, idField, requiredText } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import type { HoursPrice, PricedTime } from "./hours-price.ts";

export const STATEMENT_FORMATS = ["pdf", "xlsx"] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];

export const statementScope = z.object({ customerId: idField, start: dateField, end: dateField });
export type StatementScope = z.output<typeof statementScope>;

export const reviewInput = z.object({
  expenseIds: z.array(idField).min(1).max(5000),
  revisions: z.array(idField).max(5000).nullish(),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const referenceInput = z.object({ invoiceReference: requiredText(60) });

export const invoiceInput = referenceInput.extend({
  total: z.int(),
  minutes: z.int().nullish(),
  hoursAmount: z.int().nullish(),
});
export type InvoiceInput = z.output<typeof invoiceInput>;

/** A statement's `total` is its expenses. This adds its hours. */
export function grandTotalOf({
  total,
  hoursAmount,
}: { total: MinorUnits } & Pick<HoursPrice, "hoursAmount">): MinorUnits {
  return total + (hoursAmount ?? 0);
}

/** The invoice was written from the amounts and the hours that HR saw, so nothing else may be billed under it. */
export function checkInvoice(
  invoice: InvoiceInput,
  lines: readonly { amount: MinorUnits }[],
  hours: readonly PricedTime[],
): void {
  if (lines.length === 0 && hours.length === 0) throw new Refusal("NOTHING_TO_BILL");
  const total = sumOf(lines, (line) => line.amount);
  const minutes = sumOf(hours, (day) => day.minutes);
  const hoursAmount = sumOf(hours, (day) => day.amount ?? 0);
  const isAsSeen =
    invoice.total === total &&
    (invoice.minutes ?? minutes) === minutes &&
    (invoice.hoursAmount ?? hoursAmount) === hoursAmount;
  if (!isAsSeen) throw new Refusal("STATEMENT_CHANGED");
}
