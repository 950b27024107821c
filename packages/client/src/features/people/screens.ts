import CircleUser from "lucide-react-native/icons/circle-user";
import Users from "lucide-react-native/icons/users";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const peopleScreens = {
  myProfile: defineScreen({
    path: "profile",
    title: { en: "My profile", it: "Il mio profilo" },
    permission: null,
    component: lazy(() => import("./profile/my-profile-screen.tsx")),
    menu: { group: "account", icon: CircleUser },
  }),
  people: defineScreen({
    path: "people",
    title: { en: "People", it: "Persone" },
    permission: "people.manage",
    component: lazy(() => import("./people-screen.tsx")),
    menu: { group: "company", icon: Users },
  }),
  invitePerson: defineScreen({
    path: "people/invite",
    title: { en: "Invite someone", it: "Invita una persona" },
    permission: "people.manage",
    component: lazy(() => import("./invite-screen.tsx")),
  }),
  importPeople: defineScreen({
    path: "people/import",
    title: { en: "Import people", it: "Importa persone" },
    permission: "people.import",
    component: lazy(() => import("./import-people-screen.tsx")),
  }),
  person: defineScreen({
    path: "person/:id",
    title: { en: "Person", it: "Scheda persona" },
    permission: "people.manage",
    component: lazy(() => import("./person/person-screen.tsx")),
  }),
  personDetails: defineScreen({
    path: "person/:id/details",
    title: { en: "Edit details", it: "Modifica i dati" },
    permission: "people.manage",
    component: lazy(() => import("./person/details-screen.tsx")),
  }),
  personTerms: defineScreen({
    path: "person/:id/terms/:from?",
    title: { en: "Site and hours", it: "Sede e orario" },
    permission: "people.manage",
    component: lazy(() => import("./terms/terms-screen.tsx")),
  }),
};
