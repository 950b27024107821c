import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import Clock from "lucide-react-native/icons/clock";
import { defineScreen } from "../../navigation/define-screen.ts";

export const attendanceScreens = {
  clock: defineScreen({
    path: "clock",
    title: { en: "Clock", it: "Timbra" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: Clock },
    load: () => import("./clock-screen.tsx"),
  }),
};
