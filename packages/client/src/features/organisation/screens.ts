import { usesProjects } from "@hr/rules/organisation/areas";
import Building from "lucide-react-native/icons/building";
import Handshake from "lucide-react-native/icons/handshake";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const organisationScreens = {
  newOrganisation: defineScreen({
    path: "organisations/new",
    title: { en: "New organisation", it: "Nuova organizzazione" },
    permission: null,
    component: lazy(() => import("./new-organisation-screen.tsx")),
  }),
  organisation: defineScreen({
    path: "settings/organisation",
    title: { en: "Organisation", it: "Organizzazione" },
    permission: "organisation.manage",
    component: lazy(() => import("./organisation-screen.tsx")),
    menu: { group: "companySettings", icon: Building },
  }),
  areas: defineScreen({
    path: "settings/areas",
    title: { en: "Areas in use", it: "Aree in uso" },
    permission: "organisation.manage",
    component: lazy(() => import("./areas-screen.tsx")),
    menu: { group: "companySettings", icon: ToggleRight },
  }),
  signInSettings: defineScreen({
    path: "settings/sign-in",
    title: { en: "Sign-in security", it: "Sicurezza degli accessi" },
    permission: "organisation.manage",
    component: lazy(() => import("./sign-in/sign-in-settings-screen.tsx")),
    menu: { group: "companySettings", icon: ShieldCheck },
  }),
  sites: defineScreen({
    path: "settings/sites",
    title: { en: "Sites", it: "Sedi" },
    permission: "organisation.manage",
    component: lazy(() => import("./sites/sites-screen.tsx")),
    menu: { group: "companySettings", icon: MapPin },
  }),
  site: defineScreen({
    path: "settings/site/:id?",
    title: { en: "Site", it: "Sede" },
    permission: "organisation.manage",
    component: lazy(() => import("./sites/site-screen.tsx")),
  }),
  profiles: defineScreen({
    path: "settings/profiles",
    title: { en: "Profiles", it: "Profili" },
    permission: "organisation.manage",
    component: lazy(() => import("./profiles/profiles-screen.tsx")),
    menu: { group: "companySettings", icon: IdCard, area: "expenses" },
  }),
  profile: defineScreen({
    path: "settings/profile/:id?",
    title: { en: "Profile", it: "Profilo" },
    permission: "organisation.manage",
    component: lazy(() => import("./profiles/profile-screen.tsx")),
  }),
  customers: defineScreen({
    path: "settings/customers",
    title: { en: "Customers", it: "Clienti" },
    permission: "organisation.manage",
    component: lazy(() => import("./customers/customers-screen.tsx")),
    menu: { group: "companySettings", icon: Handshake, isOffered: (_, flags) => usesProjects(flags) },
  }),
  customer: defineScreen({
    path: "settings/customer/:id?",
    title: { en: "Customer", it: "Cliente" },
    permission: "organisation.manage",
    component: lazy(() => import("./customers/customer-screen.tsx")),
  }),
  importCustomers: defineScreen({
    path: "settings/customers/import",
    title: { en: "Import customers", it: "Importa clienti" },
    permission: "organisation.manage",
    component: lazy(() => import("./customers/import-customers-screen.tsx")),
  }),
  audit: defineScreen({
    path: "settings/audit",
    title: { en: "Audit log", it: "Registro delle modifiche" },
    permission: "audit.view",
    component: lazy(() => import("./audit/audit-screen.tsx")),
    menu: { group: "companySettings", icon: ScrollText },
  }),
};
