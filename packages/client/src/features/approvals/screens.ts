import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import Inbox from "lucide-react-native/icons/inbox";
import { defineScreen } from "../../navigation/define-screen.ts";
import { InboxBadge } from "./inbox/inbox-counts.tsx";

export const approvalsScreens = {
  inbox: defineScreen({
    path: "inbox",
    title: { en: "Inbox", it: "Richieste" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "team", icon: Inbox, Badge: InboxBadge },
    load: () => import("./inbox/inbox-screen.tsx"),
  }),
  request: defineScreen({
    path: "requests/:subject/:id",
    title: { en: "Request", it: "Richiesta" },
    roles: EMPLOYEE_ROLES,
    load: () => import("./request/request-screen.tsx"),
  }),
};
