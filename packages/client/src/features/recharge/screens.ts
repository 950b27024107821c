import { can } from "@hr/rules/accounts/access";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const rechargeScreens = {
  recharge: defineScreen({
    path: "recharge",
    title: { en: "Recharge", it: "Riaddebiti" },
    permission: "recharge.review",
    component: lazy(() => import("./recharge-screen.tsx")),
    menu: { group: "team", icon: HandCoins, area: "recharge" },
  }),
  draftStatement: defineScreen({
    path: "recharge/:customerId/:start/:end",
    title: { en: "To bill", it: "Da fatturare" },
    permission: "recharge.review",
    component: lazy(() => import("./draft-screen.tsx")),
  }),
  billedStatement: defineScreen({
    path: "recharge/:id",
    title: { en: "Statement", it: "Prospetto" },
    permission: "recharge.bill",
    component: lazy(() => import("./billed-screen.tsx")),
  }),
  followedProjects: defineScreen({
    path: "projects",
    title: { en: "Project spend", it: "Andamento progetti" },
    permission: "directory.view",
    component: lazy(() => import("./project-spend/followed-projects-screen.tsx")),
    menu: {
      group: "team",
      icon: FolderKanban,
      area: "timesheets",
      isOffered: (member, flags) => flags.leadsProjects || can(member, "billingRates.manage"),
    },
  }),
  projectSpend: defineScreen({
    path: "projects/:id",
    title: { en: "Project", it: "Progetto" },
    permission: "directory.view",
    component: lazy(() => import("./project-spend/project-spend-screen.tsx")),
  }),
};
