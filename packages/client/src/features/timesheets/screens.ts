import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { defineScreen } from "../../navigation/define-screen.ts";

export const timesheetsScreens = {
  timesheet: defineScreen({
    path: "timesheet",
    title: { en: "Timesheet", it: "Foglio ore" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: CalendarRange },
    load: () => import("./week/timesheet-screen.tsx"),
  }),
  timeEntry: defineScreen({
    path: "timesheet/entry",
    title: { en: "Time entry", it: "Registrazione ore" },
    roles: EMPLOYEE_ROLES,
    load: () => import("./entry/entry-screen.tsx"),
  }),
};
