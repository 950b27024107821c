import type { Rights } from "@hr/rules/accounts/access";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Settings from "lucide-react-native/icons/settings";
import { lazy, type ComponentType } from "react";
import { accountsScreens } from "../features/accounts/screens.ts";
import { apiKeysScreens } from "../features/api-keys/screens.ts";
import { approvalsScreens } from "../features/approvals/screens.ts";
import { attendanceScreens } from "../features/attendance/screens.ts";
import { cardsScreens } from "../features/cards/screens.ts";
import { dashboardScreens } from "../features/dashboard/screens.ts";
import { erasureScreens } from "../features/erasure/screens.ts";
import { expensesScreens } from "../features/expenses/screens.ts";
import { holidaysScreens } from "../features/holidays/screens.ts";
import { leaveScreens } from "../features/leave/screens.ts";
import { notificationsScreens } from "../features/notifications/screens.ts";
import { organisationScreens } from "../features/organisation/screens.ts";
import { payrollScreens } from "../features/payroll/screens.ts";
import { payslipsScreens } from "../features/payslips/screens.ts";
import { peopleScreens } from "../features/people/screens.ts";
import { ratesScreens } from "../features/projects/rates/screens.ts";
import { projectsScreens } from "../features/projects/screens.ts";
import { rechargeScreens } from "../features/recharge/screens.ts";
import { reimbursementsScreens } from "../features/reimbursements/screens.ts";
import { reportsScreens } from "../features/reports/screens.ts";
import { rosterScreens } from "../features/schedules/roster/screens.ts";
import { schedulesScreens } from "../features/schedules/screens.ts";
import { punchFileScreens } from "../features/terminals/files/screens.ts";
import { kioskScreens } from "../features/terminals/kiosk/screens.ts";
import { timesheetsScreens } from "../features/timesheets/screens.ts";
import { tripsScreens } from "../features/trips/screens.ts";
import {
  defineScreen,
  isOfferedTo,
  mayOpen,
  SETTINGS_GROUPS,
  type ScreenDefinition,
} from "../navigation/define-screen.ts";
import type { ScreenName, ScreenParams } from "../navigation/screen-params.ts";
import type { Workplace } from "../session/viewer.ts";
import { MoreBadge } from "./menus/more-badge.tsx";

/** Every screen of a signed-in member. Menus list them in this order. */
export const screens = {
  ...dashboardScreens,
  ...organisationScreens,
  ...projectsScreens,
  ...ratesScreens,
  ...approvalsScreens,
  ...attendanceScreens,
  ...kioskScreens,
  ...rosterScreens,
  ...timesheetsScreens,
  ...expensesScreens,
  ...leaveScreens,
  ...tripsScreens,
  ...reportsScreens,
  ...reimbursementsScreens,
  ...cardsScreens,
  ...rechargeScreens,
  ...payrollScreens,
  ...punchFileScreens,
  ...payslipsScreens,
  ...peopleScreens,
  ...apiKeysScreens,
  ...erasureScreens,
  ...holidaysScreens,
  ...schedulesScreens,
  ...notificationsScreens,
  ...accountsScreens,
  settings: defineScreen({
    path: "settings",
    title: { en: "Settings", it: "Impostazioni" },
    permission: null,
    component: lazy(() => import("./menus/settings-screen.tsx")),
    menu: { group: "company", icon: Settings, isOffered: hasSettings },
  }),
  more: defineScreen({
    path: "more",
    title: { en: "More", it: "Altro" },
    permission: null,
    component: lazy(() => import("./menus/more-screen.tsx")),
    menu: { group: null, icon: Ellipsis, Badge: MoreBadge },
  }),
  sync: defineScreen({
    path: "sync",
    title: { en: "Not yet sent", it: "Non ancora inviato" },
    permission: null,
    component: lazy(() => import("./sync-status/sync-screen.tsx")),
  }),
  notFound: defineScreen({
    path: "*",
    title: { en: "Not found", it: "Pagina non trovata" },
    permission: null,
    component: lazy(() => import("./not-found-screen.tsx")),
  }),
} satisfies { [Name in ScreenName]: ScreenDefinition<ComponentType<ScreenParams[Name]>> };

function hasSettings(member: Rights, flags: Workplace["flags"]): boolean {
  const all: ScreenDefinition[] = Object.values(screens);
  const entries = all.filter((screen) => mayOpen(member, screen)).flatMap(({ menu }) => menu ?? []);
  return entries.some(
    (menu) => SETTINGS_GROUPS.some((group) => group === menu.group) && isOfferedTo(member, flags, menu),
  );
}
