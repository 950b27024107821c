import { EMPLOYEE_ROLES, HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Table from "lucide-react-native/icons/table";
import Timer from "lucide-react-native/icons/timer";
import { defineScreen } from "../../navigation/define-screen.ts";

export const timesheetsScreens = {
  timesheet: defineScreen({
    path: "timesheet",
    title: { en: "Timesheet", it: "Foglio ore" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: Table },
  }),
  timeEntry: defineScreen({
    path: "timesheet/entry",
    title: { en: "Time entry", it: "Registrazione ore" },
    roles: EMPLOYEE_ROLES,
  }),
  importTrackerWeek: defineScreen({
    path: "timesheet/import",
    title: { en: "From the time tracker", it: "Dal time tracker" },
    roles: EMPLOYEE_ROLES,
  }),
  importHours: defineScreen({
    path: "timesheet/import-file",
    title: { en: "Import hours", it: "Importa ore" },
    roles: EMPLOYEE_ROLES,
  }),
  teamTimesheets: defineScreen({
    path: "team/timesheets",
    title: { en: "Team timesheets", it: "Fogli ore del team" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: ClipboardCheck },
  }),
  teamTimesheet: defineScreen({
    path: "team/timesheets/:id",
    title: { en: "Timesheet", it: "Foglio ore" },
    roles: MANAGING_ROLES,
  }),
  timeTracker: defineScreen({
    path: "settings/time-tracker",
    title: { en: "Time tracker", it: "Time tracker" },
    roles: HR_ROLES,
    menu: { group: "timeSettings", icon: Timer },
  }),
  trackerConnection: defineScreen({
    path: "settings/time-tracker/connection",
    title: { en: "Connection", it: "Collegamento" },
    roles: HR_ROLES,
  }),
};
