import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Clock4 from "lucide-react-native/icons/clock-4";
import Scale from "lucide-react-native/icons/scale";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const schedulesScreens = {
  shifts: defineScreen({
    path: "settings/shifts",
    title: { en: "Shifts", it: "Turni" },
    permission: "organisation.manage",
    component: lazy(() => import("./shifts/shifts-screen.tsx")),
    menu: { group: "timeSettings", icon: Clock4, area: "shifts" },
  }),
  shift: defineScreen({
    path: "settings/shift/:id?",
    title: { en: "Shift", it: "Turno" },
    permission: "organisation.manage",
    component: lazy(() => import("./shifts/shift-screen.tsx")),
  }),
  schedules: defineScreen({
    path: "settings/schedules",
    title: { en: "Schedules", it: "Orari" },
    permission: "organisation.manage",
    component: lazy(() => import("./cycles/schedules-screen.tsx")),
    menu: { group: "timeSettings", icon: CalendarSync },
  }),
  schedule: defineScreen({
    path: "settings/schedule/:id?",
    title: { en: "Schedule", it: "Orario" },
    permission: "organisation.manage",
    component: lazy(() => import("./cycles/schedule-screen.tsx")),
  }),
  contracts: defineScreen({
    path: "settings/contracts",
    title: { en: "Contracts", it: "Contratti" },
    permission: "organisation.manage",
    component: lazy(() => import("./contracts/contracts-screen.tsx")),
    menu: { group: "timeSettings", icon: Scale },
  }),
  contract: defineScreen({
    path: "settings/contract/:id?",
    title: { en: "Contract", it: "Contratto" },
    permission: "organisation.manage",
    component: lazy(() => import("./contracts/contract-screen.tsx")),
  }),
  assignTerms: defineScreen({
    path: "people/assign",
    title: { en: "Give a schedule or contract", it: "Assegna orario o contratto" },
    permission: "people.manage",
    component: lazy(() => import("./assignment/assignment-screen.tsx")),
  }),
};
