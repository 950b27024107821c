import { usesProjects } from "@hr/rules/organisation/areas";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const projectsScreens = {
  projects: defineScreen({
    path: "settings/projects",
    title: { en: "Projects", it: "Progetti" },
    permission: "organisation.manage",
    component: lazy(() => import("./projects-screen.tsx")),
    menu: { group: "companySettings", icon: FolderKanban, isOffered: (_, flags) => usesProjects(flags) },
  }),
  project: defineScreen({
    path: "settings/project/:id?",
    title: { en: "Project", it: "Progetto" },
    permission: "organisation.manage",
    component: lazy(() => import("./project-screen.tsx")),
  }),
  importProjects: defineScreen({
    path: "settings/projects/import",
    title: { en: "Import projects", it: "Importa progetti" },
    permission: "organisation.manage",
    component: lazy(() => import("./import-projects-screen.tsx")),
  }),
};
