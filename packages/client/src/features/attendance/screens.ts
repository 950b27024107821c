import { usesAttendance } from "@hr/rules/organisation/areas";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import UserCheck from "lucide-react-native/icons/user-check";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import MonthScreen from "./record/month-screen.tsx";

export const attendanceScreens = {
  clock: defineScreen({
    path: "clock",
    title: { en: "Clock", it: "Timbra" },
    permission: "attendance.clock",
    component: lazy(() => import("./clock/clock-screen.tsx")),
    menu: { group: "work", icon: Clock, area: "clocking" },
  }),
  clockReminders: defineScreen({
    path: "notices/reminders",
    title: { en: "Clocking reminders", it: "Promemoria di timbratura" },
    permission: "attendance.clock",
    component: lazy(() => import("./reminders/reminders-screen.tsx")),
  }),
  attendance: defineScreen({
    path: "attendance",
    title: { en: "Attendance", it: "Presenze" },
    permission: "attendance.clock",
    component: MonthScreen,
    menu: { group: "work", icon: CalendarCheck, isOffered: (_, flags) => usesAttendance(flags) },
  }),
  attendanceDay: defineScreen({
    path: "attendance/day",
    title: { en: "Work day", it: "Giornata" },
    permission: "attendance.view",
    component: lazy(() => import("./record/day-screen.tsx")),
  }),
  attendanceCorrection: defineScreen({
    path: "attendance/request",
    title: { en: "Attendance request", it: "Richiesta di correzione" },
    permission: "attendance.correct",
    component: lazy(() => import("./correction/correction-screen.tsx")),
  }),
  teamAttendance: defineScreen({
    path: "team/attendance",
    title: { en: "Team attendance", it: "Presenze del team" },
    permission: "attendance.view",
    forOthers: true,
    component: lazy(() => import("./team/team-screen.tsx")),
    menu: { group: "team", icon: UserCheck, isOffered: (_, flags) => usesAttendance(flags) },
  }),
  personAttendance: defineScreen({
    path: "team/attendance/:memberId",
    title: { en: "Attendance", it: "Presenze" },
    permission: "attendance.view",
    forOthers: true,
    component: MonthScreen,
  }),
  extraTime: defineScreen({
    path: "inbox/extra-time",
    title: { en: "Extra time and findings", it: "Ore in più e anomalie" },
    permission: "approvals.takePart",
    component: lazy(() => import("./extra-time/team-week-screen.tsx")),
  }),
  personExtraTime: defineScreen({
    path: "team/extra-time/:memberId/:month",
    title: { en: "Extra time and findings", it: "Ore in più e anomalie" },
    permission: "attendance.view",
    forOthers: true,
    component: lazy(() => import("./extra-time/person-month-screen.tsx")),
  }),
  attendanceSettings: defineScreen({
    path: "settings/attendance",
    title: { en: "Attendance rules", it: "Regole delle presenze" },
    permission: "organisation.manage",
    component: lazy(() => import("./settings/settings-screen.tsx")),
    menu: { group: "timeSettings", icon: Clock, isOffered: (_, flags) => usesAttendance(flags) },
  }),
  smartWorkingAllowances: defineScreen({
    path: "settings/smart-working",
    title: { en: "Smart working by person", it: "Smart working per persona" },
    permission: "attendance.manage",
    component: lazy(() => import("./settings/allowances-screen.tsx")),
  }),
};
