import { EMPLOYEE_ROLES, HR_ROLES, MANAGING_ROLES } from "@hr/rules/accounts/roles";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Scale from "lucide-react-native/icons/scale";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { defineScreen } from "../../navigation/define-screen.ts";

export const leaveScreens = {
  leave: defineScreen({
    path: "leave",
    title: { en: "Leave", it: "Assenze" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: TreePalm },
  }),
  personLeave: defineScreen({
    path: "leave/people/:memberId",
    title: { en: "Leave", it: "Assenze" },
    roles: MANAGING_ROLES,
  }),
  newLeave: defineScreen({
    path: "leave/new",
    title: { en: "New leave", it: "Nuova assenza" },
    roles: EMPLOYEE_ROLES,
  }),
  leaveRequest: defineScreen({
    path: "leave/requests/:id",
    title: { en: "Leave request", it: "Richiesta di assenza" },
    roles: EMPLOYEE_ROLES,
  }),
  leaveLedger: defineScreen({
    path: "leave/ledger/:memberId/:categoryId",
    title: { en: "Balance", it: "Saldo" },
    roles: EMPLOYEE_ROLES,
  }),
  teamCalendar: defineScreen({
    path: "leave/calendar",
    title: { en: "Team calendar", it: "Calendario del team" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "team", icon: CalendarRange },
  }),
  calendarFeed: defineScreen({
    path: "leave/calendar-feed",
    title: { en: "Calendar feed", it: "Link al calendario" },
    roles: EMPLOYEE_ROLES,
  }),
  leaveBalances: defineScreen({
    path: "leave/balances",
    title: { en: "Leave balances", it: "Saldi ferie e permessi" },
    roles: MANAGING_ROLES,
    menu: { group: "team", icon: Scale },
  }),
  importOpeningBalances: defineScreen({
    path: "leave/opening-balances",
    title: { en: "Import opening balances", it: "Importa i saldi iniziali" },
    roles: HR_ROLES,
  }),
  shutdown: defineScreen({
    path: "leave/shutdown",
    title: { en: "Shutdown", it: "Chiusura aziendale" },
    roles: HR_ROLES,
  }),
  absenceCategories: defineScreen({
    path: "settings/absence-categories",
    title: { en: "Absence categories", it: "Causali di assenza" },
    roles: HR_ROLES,
    menu: { group: "timeSettings", icon: TreePalm },
  }),
  absenceCategory: defineScreen({
    path: "settings/absence-category/:id?",
    title: { en: "Absence category", it: "Causale di assenza" },
    roles: HR_ROLES,
  }),
};
