import Tablet from "lucide-react-native/icons/tablet";
import { lazy } from "react";
import { defineScreen } from "../../../navigation/define-screen.ts";

export const kioskScreens = {
  kiosks: defineScreen({
    path: "settings/kiosks",
    title: { en: "Kiosks and badges", it: "Totem e badge" },
    permission: "kiosks.manage",
    component: lazy(() => import("./manage/kiosks-screen.tsx")),
    menu: { group: "timeSettings", icon: Tablet, area: "terminals" },
  }),
};
