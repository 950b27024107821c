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
  }),
  trip: defineScreen({
    path: "trips/:id",
    title: { en: "Trip", it: "Trasferta" },
    roles: EMPLOYEE_ROLES,
  }),
  tripRequest: defineScreen({
    path: "trip-request/:id?",
    title: { en: "Trip request", it: "Richiesta di trasferta" },
    roles: EMPLOYEE_ROLES,
  }),
  tripAllowances: defineScreen({
    path: "trips/:tripId/allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    roles: EMPLOYEE_ROLES,
  }),
  budgets: defineScreen({
    path: "budgets",
    title: { en: "Budgets", it: "Budget" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: Gauge },
  }),
  allowanceRates: defineScreen({
    path: "settings/daily-allowances",
    title: { en: "Daily allowances", it: "Diarie" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: BedDouble },
  }),
};
