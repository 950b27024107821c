import { MANAGING_ROLES } from "@hr/rules/accounts/roles";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { defineScreen } from "../../navigation/define-screen.ts";

export const reportsScreens = {
  reports: defineScreen({
    path: "reports",
    title: { en: "Reports", it: "Report" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: ChartColumn },
  }),
  reportRecords: defineScreen({
    path: "reports/records",
    title: { en: "Records", it: "Dettaglio" },
    roles: MANAGING_ROLES,
  }),
};
