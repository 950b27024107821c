import { CUSTOMER_HEADINGS } from "../imports/headings.ts";
import { ARCHIVED_COLUMN, STATUS_COLUMN } from "../imports/inactive-rows.ts";
import { defineLayout } from "../imports/layout.ts";
import { ACTIVE_COLUMN } from "../organisation/import-layouts.ts";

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
    ACTIVE_COLUMN,
    STATUS_COLUMN,
    ARCHIVED_COLUMN,
  ],
});
