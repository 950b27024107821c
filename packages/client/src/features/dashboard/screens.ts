import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import House from "lucide-react-native/icons/house";
import { defineScreen } from "../../navigation/define-screen.ts";

export const dashboardScreens = {
  home: defineScreen({
    path: "",
    title: { en: "Home", it: "Home" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: House },
  }),
  editHome: defineScreen({
    path: "widgets",
    title: { en: "Edit widgets", it: "Modifica i widget" },
    roles: EMPLOYEE_ROLES,
  }),
};
