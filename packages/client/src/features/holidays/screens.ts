import { HR_ROLES } from "@hr/rules/accounts/roles";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { defineScreen } from "../../navigation/define-screen.ts";

export const holidaysScreens = {
  holidays: defineScreen({
    path: "settings/holidays",
    title: { en: "Holidays", it: "Festività" },
    roles: HR_ROLES,
    menu: { group: "timeSettings", icon: CalendarHeart },
  }),
  holiday: defineScreen({
    path: "settings/holiday/:id?",
    title: { en: "Holiday", it: "Festività" },
    roles: HR_ROLES,
  }),
  importHolidays: defineScreen({
    path: "settings/holidays/import",
    title: { en: "Import public holidays", it: "Importa le festività" },
    roles: HR_ROLES,
  }),
};
