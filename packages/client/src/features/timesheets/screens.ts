import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Table from "lucide-react-native/icons/table";
import Timer from "lucide-react-native/icons/timer";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import TimesheetScreen from "./week/timesheet-screen.tsx";

export const timesheetsScreens = {
  timesheet: defineScreen({
    path: "timesheet",
    title: { en: "Timesheet", it: "Foglio ore" },
    permission: "timesheets.enter",
    component: TimesheetScreen,
    menu: { group: "work", icon: Table, area: "timesheets", flag: "keepsTimesheet" },
  }),
  timeEntry: defineScreen({
    path: "timesheet/entry",
    title: { en: "Time entry", it: "Registrazione ore" },
    permission: "timesheets.enter",
    component: lazy(() => import("./entry/entry-screen.tsx")),
  }),
  importTrackerWeek: defineScreen({
    path: "timesheet/import",
    title: { en: "From the time tracker", it: "Dal time tracker" },
    permission: "timesheets.import",
    component: lazy(() => import("./import/tracker-week-screen.tsx")),
  }),
  importHours: defineScreen({
    path: "timesheet/import-file",
    title: { en: "Import hours", it: "Importa ore" },
    permission: "timesheets.import",
    component: lazy(() => import("./import/import-hours-screen.tsx")),
  }),
  teamTimesheets: defineScreen({
    path: "team/timesheets",
    title: { en: "Team timesheets", it: "Fogli ore del team" },
    permission: "timesheets.view",
    forOthers: true,
    component: lazy(() => import("./team/team-timesheets-screen.tsx")),
    menu: { group: "team", icon: ClipboardCheck, area: "timesheets" },
  }),
  teamTimesheet: defineScreen({
    path: "team/timesheets/:id",
    title: { en: "Timesheet", it: "Foglio ore" },
    permission: "timesheets.view",
    forOthers: true,
    component: lazy(() => import("./team/team-timesheet-screen.tsx")),
  }),
  timeTracker: defineScreen({
    path: "settings/time-tracker",
    title: { en: "Time tracker", it: "Time tracker" },
    permission: "organisation.manage",
    component: lazy(() => import("./tracker/tracker-screen.tsx")),
    menu: { group: "timeSettings", icon: Timer, area: "timesheets" },
  }),
  trackerConnection: defineScreen({
    path: "settings/time-tracker/connection",
    title: { en: "Connection", it: "Collegamento" },
    permission: "organisation.manage",
    component: lazy(() => import("./tracker/connection-screen.tsx")),
  }),
};
