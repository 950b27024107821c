import { defineText } from "../../../text/define-text.ts";

export const useAssignmentText = defineText("assignment", {
  unchanged: { en: "No change", it: "Nessuna modifica" },
  people: { en: "People", it: "Persone" },
  chosen_one: { en: "1 person", it: "1 persona" },
  chosen_other: { en: "{{count, number}} people", it: "{{count, number}} persone" },
  group: { en: "Group {{number}}", it: "Squadra {{number}}" },
  addGroup: { en: "Add a group", it: "Aggiungi una squadra" },
  removeGroup: { en: "Remove group {{number}}", it: "Rimuovi la squadra {{number}}" },
  searchHint: {
    en: "Search by name, site, department, manager, schedule or contract.",
    it: "Cerca per nome, sede, reparto, responsabile, orario o contratto.",
  },
  all: { en: "Everyone listed ({{total, number}})", it: "Tutti quelli elencati ({{total, number}})" },
  done_one: { en: "Changed for 1 person", it: "Modificato per 1 persona" },
  done_other: { en: "Changed for {{count, number}} people", it: "Modificato per {{count, number}} persone" },
});
