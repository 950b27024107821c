import Bell from "lucide-react-native/icons/bell";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import { UnreadBadge } from "./notice-summary.tsx";

export const notificationsScreens = {
  notices: defineScreen({
    path: "notices",
    title: { en: "Notices", it: "Notifiche" },
    permission: null,
    component: lazy(() => import("./notices-screen.tsx")),
    menu: { group: "work", icon: Bell, Badge: UnreadBadge },
  }),
  noticePreferences: defineScreen({
    path: "notices/preferences",
    title: { en: "Notice preferences", it: "Preferenze di notifica" },
    permission: null,
    component: lazy(() => import("./preferences-screen.tsx")),
  }),
};
