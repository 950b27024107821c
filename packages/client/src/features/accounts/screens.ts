import { ROLES } from "@hr/rules/accounts/roles";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import KeyRound from "lucide-react-native/icons/key-round";
import { defineScreen } from "../../navigation/define-screen.ts";

export const accountsScreens = {
  password: defineScreen({
    path: "password",
    title: { en: "Password", it: "Password" },
    roles: ROLES,
    menu: { group: "account", icon: KeyRound },
    load: () => import("./password-screen.tsx"),
  }),
  organisations: defineScreen({
    path: "organisations",
    title: { en: "Switch organisation", it: "Cambia organizzazione" },
    roles: ROLES,
    menu: { group: "account", icon: ArrowLeftRight },
    load: () => import("./organisations-screen.tsx"),
  }),
};
