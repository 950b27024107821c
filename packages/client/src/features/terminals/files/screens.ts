import FileClock from "lucide-react-native/icons/file-clock";
import { lazy } from "react";
import { defineScreen } from "../../../navigation/define-screen.ts";

export const punchFileScreens = {
  punchFiles: defineScreen({
    path: "punch-files",
    title: { en: "Punch files", it: "File di timbrature" },
    permission: "attendance.import",
    component: lazy(() => import("./imports-screen.tsx")),
    menu: { group: "company", icon: FileClock, area: "terminals" },
  }),
  importPunches: defineScreen({
    path: "punch-files/import",
    title: { en: "Import punches", it: "Importa timbrature" },
    permission: "attendance.import",
    component: lazy(() => import("./import-screen.tsx")),
  }),
  waitingPunches: defineScreen({
    path: "punch-files/waiting",
    title: { en: "Punches that wait", it: "Timbrature in sospeso" },
    permission: "attendance.import",
    component: lazy(() => import("./waiting-screen.tsx")),
  }),
};
