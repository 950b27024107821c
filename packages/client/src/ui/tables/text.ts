import { defineText } from "../../text/define-text.ts";

export const useTableText = defineText("table", {
  sortBy: { en: "Sort by {{heading}}", it: "Ordina per {{heading}}" },
  ascending: { en: "Sorted by {{heading}}, ascending", it: "In ordine crescente di {{heading}}" },
  descending: { en: "Sorted by {{heading}}, descending", it: "In ordine decrescente di {{heading}}" },
  open: { en: "Open {{title}}", it: "Apri {{title}}" },
  total: { en: "Total ({{rows, number}})", it: "Totale ({{rows, number}})" },
  export: { en: "Export table", it: "Esporta tabella" },
  hours: { en: "{{heading}} (hours)", it: "{{heading}} (ore)" },
  days: { en: "{{heading}} (days)", it: "{{heading}} (giorni)" },
  select: { en: "Select {{title}}", it: "Seleziona {{title}}" },
  selectAll: { en: "Select all", it: "Seleziona tutto" },
  selected: { en: "{{rows, number}} selected", it: "Selezionati: {{rows, number}}" },
  clear: { en: "Clear", it: "Deseleziona" },
});
