import { EMPLOYEE_ROLES, HR_ROLES } from "@hr/rules/accounts/roles";
import Banknote from "lucide-react-native/icons/banknote";
import Landmark from "lucide-react-native/icons/landmark";
import { defineScreen } from "../../navigation/define-screen.ts";

export const reimbursementsScreens = {
  payments: defineScreen({
    path: "payments",
    title: { en: "Payments", it: "Pagamenti" },
    roles: HR_ROLES,
    menu: { group: "company", icon: Banknote },
  }),
  newPaymentRun: defineScreen({
    path: "new-payment-run",
    title: { en: "New payment run", it: "Nuova distinta" },
    roles: HR_ROLES,
  }),
  paymentRun: defineScreen({
    path: "payments/:id",
    title: { en: "Payment run", it: "Distinta" },
    roles: HR_ROLES,
  }),
  paymentSettings: defineScreen({
    path: "settings/payments",
    title: { en: "Bank and accounting", it: "Banca e contabilità" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Landmark },
  }),
  bankAccount: defineScreen({
    path: "bank-account/:memberId?",
    title: { en: "Bank account", it: "Conto bancario" },
    roles: EMPLOYEE_ROLES,
  }),
  reimbursements: defineScreen({
    path: "reimbursements",
    title: { en: "Reimbursements", it: "Rimborsi" },
    roles: EMPLOYEE_ROLES,
  }),
  reimbursement: defineScreen({
    path: "reimbursements/:id",
    title: { en: "Reimbursement", it: "Rimborso" },
    roles: EMPLOYEE_ROLES,
  }),
};
