import { can } from "@hr/rules/accounts/access";
import Inbox from "lucide-react-native/icons/inbox";
import Workflow from "lucide-react-native/icons/workflow";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import { InboxBadge } from "./inbox/inbox-counts.tsx";

export const approvalsScreens = {
  inbox: defineScreen({
    path: "inbox",
    title: { en: "Inbox", it: "Richieste" },
    permission: "approvals.takePart",
    component: lazy(() => import("./inbox/inbox-screen.tsx")),
    menu: { group: "team", icon: Inbox, isOffered: (member) => can(member, "team.lead"), Badge: InboxBadge },
  }),
  request: defineScreen({
    path: "requests/:subject/:id",
    title: { en: "Request", it: "Richiesta" },
    permission: "approvals.takePart",
    component: lazy(() => import("./request/request-screen.tsx")),
  }),
  approvalSettings: defineScreen({
    path: "inbox/settings",
    title: { en: "Delegates and steps", it: "Deleghe e passaggi" },
    permission: "approvals.takePart",
    component: lazy(() => import("./settings/approval-settings-screen.tsx")),
    // HR's sidebar is full, so they reach it from the inbox.
    menu: {
      group: "account",
      icon: Workflow,
      isOffered: (member, flags) =>
        (can(member, "team.lead") || flags.leadsProjects) && !can(member, "organisation.manage"),
    },
  }),
  teamWorkflow: defineScreen({
    path: "inbox/settings/:subject",
    title: { en: "Steps for your team", it: "Passaggi del tuo team" },
    permission: "team.lead",
    component: lazy(() => import("./workflows/team-workflow-screen.tsx")),
  }),
  workflows: defineScreen({
    path: "settings/workflows",
    title: { en: "Approval workflows", it: "Flussi di approvazione" },
    permission: "organisation.manage",
    component: lazy(() => import("./workflows/workflows-screen.tsx")),
    menu: { group: "companySettings", icon: Workflow },
  }),
  workflow: defineScreen({
    path: "settings/workflows/:subject",
    title: { en: "Approval workflow", it: "Flusso di approvazione" },
    permission: "organisation.manage",
    component: lazy(() => import("./workflows/workflow-screen.tsx")),
  }),
};
