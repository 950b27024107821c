import type { Translated } from "@hr/rules/language";
import type { ProjectsRefusal } from "@hr/rules/projects/refusals";

export const projectsRefusals: Record<ProjectsRefusal, Translated> = {
  PROJECT_CODE_TAKEN: { en: "Another project has this code.", it: "Un altro progetto ha già questo codice." },
};
