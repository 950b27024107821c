import { defineLayout } from "../imports/layout.ts";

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
      aliases: ["Customer name", "Client", "Company", "Ragione sociale", "Denominazione", "Azienda", "Name", "Nome"],
      required: true,
    },
    ACTIVE,
  ],
});

export const PROJECTS_LAYOUT = defineLayout({
  name: { en: "projects", it: "progetti" },
  columns: [
    {
      key: "code",
      heading: { en: "Project code", it: "Codice progetto" },
      aliases: ["Project number", "Codice commessa", "Code", "Codice"],
      required: true,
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
      aliases: ["Customer name", "Client", "Ragione sociale"],
      hint: { en: "A new name adds that customer", it: "Un nome nuovo aggiunge il cliente" },
    },
    ACTIVE,
  ],
});
