import { HR_ROLES, ROLES } from "@hr/rules/accounts/roles";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Settings from "lucide-react-native/icons/settings";
import { accountsScreens } from "../features/accounts/screens.ts";
import { approvalsScreens } from "../features/approvals/screens.ts";
import { attendanceScreens } from "../features/attendance/screens.ts";
import { dashboardScreens } from "../features/dashboard/screens.ts";
import { expensesScreens } from "../features/expenses/screens.ts";
import { holidaysScreens } from "../features/holidays/screens.ts";
import { leaveScreens } from "../features/leave/screens.ts";
import { notificationsScreens } from "../features/notifications/screens.ts";
import { organisationScreens } from "../features/organisation/screens.ts";
import { payrollScreens } from "../features/payroll/screens.ts";
import { peopleScreens } from "../features/people/screens.ts";
import { rechargeScreens } from "../features/recharge/screens.ts";
import { reimbursementsScreens } from "../features/reimbursements/screens.ts";
import { reportsScreens } from "../features/reports/screens.ts";
import { timesheetsScreens } from "../features/timesheets/screens.ts";
import { tripsScreens } from "../features/trips/screens.ts";
import { defineScreen } from "../navigation/define-screen.ts";
import { MoreBadge } from "./more-badge.tsx";

/** Every screen of a signed-in member. Menus list them in this order. */
export const screens = {
  ...dashboardScreens,
  ...organisationScreens,
  ...approvalsScreens,
  ...attendanceScreens,
  ...timesheetsScreens,
  ...expensesScreens,
  ...leaveScreens,
  ...tripsScreens,
  ...reportsScreens,
  ...reimbursementsScreens,
  ...rechargeScreens,
  ...payrollScreens,
  ...peopleScreens,
  ...holidaysScreens,
  ...notificationsScreens,
  ...accountsScreens,
  settings: defineScreen({
    path: "settings",
    title: { en: "Settings", it: "Impostazioni" },
    roles: HR_ROLES,
    menu: { group: "company", icon: Settings },
  }),
  more: defineScreen({
    path: "more",
    title: { en: "More", it: "Altro" },
    roles: ROLES,
    menu: { group: null, icon: Ellipsis, Badge: MoreBadge },
  }),
  sync: defineScreen({
    path: "sync",
    title: { en: "Not yet sent", it: "Non ancora inviato" },
    roles: ROLES,
  }),
  notFound: defineScreen({
    path: "*",
    title: { en: "Not found", it: "Pagina non trovata" },
    roles: ROLES,
  }),
};

export type ScreenName = keyof typeof screens;
