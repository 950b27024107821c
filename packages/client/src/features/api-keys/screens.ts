import KeyRound from "lucide-react-native/icons/key-round";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const apiKeysScreens = {
  apiKeys: defineScreen({
    path: "settings/api-keys",
    title: { en: "API keys", it: "Chiavi API" },
    permission: "apiKeys.manage",
    component: lazy(() => import("./keys-screen.tsx")),
    menu: { group: "companySettings", icon: KeyRound },
  }),
};
