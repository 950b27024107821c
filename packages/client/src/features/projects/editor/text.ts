import { defineText } from "../../../text/define-text.ts";

export const useProjectEditorText = defineText("projectEditor", {
  lead: { en: "Project lead", it: "Capo progetto" },
  members: { en: "Members", it: "Membri" },
  everyone: { en: "Everyone", it: "Tutti" },
  membersHint: {
    en: "If you choose members, only they and the lead can book hours to the project.",
    it: "Se scegli dei membri, solo loro e il capo progetto possono imputare ore al progetto.",
  },
  chosen: { en: "Members: {{number}}", it: "Membri: {{number}}" },
  chooseNone: { en: "Clear all", it: "Deseleziona tutti" },
  tasks: { en: "Tasks", it: "Attività" },
  tasksHint: {
    en: "People may add a task to their hours. If you remove one that has been used, it is archived.",
    it: "Chi imputa le ore può indicare un'attività. Se ne rimuovi una già usata, viene archiviata.",
  },
  task: { en: "Task {{number}}", it: "Attività {{number}}" },
  addTask: { en: "Add task", it: "Aggiungi attività" },
  removeTask: { en: "Remove task {{number}}", it: "Rimuovi l'attività {{number}}" },
  restoreTask: { en: "Use {{name}} again", it: "Usa di nuovo {{name}}" },
  archivedTasks: { en: "Archived tasks", it: "Attività archiviate" },
  budget: { en: "Budget", it: "Budget" },
  none: { en: "None", it: "Nessuno" },
  hours: { en: "Hours", it: "Ore" },
  money: { en: "Money", it: "Importo" },
  budgetHours: { en: "Budget in hours", it: "Budget in ore" },
});
