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
  }),
  organisation: defineScreen({
    path: "settings/organisation",
    title: { en: "Organisation", it: "Organizzazione" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: Building },
  }),
  sites: defineScreen({
    path: "settings/sites",
    title: { en: "Sites", it: "Sedi" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: MapPin },
  }),
  site: defineScreen({
    path: "settings/site/:id?",
    title: { en: "Site", it: "Sede" },
    roles: HR_ROLES,
  }),
  profiles: defineScreen({
    path: "settings/profiles",
    title: { en: "Profiles", it: "Profili" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: IdCard },
  }),
  profile: defineScreen({
    path: "settings/profile/:id?",
    title: { en: "Profile", it: "Profilo" },
    roles: HR_ROLES,
  }),
  customers: defineScreen({
    path: "settings/customers",
    title: { en: "Customers", it: "Clienti" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: Handshake },
  }),
  customer: defineScreen({
    path: "settings/customer/:id?",
    title: { en: "Customer", it: "Cliente" },
    roles: HR_ROLES,
  }),
  importCustomers: defineScreen({
    path: "settings/customers/import",
    title: { en: "Import customers", it: "Importa clienti" },
    roles: HR_ROLES,
  }),
  projects: defineScreen({
    path: "settings/projects",
    title: { en: "Projects", it: "Progetti" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: FolderKanban },
  }),
  project: defineScreen({
    path: "settings/project/:id?",
    title: { en: "Project", it: "Progetto" },
    roles: HR_ROLES,
  }),
  importProjects: defineScreen({
    path: "settings/projects/import",
    title: { en: "Import projects", it: "Importa progetti" },
    roles: HR_ROLES,
  }),
  audit: defineScreen({
    path: "settings/audit",
    title: { en: "Audit log", it: "Registro delle modifiche" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: ScrollText },
  }),
};
