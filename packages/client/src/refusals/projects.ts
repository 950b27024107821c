import type { Translated } from "@hr/rules/language";
import type { ProjectsRefusal } from "@hr/rules/projects/refusals";

export const projectsRefusals: Record<ProjectsRefusal, Translated> = {
  PROJECT_CODE_TAKEN: { en: "Another project has this code.", it: "Un altro progetto ha già questo codice." },
  PROJECT_PERSON_UNKNOWN: {
    en: "No employee is known as “{{name}}”. Write their e-mail address, payroll number or full name.",
    it: "Nessun dipendente corrisponde a «{{name}}». Scrivi il suo indirizzo e-mail, la matricola o il nome completo.",
  },
  PROJECT_PERSON_AMBIGUOUS: {
    en: "Several employees are known as “{{name}}”. Write the e-mail address of the one that you mean.",
    it: "Più dipendenti corrispondono a «{{name}}». Scrivi l'indirizzo e-mail della persona che intendi.",
  },
  PROJECT_PERSON_NOT_EMPLOYED: {
    en: "{{name}} is not an active employee. Choose someone else.",
    it: "{{name}} non è tra i dipendenti attivi. Scegli un'altra persona.",
  },
  PROJECT_LEAD_BY_KEY: {
    en: "An API key cannot change a project's lead. Ask HR to do it.",
    it: "Una chiave API non può cambiare il capo progetto. Chiedi alle Risorse umane di farlo.",
  },
  TASK_REPEATED: { en: "The project already has this task.", it: "Il progetto ha già questa attività." },
  BUDGET_NOT_POSITIVE: { en: "A budget must be more than zero.", it: "Il budget deve essere maggiore di zero." },
  BUDGET_IN_HOURS_AND_MONEY: {
    en: "A budget is in hours or in money. Leave one of the two empty.",
    it: "Il budget è in ore oppure in denaro. Lascia vuoto uno dei due.",
  },
};
