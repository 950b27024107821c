import { reportTypesInUse } from "@hr/rules/reports/report-types";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const reportsScreens = {
  reports: defineScreen({
    path: "reports",
    title: { en: "Reports", it: "Report" },
    permission: "reports.run",
    component: lazy(() => import("./reports-screen.tsx")),
    menu: {
      group: "team",
      icon: ChartColumn,
      isOffered: (member, flags) => reportTypesInUse(member, flags).length > 0,
    },
  }),
  reportRecords: defineScreen({
    path: "reports/records",
    title: { en: "Records", it: "Dettaglio" },
    permission: "reports.run",
    component: lazy(() => import("./records-screen.tsx")),
  }),
};
