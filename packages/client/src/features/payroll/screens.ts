import { HR_ROLES, PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import Building from "lucide-react-native/icons/building";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Files from "lucide-react-native/icons/files";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import { defineScreen } from "../../navigation/define-screen.ts";

export const payrollScreens = {
  monthClose: defineScreen({
    path: "month-close",
    title: { en: "Month close", it: "Chiusura del mese" },
    roles: HR_ROLES,
    menu: { group: "company", icon: ListChecks },
  }),
  payroll: defineScreen({
    path: "payroll",
    title: { en: "Payroll", it: "Paghe" },
    roles: PAYROLL_ROLES,
    menu: { group: "company", icon: FileSpreadsheet },
  }),
  payrollPerson: defineScreen({
    path: "payroll/people/:month/:id",
    title: { en: "Month in detail", it: "Dettaglio del mese" },
    roles: PAYROLL_ROLES,
  }),
  payrollFiles: defineScreen({
    path: "payroll/files/:month",
    title: { en: "Payroll files", it: "File per le paghe" },
    roles: PAYROLL_ROLES,
  }),
  payrollChanges: defineScreen({
    path: "payroll/changes/:month/:version",
    title: { en: "What changed", it: "Cosa è cambiato" },
    roles: PAYROLL_ROLES,
  }),
  documents: defineScreen({
    path: "documents",
    title: { en: "Documents", it: "Documenti" },
    roles: PAYROLL_ROLES,
    menu: { group: "company", icon: Files, roles: ["payroll"] },
  }),
  clients: defineScreen({
    path: "clients",
    title: { en: "Clients", it: "Clienti" },
    roles: ["payroll"],
    menu: { group: "company", icon: Building },
  }),
  payCodes: defineScreen({
    path: "settings/pay-codes",
    title: { en: "Pay codes", it: "Codici paghe" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Hash },
  }),
  documentSettings: defineScreen({
    path: "settings/documents",
    title: { en: "Documents for payroll", it: "Documenti per le paghe" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Files },
  }),
};
