import Banknote from "lucide-react-native/icons/banknote";
import Landmark from "lucide-react-native/icons/landmark";
import Scale from "lucide-react-native/icons/scale";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const reimbursementsScreens = {
  payments: defineScreen({
    path: "payments",
    title: { en: "Payments", it: "Pagamenti" },
    permission: "payments.manage",
    component: lazy(() => import("./runs/payments-screen.tsx")),
    menu: { group: "company", icon: Banknote, area: "expenses" },
  }),
  newPaymentRun: defineScreen({
    path: "new-payment-run",
    title: { en: "New payment run", it: "Nuova distinta" },
    permission: "payments.manage",
    component: lazy(() => import("./runs/new-run-screen.tsx")),
  }),
  paymentRun: defineScreen({
    path: "payments/:id",
    title: { en: "Payment run", it: "Distinta" },
    permission: "payments.manage",
    component: lazy(() => import("./runs/run-screen.tsx")),
  }),
  paymentSettings: defineScreen({
    path: "settings/payments",
    title: { en: "Bank and accounting", it: "Banca e contabilità" },
    permission: "payments.manage",
    component: lazy(() => import("./settings/payment-settings-screen.tsx")),
    menu: { group: "moneySettings", icon: Landmark, area: "expenses" },
  }),
  taxFreeLimits: defineScreen({
    path: "settings/tax-free-limits",
    title: { en: "Tax-free limits", it: "Limiti di esenzione" },
    permission: "payments.manage",
    component: lazy(() => import("./settings/limits-screen.tsx")),
    menu: { group: "moneySettings", icon: Scale, area: "trips" },
  }),
  bankAccount: defineScreen({
    path: "bank-account/:memberId?",
    title: { en: "Bank account", it: "Conto bancario" },
    permission: "bankAccounts.manage",
    component: lazy(() => import("./settings/bank-account-screen.tsx")),
  }),
  accountsToConfirm: defineScreen({
    path: "accounts-to-confirm",
    title: { en: "Bank accounts to confirm", it: "Conti da confermare" },
    permission: "bankAccounts.manage",
    forOthers: true,
    component: lazy(() => import("./settings/accounts-to-confirm-screen.tsx")),
  }),
  reimbursements: defineScreen({
    path: "reimbursements",
    title: { en: "Reimbursements", it: "Rimborsi" },
    permission: "payments.view",
    component: lazy(() => import("./reimbursements-screen.tsx")),
  }),
  reimbursement: defineScreen({
    path: "reimbursements/:id",
    title: { en: "Reimbursement", it: "Rimborso" },
    permission: "payments.view",
    component: lazy(() => import("./reimbursement-screen.tsx")),
  }),
};
