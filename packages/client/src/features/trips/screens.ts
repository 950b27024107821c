import BedDouble from "lucide-react-native/icons/bed-double";
import Gauge from "lucide-react-native/icons/gauge";
import Luggage from "lucide-react-native/icons/luggage";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const tripsScreens = {
  trips: defineScreen({
    path: "trips",
    title: { en: "Trips", it: "Trasferte" },
    permission: "trips.request",
    component: lazy(() => import("./trips-screen.tsx")),
    menu: { group: "work", icon: Luggage, area: "trips" },
  }),
  trip: defineScreen({
    path: "trips/:id",
    title: { en: "Trip", it: "Trasferta" },
    permission: "trips.view",
    component: lazy(() => import("./trip/trip-screen.tsx")),
  }),
  tripRequest: defineScreen({
    path: "trip-request/:id?",
    title: { en: "Trip request", it: "Richiesta di trasferta" },
    permission: "trips.request",
    component: lazy(() => import("./request/request-screen.tsx")),
  }),
  tripAllowances: defineScreen({
    path: "trips/:tripId/allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    permission: "trips.view",
    component: lazy(() => import("./allowances/allowances-screen.tsx")),
  }),
  budgets: defineScreen({
    path: "budgets",
    title: { en: "Budgets", it: "Budget" },
    permission: "trips.view",
    forOthers: true,
    component: lazy(() => import("./budgets/budgets-screen.tsx")),
    menu: { group: "team", icon: Gauge, area: "trips" },
  }),
  allowanceRates: defineScreen({
    path: "settings/daily-allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    permission: "organisation.manage",
    component: lazy(() => import("./allowances/rates-screen.tsx")),
    menu: { group: "moneySettings", icon: BedDouble, area: "trips" },
  }),
};
