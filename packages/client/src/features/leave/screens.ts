import CalendarRange from "lucide-react-native/icons/calendar-range";
import Scale from "lucide-react-native/icons/scale";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import LeaveScreen from "./leave-screen.tsx";

export const leaveScreens = {
  leave: defineScreen({
    path: "leave",
    title: { en: "Leave", it: "Assenze" },
    permission: "leave.request",
    component: LeaveScreen,
    menu: { group: "work", icon: TreePalm },
  }),
  personLeave: defineScreen({
    path: "leave/people/:memberId",
    title: { en: "Leave", it: "Assenze" },
    permission: "leave.view",
    forOthers: true,
    component: LeaveScreen,
  }),
  newLeave: defineScreen({
    path: "leave/new",
    title: { en: "New leave", it: "Nuova assenza" },
    permission: "leave.request",
    component: lazy(() => import("./new/new-leave-screen.tsx")),
  }),
  leaveRequest: defineScreen({
    path: "leave/requests/:id",
    title: { en: "Leave request", it: "Richiesta di assenza" },
    permission: "leave.view",
    component: lazy(() => import("./request/request-screen.tsx")),
  }),
  leaveLedger: defineScreen({
    path: "leave/ledger/:memberId/:categoryId",
    title: { en: "Balance", it: "Saldo" },
    permission: "leave.view",
    component: lazy(() => import("./balances/ledger-screen.tsx")),
  }),
  teamCalendar: defineScreen({
    path: "leave/calendar",
    title: { en: "Team calendar", it: "Calendario del team" },
    permission: "calendar.view",
    component: lazy(() => import("./calendar/team-calendar-screen.tsx")),
    menu: { group: "team", icon: CalendarRange },
  }),
  calendarFeed: defineScreen({
    path: "leave/calendar-feed",
    title: { en: "Calendar feed", it: "Link al calendario" },
    permission: "calendar.view",
    component: lazy(() => import("./calendar/feed-screen.tsx")),
  }),
  leaveBalances: defineScreen({
    path: "leave/balances",
    title: { en: "Leave balances", it: "Saldi ferie e permessi" },
    permission: "leave.view",
    forOthers: true,
    component: lazy(() => import("./balances/team-balances-screen.tsx")),
    menu: { group: "team", icon: Scale },
  }),
  importOpeningBalances: defineScreen({
    path: "leave/opening-balances",
    title: { en: "Import opening balances", it: "Importa i saldi iniziali" },
    permission: "people.import",
    component: lazy(() => import("./balances/import-screen.tsx")),
  }),
  importBookedLeave: defineScreen({
    path: "leave/booked-leave",
    title: { en: "Import booked leave", it: "Importa le assenze approvate" },
    permission: "people.import",
    component: lazy(() => import("./booked-leave-import-screen.tsx")),
  }),
  shutdowns: defineScreen({
    path: "leave/shutdowns",
    title: { en: "Shutdowns", it: "Chiusure aziendali" },
    permission: "leave.manage",
    component: lazy(() => import("./shutdown/shutdowns-screen.tsx")),
  }),
  newShutdown: defineScreen({
    path: "leave/shutdown",
    title: { en: "New shutdown", it: "Nuova chiusura" },
    permission: "leave.manage",
    component: lazy(() => import("./shutdown/new-shutdown-screen.tsx")),
  }),
  shutdown: defineScreen({
    path: "leave/shutdowns/:id",
    title: { en: "Shutdown", it: "Chiusura aziendale" },
    permission: "leave.manage",
    component: lazy(() => import("./shutdown/shutdown-screen.tsx")),
  }),
  absenceCategories: defineScreen({
    path: "settings/absence-categories",
    title: { en: "Absence categories", it: "Causali di assenza" },
    permission: "organisation.manage",
    component: lazy(() => import("./categories/categories-screen.tsx")),
    menu: { group: "timeSettings", icon: TreePalm },
  }),
  absenceCategory: defineScreen({
    path: "settings/absence-category/:id?",
    title: { en: "Absence category", it: "Causale di assenza" },
    permission: "organisation.manage",
    component: lazy(() => import("./categories/category-screen.tsx")),
  }),
};
