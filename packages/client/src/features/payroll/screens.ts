import { can } from "@hr/rules/accounts/access";
import Building from "lucide-react-native/icons/building";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Files from "lucide-react-native/icons/files";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const payrollScreens = {
  monthClose: defineScreen({
    path: "month-close",
    title: { en: "Month close", it: "Chiusura del mese" },
    permission: "payroll.manage",
    component: lazy(() => import("./closing/board-screen.tsx")),
    menu: { group: "company", icon: ListChecks },
  }),
  payroll: defineScreen({
    path: "payroll",
    title: { en: "Payroll", it: "Paghe" },
    permission: "payroll.view",
    component: lazy(() => import("./month/payroll-screen.tsx")),
    menu: { group: "company", icon: FileSpreadsheet },
  }),
  payrollPerson: defineScreen({
    path: "payroll/people/:month/:id",
    title: { en: "Month in detail", it: "Dettaglio del mese" },
    permission: "payroll.view",
    component: lazy(() => import("./month/person-screen.tsx")),
  }),
  payrollFiles: defineScreen({
    path: "payroll/files/:month",
    title: { en: "Payroll files", it: "File per le paghe" },
    permission: "payroll.view",
    component: lazy(() => import("./month/files-screen.tsx")),
  }),
  payrollChanges: defineScreen({
    path: "payroll/changes/:month/:version",
    title: { en: "What changed", it: "Cosa è cambiato" },
    permission: "payroll.view",
    component: lazy(() => import("./month/changes-screen.tsx")),
  }),
  payrollCodes: defineScreen({
    path: "payroll/codes/:month",
    title: { en: "Numbers and codes", it: "Matricole e codici" },
    permission: "payroll.view",
    component: lazy(() => import("./codes/codes-screen.tsx")),
  }),
  payrollLayout: defineScreen({
    path: "payroll/layout/:month/:id?",
    title: { en: "Own layout", it: "Tracciato personalizzato" },
    permission: "payroll.view",
    component: lazy(() => import("./layouts/layout-screen.tsx")),
  }),
  documents: defineScreen({
    path: "documents",
    title: { en: "Documents", it: "Documenti" },
    permission: "payroll.view",
    component: lazy(() => import("./documents/documents-screen.tsx")),
    menu: { group: "company", icon: Files, isOffered: (member) => can(member, "payroll.receive") },
  }),
  clients: defineScreen({
    path: "clients",
    title: { en: "Clients", it: "Clienti" },
    permission: "payroll.receive",
    component: lazy(() => import("./clients/clients-screen.tsx")),
    menu: { group: "company", icon: Building },
  }),
  payCodes: defineScreen({
    path: "settings/pay-codes",
    title: { en: "Pay codes", it: "Codici paghe" },
    permission: "payroll.manage",
    component: lazy(() => import("./pay-codes-screen.tsx")),
    menu: { group: "moneySettings", icon: Hash },
  }),
  documentSettings: defineScreen({
    path: "settings/documents",
    title: { en: "Documents for payroll", it: "Documenti per le paghe" },
    permission: "payroll.manage",
    component: lazy(() => import("./documents/documents-screen.tsx")),
    menu: { group: "moneySettings", icon: Files },
  }),
};
