import { ROLES } from "@hr/rules/accounts/roles";
import CircleUser from "lucide-react-native/icons/circle-user";
import { defineScreen } from "../../navigation/define-screen.ts";

export const accountsScreens = {
  myProfile: defineScreen({
    path: "profile",
    title: { en: "My profile", it: "Il mio profilo" },
    roles: ROLES,
    menu: { group: "account", icon: CircleUser },
  }),
  devices: defineScreen({
    path: "devices",
    title: { en: "Signed-in devices", it: "Dispositivi connessi" },
    roles: ROLES,
  }),
  credits: defineScreen({
    path: "credits",
    title: { en: "Credits", it: "Riconoscimenti" },
    roles: ROLES,
  }),
  password: defineScreen({
    path: "password",
    title: { en: "Password", it: "Password" },
    roles: ROLES,
  }),
  organisations: defineScreen({
    path: "organisations",
    title: { en: "Switch organisation", it: "Cambia organizzazione" },
    roles: ROLES,
  }),
};
