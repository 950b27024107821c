import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const holidaysScreens = {
  holidays: defineScreen({
    path: "settings/holidays",
    title: { en: "Holidays", it: "Festività" },
    permission: "organisation.manage",
    component: lazy(() => import("./holidays-screen.tsx")),
    menu: { group: "timeSettings", icon: CalendarHeart },
  }),
  holiday: defineScreen({
    path: "settings/holiday/:id?",
    title: { en: "Holiday", it: "Festività" },
    permission: "organisation.manage",
    component: lazy(() => import("./holiday-screen.tsx")),
  }),
  importHolidays: defineScreen({
    path: "settings/holidays/import",
    title: { en: "Import public holidays", it: "Importa le festività" },
    permission: "organisation.manage",
    component: lazy(() => import("./import-holidays-screen.tsx")),
  }),
};
