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
};
