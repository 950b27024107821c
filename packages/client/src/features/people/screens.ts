import { HR_ROLES } from "@hr/rules/accounts/roles";
import Users from "lucide-react-native/icons/users";
import { defineScreen } from "../../navigation/define-screen.ts";

export const peopleScreens = {
  people: defineScreen({
    path: "people",
    title: { en: "People", it: "Persone" },
    roles: HR_ROLES,
    menu: { group: "company", icon: Users },
  }),
  invitePerson: defineScreen({
    path: "people/invite",
    title: { en: "Invite someone", it: "Invita una persona" },
    roles: HR_ROLES,
  }),
  importPeople: defineScreen({
    path: "people/import",
    title: { en: "Import people", it: "Importa persone" },
    roles: HR_ROLES,
  }),
  person: defineScreen({
    path: "person/:id",
    title: { en: "Person", it: "Scheda persona" },
    roles: HR_ROLES,
  }),
  personDetails: defineScreen({
    path: "person/:id/details",
    title: { en: "Edit details", it: "Modifica i dati" },
    roles: HR_ROLES,
  }),
  personTerms: defineScreen({
    path: "person/:id/terms/:from?",
    title: { en: "Site and hours", it: "Sede e orario" },
    roles: HR_ROLES,
  }),
};
