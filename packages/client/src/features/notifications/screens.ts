import { EMPLOYEE_ROLES, ROLES } from "@hr/rules/accounts/roles";
import Bell from "lucide-react-native/icons/bell";
import { defineScreen } from "../../navigation/define-screen.ts";
import { UnreadBadge } from "./notice-summary.tsx";

export const notificationsScreens = {
  notices: defineScreen({
    path: "notices",
    title: { en: "Notices", it: "Notifiche" },
    roles: ROLES,
    menu: { group: "work", icon: Bell, Badge: UnreadBadge },
  }),
  clockReminders: defineScreen({
    path: "notices/reminders",
    title: { en: "Clocking reminders", it: "Promemoria di timbratura" },
    roles: EMPLOYEE_ROLES,
  }),
  noticePreferences: defineScreen({
    path: "notices/preferences",
    title: { en: "Notice preferences", it: "Preferenze di notifica" },
    roles: ROLES,
  }),
};
