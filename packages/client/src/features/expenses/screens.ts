import { EMPLOYEE_ROLES, HR_ROLES } from "@hr/rules/accounts/roles";
import Car from "lucide-react-native/icons/car";
import Coins from "lucide-react-native/icons/coins";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import Tags from "lucide-react-native/icons/tags";
import { defineScreen } from "../../navigation/define-screen.ts";

export const expensesScreens = {
  expenses: defineScreen({
    path: "expenses",
    title: { en: "Expenses", it: "Spese" },
    roles: EMPLOYEE_ROLES,
    menu: { group: "work", icon: ReceiptText },
  }),
  expense: defineScreen({
    path: "expense/:id?",
    title: { en: "Expense", it: "Spesa" },
    roles: EMPLOYEE_ROLES,
  }),
  amendExpense: defineScreen({
    path: "expense/:id/amend",
    title: { en: "Amend expense", it: "Rettifica spesa" },
    roles: HR_ROLES,
  }),
  expenseReports: defineScreen({
    path: "expense-reports",
    title: { en: "Expense reports", it: "Note spese" },
    roles: EMPLOYEE_ROLES,
  }),
  expenseReport: defineScreen({
    path: "expense-reports/:id",
    title: { en: "Expense report", it: "Nota spese" },
    roles: EMPLOYEE_ROLES,
  }),
  editExpenseReport: defineScreen({
    path: "edit-expense-report/:id?",
    title: { en: "Pick expenses", it: "Scegli le spese" },
    roles: EMPLOYEE_ROLES,
  }),
  expenseCategories: defineScreen({
    path: "settings/expense-categories",
    title: { en: "Expense categories", it: "Categorie di spesa" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Tags },
  }),
  expensePolicies: defineScreen({
    path: "settings/expense-policies",
    title: { en: "Expense policies", it: "Regole di spesa" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Scale },
  }),
  mileageRates: defineScreen({
    path: "settings/mileage-rates",
    title: { en: "Mileage rates", it: "Tariffe chilometriche" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Car },
  }),
  currencyRates: defineScreen({
    path: "settings/currency-rates",
    title: { en: "Exchange rates", it: "Cambi" },
    roles: HR_ROLES,
    menu: { group: "moneySettings", icon: Coins },
  }),
};
