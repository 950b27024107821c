import { HR_ROLES, ROLES } from "@hr/rules/accounts/roles";
import Building from "lucide-react-native/icons/building";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import Handshake from "lucide-react-native/icons/handshake";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { defineScreen } from "../../navigation/define-screen.ts";

export const organisationScreens = {
  newOrganisation: defineScreen({
    path: "organisations/new",
    title: { en: "New organisation", it: "Nuova organizzazione" },
    roles: ROLES,
    load: () => import("./new-organisation-screen.tsx"),
  }),
  organisation: defineScreen({
    path: "settings/organisation",
    title: { en: "Organisation", it: "Organizzazione" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: Building },
    load: () => import("./organisation-screen.tsx"),
  }),
  sites: defineScreen({
    path: "settings/sites",
    title: { en: "Sites", it: "Sedi" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: MapPin },
    load: () => import("./sites/sites-screen.tsx"),
  }),
  site: defineScreen({
    path: "settings/site/:id?",
    title: { en: "Site", it: "Sede" },
    roles: HR_ROLES,
    load: () => import("./sites/site-screen.tsx"),
  }),
  profiles: defineScreen({
    path: "settings/profiles",
    title: { en: "Profiles", it: "Profili" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: IdCard },
    load: () => import("./profiles/profiles-screen.tsx"),
  }),
  profile: defineScreen({
    path: "settings/profile/:id?",
    title: { en: "Profile", it: "Profilo" },
    roles: HR_ROLES,
    load: () => import("./profiles/profile-screen.tsx"),
  }),
  customers: defineScreen({
    path: "settings/customers",
    title: { en: "Customers", it: "Clienti" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: Handshake },
    load: () => import("./customers/customers-screen.tsx"),
  }),
  customer: defineScreen({
    path: "settings/customer/:id?",
    title: { en: "Customer", it: "Cliente" },
    roles: HR_ROLES,
    load: () => import("./customers/customer-screen.tsx"),
  }),
  importCustomers: defineScreen({
    path: "settings/customers/import",
    title: { en: "Import customers", it: "Importa clienti" },
    roles: HR_ROLES,
    load: () => import("./customers/import-customers-screen.tsx"),
  }),
  projects: defineScreen({
    path: "settings/projects",
    title: { en: "Projects", it: "Progetti" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: FolderKanban },
    load: () => import("./projects/projects-screen.tsx"),
  }),
  project: defineScreen({
    path: "settings/project/:id?",
    title: { en: "Project", it: "Progetto" },
    roles: HR_ROLES,
    load: () => import("./projects/project-screen.tsx"),
  }),
  importProjects: defineScreen({
    path: "settings/projects/import",
    title: { en: "Import projects", it: "Importa progetti" },
    roles: HR_ROLES,
    load: () => import("./projects/import-projects-screen.tsx"),
  }),
  audit: defineScreen({
    path: "settings/audit",
    title: { en: "Audit log", it: "Registro delle modifiche" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: ScrollText },
    load: () => import("./audit/audit-screen.tsx"),
  }),
};
