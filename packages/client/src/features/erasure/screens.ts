import Eraser from "lucide-react-native/icons/eraser";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const erasureScreens = {
  retention: defineScreen({
    path: "settings/retention",
    title: { en: "Data retention", it: "Conservazione dei dati" },
    permission: "people.erase",
    component: lazy(() => import("./retention-screen.tsx")),
    menu: { group: "companySettings", icon: Eraser },
  }),
  erasePerson: defineScreen({
    path: "person/:id/erase",
    title: { en: "Erase personal data", it: "Cancella i dati personali" },
    permission: "people.erase",
    component: lazy(() => import("./erase-screen.tsx")),
  }),
};
