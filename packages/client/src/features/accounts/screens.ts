import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const accountsScreens = {
  devices: defineScreen({
    path: "devices",
    title: { en: "Signed-in devices", it: "Dispositivi connessi" },
    permission: null,
    component: lazy(() => import("./profile/devices-screen.tsx")),
  }),
  credits: defineScreen({
    path: "credits",
    title: { en: "Credits", it: "Riconoscimenti" },
    permission: null,
    component: lazy(() => import("./profile/credits-screen.tsx")),
  }),
  password: defineScreen({
    path: "password",
    title: { en: "Password", it: "Password" },
    permission: null,
    component: lazy(() => import("./password-screen.tsx")),
  }),
  secondFactor: defineScreen({
    path: "second-factor",
    title: { en: "Second factor", it: "Secondo fattore" },
    permission: null,
    component: lazy(() => import("./second-factor/second-factor-screen.tsx")),
  }),
  organisations: defineScreen({
    path: "organisations",
    title: { en: "Switch organisation", it: "Cambia organizzazione" },
    permission: null,
    component: lazy(() => import("./organisations-screen.tsx")),
  }),
};
