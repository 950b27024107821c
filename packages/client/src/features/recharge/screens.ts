import { HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { defineScreen } from "../../navigation/define-screen.ts";

export const rechargeScreens = {
  recharge: defineScreen({
    path: "recharge",
    title: { en: "Recharge", it: "Riaddebiti" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: HandCoins },
  }),
  draftStatement: defineScreen({
    path: "recharge/:customerId/:start/:end",
    title: { en: "To bill", it: "Da fatturare" },
    roles: MANAGING_ROLES,
  }),
  billedStatement: defineScreen({
    path: "recharge/:id",
    title: { en: "Statement", it: "Prospetto" },
    roles: HR_ROLES,
  }),
};
