import type { PayItemKind } from "../schedules/pay-items.ts";
import type { Room } from "./fixed-width.ts";
import type { PayrollFormat } from "./inputs.ts";
import { hasColumnFor } from "./layout-rows.ts";
import type { Layout, LayoutField } from "./layout.ts";
import { isCountedInDays } from "./pay-codes.ts";

export type BuiltInFormat = Exclude<PayrollFormat, "ownLayout">;

export type PayrollFile =
  | { format: BuiltInFormat; layout: null }
  | { format: "ownLayout"; layout: Layout & { id: string } };

/** What a file asks of a month's numbers and codes. */
export interface FileNeeds {
  /** Each field that it must fill, with its room. */
  rooms: (Room & { field: LayoutField })[];
  holds: (item: PayItemKind) => boolean;
}

const ANY_LENGTH: Room = { width: Infinity, padding: "spacesAfter" };

export const CENTRO_PAGHE_ROOMS = {
  companyCode: { field: "companyCode", width: 7, padding: "spacesAfter" },
  payrollNumber: { field: "payrollNumber", width: 4, padding: "zerosBefore" },
  codiceFiscale: { field: "codiceFiscale", width: 16, padding: "spacesAfter" },
  payCode: { field: "payCode", width: 4, padding: "spacesAfter" },
  certificate: { field: "certificate", width: 20, padding: "spacesAfter" },
} as const;

export const ZUCCHETTI_FILE: PayrollFile = { format: "zucchetti", layout: null };

export function needsOf({ format, layout }: PayrollFile): FileNeeds {
  if (layout) {
    const rooms = layout.columns.map((column) =>
      layout.kind === "fixedWidth" ? column : { ...column, ...ANY_LENGTH },
    );
    // Rows are added up by pay code, so time without one would be lost even where no column shows the code.
    return { rooms: [...rooms, { field: "payCode", ...ANY_LENGTH }], holds: (item) => hasColumnFor(layout, item) };
  }
  if (format === "centroPaghe") {
    return { rooms: Object.values(CENTRO_PAGHE_ROOMS), holds: (item) => !isCountedInDays(item) };
  }
  const fields: LayoutField[] = format === "zucchetti" ? ["companyCode", "payrollNumber", "payCode"] : [];
  return { rooms: fields.map((field) => ({ field, ...ANY_LENGTH })), holds: () => true };
}

/** A file that people read needs no numbers or codes. */
export function needsCodes(file: PayrollFile): boolean {
  return needsOf(file).rooms.length > 0;
}
