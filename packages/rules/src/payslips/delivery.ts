import { z } from "zod";
import { idField, monthField, nameField, yearField } from "../input/fields.ts";

export const MAX_DELIVERY_PAGES = 2000;

export const DELIVERY_KINDS = ["payslip", "taxStatement", "other"] as const;
export type DeliveryKind = (typeof DELIVERY_KINDS)[number];

export const DELIVERY_STATUSES = ["splitting", "failed", "draft", "published"] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const deliveryInput = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("payslip"), month: monthField }),
  z.object({ kind: z.literal("taxStatement"), year: yearField }),
  z.object({ kind: z.literal("other"), title: nameField, recipientId: idField.nullish() }),
]);
export type DeliveryInput = z.output<typeof deliveryInput>;

export const DELIVERY_VIEWS = ["recipients", "missing", "doubtful"] as const;
export type DeliveryView = (typeof DELIVERY_VIEWS)[number];

/** What a line of a delivery can say, by the view that lists it. */
export const LINE_STATES = {
  recipients: ["ready", "sameTitle", "sameFile", "toPrint", "unopened", "opened"],
  missing: ["noCode", "noPage"],
  doubtful: ["nobody", "stranger", "several", "someoneElse", "given"],
} as const;
export type LineState = (typeof LINE_STATES)[DeliveryView][number];

/** As in `1–3, 7`. */
export function formatPages(pages: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run?.last === page - 1) run.last = page;
    else runs.push({ first: page, last: page });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(", ");
}
