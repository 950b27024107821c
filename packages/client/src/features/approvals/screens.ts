import { EMPLOYEE_ROLES, HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import Inbox from "lucide-react-native/icons/inbox";
import Workflow from "lucide-react-native/icons/workflow";
import { defineScreen } from "../../navigation/define-screen.ts";
import { InboxBadge } from "./inbox/inbox-counts.tsx";

export const approvalsScreens = {
  inbox: defineScreen({
    path: "inbox",
    title: { en: "Inbox", it: "Richieste" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "team", icon: Inbox, roles: MANAGING_ROLES, Badge: InboxBadge },
  }),
  request: defineScreen({
    path: "requests/:subject/:id",
    title: { en: "Request", it: "Richiesta" },
    roles: EMPLOYEE_ROLES,
  }),
  approvalSettings: defineScreen({
    path: "inbox/settings",
    title: { en: "Delegates and steps", it: "Deleghe e passaggi" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "account", icon: Workflow, roles: ["manager"] },
  }),
  teamWorkflow: defineScreen({
    path: "inbox/settings/:subject",
    title: { en: "Steps for your team", it: "Passaggi del tuo team" },
    roles: MANAGING_ROLES,
  }),
  workflows: defineScreen({
    path: "settings/workflows",
    title: { en: "Approval workflows", it: "Flussi di approvazione" },
    roles: HR_ROLES,
    menu: { group: "companySettings", icon: Workflow },
  }),
  workflow: defineScreen({
    path: "settings/workflows/:subject",
    title: { en: "Approval workflow", it: "Flusso di approvazione" },
    roles: HR_ROLES,
  }),
};
