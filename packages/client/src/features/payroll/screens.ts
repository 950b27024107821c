import { PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { defineScreen } from "../../navigation/define-screen.ts";

export const payrollScreens = {
  payroll: defineScreen({
    path: "payroll",
    title: { en: "Payroll", it: "Paghe" },
    roles: PAYROLL_ROLES,
    menu: { group: "company", icon: FileSpreadsheet },
    load: () => import("./payroll-screen.tsx"),
  }),
};
