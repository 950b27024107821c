import { HR_ROLES, ROLES } from "@hr/rules/accounts/roles";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import { defineScreen } from "../../navigation/define-screen.ts";

export const organisationScreens = {
  newOrganisation: defineScreen({
    path: "organisations/new",
    title: { en: "New organisation", it: "Nuova organizzazione" },
    roles: ROLES,
    load: () => import("./new-organisation-screen.tsx"),
  }),
  projects: defineScreen({
    path: "settings/projects",
    title: { en: "Projects", it: "Progetti" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: FolderKanban },
    load: () => import("./projects/projects-screen.tsx"),
  }),
  importProjects: defineScreen({
    path: "settings/projects/import",
    title: { en: "Import projects", it: "Importa progetti" },
    roles: HR_ROLES,
    load: () => import("./projects/import-projects-screen.tsx"),
  }),
  project: defineScreen({
    path: "settings/project/:id?",
    title: { en: "Project", it: "Progetto" },
    roles: HR_ROLES,
    load: () => import("./projects/project-screen.tsx"),
  }),
};
