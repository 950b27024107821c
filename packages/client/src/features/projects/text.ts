import { defineText } from "../../text/define-text.ts";

export const useProjectsText = defineText("projects", {
  title: { en: "Projects", it: "Progetti" },
  add: { en: "Add project", it: "Aggiungi progetto" },
  empty: { en: "No projects yet", it: "Ancora nessun progetto" },
  emptyHint: { en: "Hours and expenses are booked to projects.", it: "Ore e spese si imputano ai progetti." },
  importIntro: {
    en: "A project is known by its code, or else by its name, so you can import the same list again to update it.",
    it: "Ogni progetto è riconosciuto dal codice o, se manca, dal nome: puoi reimportare lo stesso elenco per aggiornarlo.",
  },
  code: { en: "Code", it: "Codice" },
  name: { en: "Name", it: "Nome" },
  customer: { en: "Customer", it: "Cliente" },
});
