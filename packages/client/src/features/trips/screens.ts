import { EMPLOYEE_ROLES, HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import BedDouble from "lucide-react-native/icons/bed-double";
import Gauge from "lucide-react-native/icons/gauge";
import Luggage from "lucide-react-native/icons/luggage";
import { defineScreen } from "../../navigation/define-screen.ts";

export const tripsScreens = {
  trips: defineScreen({
    path: "trips",
    title: { en: "Trips", it: "Trasferte" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: Luggage },
    load: () => import("./trips-screen.tsx"),
  }),
  trip: defineScreen({
    path: "trips/:id",
    title: { en: "Trip", it: "Trasferta" },
    roles: EMPLOYEE_ROLES,
    load: () => import("./trip/trip-screen.tsx"),
  }),
  tripRequest: defineScreen({
    path: "trip-request/:id?",
    title: { en: "Trip request", it: "Richiesta di trasferta" },
    roles: EMPLOYEE_ROLES,
    load: () => import("./request/request-screen.tsx"),
  }),
  tripAllowances: defineScreen({
    path: "trips/:tripId/allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    roles: EMPLOYEE_ROLES,
    load: () => import("./allowances/allowances-screen.tsx"),
  }),
  budgets: defineScreen({
    path: "budgets",
    title: { en: "Budgets", it: "Budget" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: Gauge },
    load: () => import("./budgets/budgets-screen.tsx"),
  }),
  allowanceRates: defineScreen({
    path: "settings/daily-allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: BedDouble },
    load: () => import("./allowances/rates-screen.tsx"),
  }),
};
