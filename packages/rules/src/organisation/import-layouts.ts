import { CUSTOMER_HEADINGS } from "../imports/headings.ts";
import { ARCHIVED_COLUMN, isInactive, STATUS_COLUMN } from "../imports/inactive-rows.ts";
import { defineLayout } from "../imports/layout.ts";
import type { TableRow } from "../imports/table-row.ts";

const ACTIVE = {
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
    ACTIVE,
    STATUS_COLUMN,
    ARCHIVED_COLUMN,
  ],
});

export const PROJECTS_LAYOUT = defineLayout({
  name: { en: "projects", it: "progetti" },
  columns: [
    {
      key: "code",
      heading: { en: "Project code", it: "Codice progetto" },
      aliases: ["Project number", "Codice commessa", "Code", "Codice"],
      hint: { en: "Without one, a new project gets a number", it: "Se manca, un nuovo progetto riceve un numero" },
    },
    {
      key: "name",
      heading: { en: "Project name", it: "Nome progetto" },
      aliases: ["Project", "Progetto", "Commessa", "Name", "Nome", "Description", "Descrizione"],
      required: true,
    },
    {
      key: "customerName",
      heading: { en: "Customer", it: "Cliente" },
      aliases: CUSTOMER_HEADINGS,
      hint: { en: "A new name adds that customer", it: "Un nome nuovo aggiunge il cliente" },
    },
    ACTIVE,
    STATUS_COLUMN,
    ARCHIVED_COLUMN,
  ],
});

/** Whether the row's record is in use, if the row says. */
export function readActive(row: TableRow<"active" | "status" | "archived">): boolean | undefined {
  if (row.has("active")) return row.yesNo("active");
  return isInactive(row) ? false : undefined;
}
