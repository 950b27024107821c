import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Table2 from "lucide-react-native/icons/table-2";
import { lazy } from "react";
import { defineScreen } from "../../../navigation/define-screen.ts";

export const rosterScreens = {
  myShifts: defineScreen({
    path: "my-shifts",
    title: { en: "My shifts", it: "I miei turni" },
    permission: "attendance.clock",
    component: lazy(() => import("./own/my-shifts-screen.tsx")),
    menu: { group: "work", icon: CalendarClock, area: "shifts", flag: "hasOwnShifts" },
  }),
  roster: defineScreen({
    path: "team/roster",
    title: { en: "Roster", it: "Piano turni" },
    permission: "roster.plan",
    component: lazy(() => import("./roster-screen.tsx")),
    menu: { group: "team", icon: Table2, area: "shifts", flag: "worksShifts" },
  }),
};
