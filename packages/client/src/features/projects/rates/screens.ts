import Calculator from "lucide-react-native/icons/calculator";
import Tag from "lucide-react-native/icons/tag";
import { lazy } from "react";
import { defineScreen } from "../../../navigation/define-screen.ts";

export const ratesScreens = {
  billingRates: defineScreen({
    path: "settings/billing-rates",
    title: { en: "Billing rates", it: "Tariffe orarie" },
    permission: "billingRates.manage",
    component: lazy(() => import("./billing-rates-screen.tsx")),
    menu: { group: "companySettings", icon: Tag, area: "timesheets" },
  }),
  costRates: defineScreen({
    path: "settings/cost-rates",
    title: { en: "Cost rates", it: "Costi orari" },
    permission: "costRates.manage",
    component: lazy(() => import("./cost-rates-screen.tsx")),
    menu: { group: "companySettings", icon: Calculator, area: "timesheets" },
  }),
};
