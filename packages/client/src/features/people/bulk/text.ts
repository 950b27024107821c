import { PERSON_LABELS } from "@hr/rules/people/labels";
import { defineText } from "../../../text/define-text.ts";

export const useBulkText = defineText("bulkChanges", {
  manager: PERSON_LABELS.managerName,
  department: PERSON_LABELS.department,
  site: PERSON_LABELS.siteName,
  profile: PERSON_LABELS.profileName,
  select: { en: "Select people", it: "Seleziona persone" },
  stopSelecting: { en: "Stop selecting", it: "Termina la selezione" },
  change: { en: "Change…", it: "Modifica…" },
  changePeople_one: { en: "Change 1 person", it: "Modifica 1 persona" },
  changePeople_other: { en: "Change {{count, number}} people", it: "Modifica {{count, number}} persone" },
  what: { en: "What to change", it: "Cosa modificare" },
  managerHint: {
    en: "Their waiting requests move to this manager.",
    it: "Le richieste in attesa passano a questo responsabile.",
  },
  validFrom: { en: "First day at this site", it: "Primo giorno in questa sede" },
  validFromHint: {
    en: "From then on they have its holidays and time zone. Their hours and contract stay.",
    it: "Da quel giorno valgono le sue festività e il suo fuso orario. Orario e contratto non cambiano.",
  },
  emptyTitle: { en: "Leave this empty?", it: "Lasciare vuoto questo dato?" },
  emptyMessage: {
    en: "“{{field}}” will be empty for everyone selected.",
    it: "Il campo “{{field}}” resterà vuoto per tutte le persone selezionate.",
  },
  emptyAction: { en: "Leave it empty", it: "Lascia vuoto" },
  changed_one: { en: "1 person changed", it: "1 persona modificata" },
  changed_other: { en: "{{count, number}} people changed", it: "{{count, number}} persone modificate" },
  recent: { en: "Undo a change", it: "Annulla una modifica" },
  recentHint: {
    en: "Your changes to selected people can be undone for {{days}} days. Anyone who was changed again since stays as they are.",
    it: "Puoi annullare per {{days}} giorni le tue modifiche alle persone selezionate. Chi è stato modificato di nuovo resta com'è.",
  },
  people_one: { en: "1 person", it: "1 persona" },
  people_other: { en: "{{count, number}} people", it: "{{count, number}} persone" },
  undo: { en: "Undo", it: "Ripristina" },
  undone: { en: "The change is undone", it: "Modifica annullata" },
  partlyUndone: {
    en: "Undone for {{restored, number}} of {{total, number}}. The others, or their former manager, have been changed since.",
    it: "Annullata per {{restored, number}} su {{total, number}}. Gli altri, o il loro precedente responsabile, sono stati modificati nel frattempo.",
  },
});
