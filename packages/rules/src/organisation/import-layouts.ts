import { CUSTOMER_HEADINGS } from "../imports/headings.ts";
import { ARCHIVED_COLUMN, isInactive, STATUS_COLUMN } from "../imports/inactive-rows.ts";
import { defineLayout } from "../imports/layout.ts";
import type { TableRow } from "../imports/table-row.ts";

export const ACTIVE_COLUMN = {
  key: "active",
  heading: { en: "Active", it: "In uso" },
  aliases: ["Attivo", "Attiva"],
  hint: { en: "Yes or No", it: "Sì o No" },
} as const;

export const CUSTOMERS_LAYOUT = defineLayout({
  name: { en: "customers", it: "clienti" },
  columns: [
    {
      key: "name",
      heading: { en: "Customer", it: "Cliente" },
      aliases: [...CUSTOMER_HEADINGS, "Company", "Company name", "Denominazione", "Azienda", "Name", "Nome"],
      required: true,
    },
    ACTIVE_COLUMN,
    STATUS_COLUMN,
    ARCHIVED_COLUMN,
  ],
});

/** Whether the row's record is in use, if the row says. */
export function readActive(row: TableRow<"active" | "status" | "archived">): boolean | undefined {
  if (row.has("active")) return row.yesNo("active");
  return isInactive(row) ? false : undefined;
}
