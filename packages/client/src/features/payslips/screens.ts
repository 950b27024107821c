import FileText from "lucide-react-native/icons/file-text";
import FileUser from "lucide-react-native/icons/file-user";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const payslipsScreens = {
  myDocuments: defineScreen({
    path: "my-documents",
    title: { en: "My documents", it: "I miei documenti" },
    permission: null,
    component: lazy(() => import("./own/my-documents-screen.tsx")),
    menu: { group: "work", icon: FileText, flag: "getsDocuments" },
  }),
  payslips: defineScreen({
    path: "payslips",
    title: { en: "Payslips", it: "Cedolini" },
    permission: "payslips.deliver",
    component: lazy(() => import("./deliveries-screen.tsx")),
    menu: { group: "company", icon: FileUser, area: "payslips", flag: "deliversPayslips" },
  }),
  delivery: defineScreen({
    path: "payslips/:id",
    title: { en: "Delivery", it: "Consegna" },
    permission: "payslips.deliver",
    component: lazy(() => import("./delivery/delivery-screen.tsx")),
  }),
};
