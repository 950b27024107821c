import { can, canForOthers } from "@hr/rules/accounts/access";
import Car from "lucide-react-native/icons/car";
import Coins from "lucide-react-native/icons/coins";
import FileText from "lucide-react-native/icons/file-text";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import Tags from "lucide-react-native/icons/tags";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";
import ExpensesScreen from "./list/expenses-screen.tsx";

export const expensesScreens = {
  expenses: defineScreen({
    path: "expenses",
    title: { en: "Expenses", it: "Spese" },
    permission: "expenses.claim",
    component: ExpensesScreen,
    menu: { group: "work", icon: ReceiptText, area: "expenses" },
  }),
  expense: defineScreen({
    path: "expense/:id?",
    title: { en: "Expense", it: "Spesa" },
    permission: "expenses.view",
    component: lazy(() => import("./expense-screen.tsx")),
  }),
  amendExpense: defineScreen({
    path: "expense/:id/amend",
    title: { en: "Amend expense", it: "Rettifica spesa" },
    permission: "expenses.amend",
    component: lazy(() => import("./amendments/amend-screen.tsx")),
  }),
  expenseReports: defineScreen({
    path: "expense-reports",
    title: { en: "Expense reports", it: "Note spese" },
    permission: "expenses.view",
    component: lazy(() => import("./expense-reports/reports-screen.tsx")),
    // Whoever has an inbox comes to other people's reports through it, or through their own expenses.
    menu: {
      group: "company",
      icon: FileText,
      area: "expenses",
      isOffered: (member) => canForOthers(member, "expenses.view") && !can(member, "team.lead"),
    },
  }),
  expenseReport: defineScreen({
    path: "expense-reports/:id",
    title: { en: "Expense report", it: "Nota spese" },
    permission: "expenses.view",
    component: lazy(() => import("./expense-reports/report-screen.tsx")),
  }),
  editExpenseReport: defineScreen({
    path: "edit-expense-report/:id?",
    title: { en: "Pick expenses", it: "Scegli le spese" },
    permission: "expenses.claim",
    component: lazy(() => import("./expense-reports/edit-report-screen.tsx")),
  }),
  expenseCategories: defineScreen({
    path: "settings/expense-categories",
    title: { en: "Expense categories", it: "Categorie di spesa" },
    permission: "organisation.manage",
    component: lazy(() => import("./settings/categories-screen.tsx")),
    menu: { group: "moneySettings", icon: Tags, area: "expenses" },
  }),
  expensePolicies: defineScreen({
    path: "settings/expense-policies",
    title: { en: "Expense policies", it: "Regole di spesa" },
    permission: "organisation.manage",
    component: lazy(() => import("./settings/policies-screen.tsx")),
    menu: { group: "moneySettings", icon: Scale, area: "expenses" },
  }),
  mileageRates: defineScreen({
    path: "settings/mileage-rates",
    title: { en: "Mileage rates", it: "Tariffe chilometriche" },
    permission: "organisation.manage",
    component: lazy(() => import("./settings/mileage-rates-screen.tsx")),
    menu: { group: "moneySettings", icon: Car, area: "expenses" },
  }),
  currencyRates: defineScreen({
    path: "settings/currency-rates",
    title: { en: "Exchange rates", it: "Cambi" },
    permission: "organisation.manage",
    component: lazy(() => import("./settings/currency-rates-screen.tsx")),
    menu: { group: "moneySettings", icon: Coins, area: "expenses" },
  }),
};
