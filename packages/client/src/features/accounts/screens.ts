import { ROLES } from "@hr/rules/accounts/roles";
import CircleUser from "lucide-react-native/icons/circle-user";
import { defineScreen } from "../../navigation/define-screen.ts";

export const accountsScreens = {
  myProfile: defineScreen({
    path: "profile",
    title: { en: "My profile", it: "Il mio profilo" },
    roles: ROLES,
    menu: { group: "account", icon: CircleUser },
    load: () => import("./profile/my-profile-screen.tsx"),
  }),
  devices: defineScreen({
    path: "devices",
    title: { en: "Signed-in devices", it: "Dispositivi connessi" },
    roles: ROLES,
    load: () => import("./profile/devices-screen.tsx"),
  }),
  credits: defineScreen({
    path: "credits",
    title: { en: "Credits", it: "Riconoscimenti" },
    roles: ROLES,
    load: () => import("./profile/credits-screen.tsx"),
  }),
  password: defineScreen({
    path: "password",
    title: { en: "Password", it: "Password" },
    roles: ROLES,
    load: () => import("./password-screen.tsx"),
  }),
  organisations: defineScreen({
    path: "organisations",
    title: { en: "Switch organisation", it: "Cambia organizzazione" },
    roles: ROLES,
    load: () => import("./organisations-screen.tsx"),
  }),
};
