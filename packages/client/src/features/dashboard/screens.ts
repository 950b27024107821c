import House from "lucide-react-native/icons/house";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import HomeScreen from "./home-screen.tsx";

export const dashboardScreens = {
  home: defineScreen({
    path: "",
    title: { en: "Home", it: "Home" },
    permission: "home.view",
    component: HomeScreen,
    menu: { group: "work", icon: House },
  }),
  editHome: defineScreen({
    path: "widgets",
    title: { en: "Edit widgets", it: "Modifica i widget" },
    permission: "home.view",
    component: lazy(() => import("./edit/edit-screen.tsx")),
  }),
};
