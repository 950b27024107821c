import { EMPLOYEE_ROLES, HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import UserCheck from "lucide-react-native/icons/user-check";
import { defineScreen } from "../../navigation/define-screen.ts";

export const attendanceScreens = {
  clock: defineScreen({
    path: "clock",
    title: { en: "Clock", it: "Timbra" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: Clock },
  }),
  attendance: defineScreen({
    path: "attendance",
    title: { en: "Attendance", it: "Presenze" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: CalendarCheck },
  }),
  attendanceDay: defineScreen({
    path: "attendance/day",
    title: { en: "Work day", it: "Giornata" },
    roles: EMPLOYEE_ROLES,
  }),
  attendanceCorrection: defineScreen({
    path: "attendance/request",
    title: { en: "Attendance request", it: "Richiesta di correzione" },
    roles: EMPLOYEE_ROLES,
  }),
  teamAttendance: defineScreen({
    path: "team/attendance",
    title: { en: "Team attendance", it: "Presenze del team" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: UserCheck },
  }),
  personAttendance: defineScreen({
    path: "team/attendance/:memberId",
    title: { en: "Attendance", it: "Presenze" },
    roles: MANAGING_ROLES,
  }),
  attendanceSettings: defineScreen({
    path: "settings/attendance",
    title: { en: "Attendance rules", it: "Regole delle presenze" },
    roles: HR_ROLES,
    menu: { group: "timeSettings", icon: Clock },
  }),
  smartWorkingAllowances: defineScreen({
    path: "settings/smart-working",
    title: { en: "Smart working by person", it: "Smart working per persona" },
    roles: HR_ROLES,
  }),
};
