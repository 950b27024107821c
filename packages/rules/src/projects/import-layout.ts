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
    {
      key: "lead",
      heading: { en: "Project lead", it: "Capo progetto" },
      aliases: ["Lead", "Project manager", "Responsabile di progetto", "Responsabile commessa"],
      hint: { en: "E-mail address, payroll number or full name", it: "Indirizzo e-mail, matricola o nome completo" },
    },
    {
      key: "members",
      heading: { en: "Members", it: "Membri" },
      aliases: ["Project members", "Team members", "Partecipanti"],
      hint: {
        en: "All who may book hours, with semicolons between them",
        it: "Tutte le persone che possono imputare ore, separate da punto e virgola",
      },
    },
    {
      key: "tasks",
      heading: { en: "Tasks", it: "Attività" },
      aliases: ["Activities"],
      hint: { en: "As in: Design; Build; Test", it: "Ad esempio: Analisi; Sviluppo; Collaudo" },
    },
    {
      key: "budgetHours",
      heading: { en: "Budget hours", it: "Budget ore" },
      aliases: ["Budget in hours", "Hours budget", "Budget in ore", "Ore a budget"],
      kind: "number",
    },
    {
      key: "budgetAmount",
      heading: { en: "Budget amount", it: "Budget importo" },
      aliases: ["Money budget", "Importo budget", "Importo a budget"],
      kind: "number",
      hint: {
        en: "In the accounting currency, if the budget is not in hours",
        it: "Nella valuta contabile, se il budget non è in ore",
      },
    },
    ACTIVE_COLUMN,
    STATUS_COLUMN,
    ARCHIVED_COLUMN,
  ],
});
