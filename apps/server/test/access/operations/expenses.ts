import { stepOf } from "@hr/testing/approvals";
import {
  aCurrencyRate,
  AMEND_EXPENSE,
  aMileageRate,
  anExpense,
  aPolicy,
  aReport,
  aSubmittedReport,
  categoryNamed,
  DELETE_EXPENSE,
  DELETE_REPORT,
  SAVE_CATEGORY,
  SAVE_CURRENCY_RATE,
  SAVE_EXPENSE,
  SAVE_MILEAGE_RATE,
  SAVE_POLICY,
  SAVE_REPORT,
  SEND_BACK_EXPENSES,
  SUBMIT_EXPENSE,
  SUBMIT_REPORT,
  submitExpense,
  VOID_EXPENSE,
} from "@hr/testing/expenses";
import { approvedExpenses } from "@hr/testing/reimbursements";
import { ANY_EMPLOYEE, ANY_HR, only, OWNER_MANAGER_AND_HR, withFinance } from "../answers.ts";

const aDraft = async ({ employee }) => ({ id: (await anExpense(employee)).id });
const aDraftReport = async ({ employee }) => ({ id: await aReport(employee, [await anExpense(employee)]) });
const aWaitingReport = async ({ employee }) => ({ id: await aSubmittedReport(employee, [await anExpense(employee)]) });

export const operations = {
  expenses: { answers: ANY_EMPLOYEE, document: "{ expenses { items { memberId } } }", arrange: aDraft },
  expenseGroups: { answers: ANY_EMPLOYEE, document: "{ expenseGroups { total } }" },
  recentExpenses: { answers: ANY_EMPLOYEE, document: "{ recentExpenses { memberId } }", arrange: aDraft },
  expenseOptions: { answers: ANY_EMPLOYEE, document: "{ expenseOptions { trips { id } } }" },
  expense: {
    answers: withFinance(OWNER_MANAGER_AND_HR),
    document: "query ($id: Id!) { expense(id: $id) { amount } }",
    arrange: aDraft,
  },
  saveExpense: {
    answers: only("owner"),
    document: SAVE_EXPENSE,
    arrange: async ({ employee }) => ({ owner: employee, input: await anExpense(employee, { category: null }) }),
    // Everyone but its owner saves a new expense under its id.
    variables: ({ owner, input }, caller) => ({
      write: caller.newWrite(),
      input: caller === owner ? input : { ...input, editedFrom: null },
    }),
  },
  deleteExpense: {
    answers: only("owner"),
    document: DELETE_EXPENSE,
    arrange: aDraft,
    variables: ({ id }, caller) => ({ write: caller.newWrite(), id }),
  },
  submitExpense: { answers: only("owner"), document: SUBMIT_EXPENSE, arrange: aDraft },
  amendExpense: {
    answers: only("hr", "siteHr"),
    document: AMEND_EXPENSE,
    async arrange({ employee }) {
      const expense = await anExpense(employee);
      await submitExpense(employee, expense);
      return { input: { ...expense, amount: 1480 }, reason: "Typing error" };
    },
  },
  voidExpense: {
    answers: only("hr", "siteHr"),
    document: VOID_EXPENSE,
    arrange: async (company) => ({ id: (await approvedExpenses(company, {}))[0].id }),
  },

  expenseReports: {
    answers: withFinance(ANY_EMPLOYEE),
    document: "{ expenseReports(ofOthers: true) { items { memberId } } }",
    arrange: aWaitingReport,
  },
  expenseReport: {
    answers: withFinance(OWNER_MANAGER_AND_HR),
    document: "query ($id: Id!) { expenseReport(id: $id) { total } }",
    arrange: aWaitingReport,
  },
  saveExpenseReport: {
    answers: only("owner"),
    document: SAVE_REPORT,
    arrange: aDraft,
    variables: ({ id }) => ({ input: { title: "March", expenseIds: [id] } }),
  },
  sendBackExpenses: {
    answers: only("manager", "hr", "siteHr"),
    document: SEND_BACK_EXPENSES,
    async arrange({ employee, manager }) {
      const lines = [await anExpense(employee), await anExpense(employee)];
      return { stepId: await stepOf(manager, await aSubmittedReport(employee, lines)), expenseIds: [lines[0].id] };
    },
  },
  submitExpenseReport: { answers: only("owner"), document: SUBMIT_REPORT, arrange: aDraftReport },
  deleteExpenseReport: { answers: only("owner"), document: DELETE_REPORT, arrange: aDraftReport },

  expenseCategories: { answers: withFinance(ANY_EMPLOYEE), document: "{ expenseCategories { id } }" },
  saveExpenseCategory: {
    answers: only("hr"),
    document: SAVE_CATEGORY,
    arrange: async ({ hr }) => ({ input: { id: await categoryNamed(hr, "Meals"), name: "Food" } }),
  },
  expensePolicies: { answers: ANY_HR, document: "{ expensePolicies { items { id } } }" },
  saveExpensePolicy: {
    answers: only("hr"),
    document: SAVE_POLICY,
    arrange: async ({ hr }) => ({ input: { id: await aPolicy(hr), itemLimit: 5000 } }),
  },
  deleteExpensePolicy: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { deleteExpensePolicy(id: $id) }",
    arrange: async ({ hr }) => ({ id: await aPolicy(hr) }),
  },

  exchangeRate: { answers: ANY_EMPLOYEE, document: `{ exchangeRate(currency: "USD", date: "2027-03-01") }` },
  currencyRates: { answers: ANY_HR, document: "{ currencyRates { items { id } } }" },
  saveCurrencyRate: {
    answers: only("hr"),
    document: SAVE_CURRENCY_RATE,
    arrange: async ({ hr }) => ({
      input: { id: await aCurrencyRate(hr), currency: "USD", rate: "0.9", date: "2027-03-01" },
    }),
  },
  deleteCurrencyRate: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { deleteCurrencyRate(id: $id) }",
    arrange: async ({ hr }) => ({ id: await aCurrencyRate(hr) }),
  },
  mileageRates: { answers: ANY_HR, document: "{ mileageRates { items { id } } }" },
  saveMileageRate: {
    answers: only("hr"),
    document: SAVE_MILEAGE_RATE,
    arrange: async ({ hr }) => ({
      input: { id: await aMileageRate(hr), vehicle: "Car", perKm: "0.42", validFrom: "2027-01-01" },
    }),
  },
  deleteMileageRate: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { deleteMileageRate(id: $id) }",
    arrange: async ({ hr }) => ({ id: await aMileageRate(hr) }),
  },
  rateFeedEnabled: { answers: ANY_HR, document: "{ rateFeedEnabled }" },
  switchRateFeed: { answers: ANY_HR, document: "mutation { switchRateFeed(enabled: false) }" },
};
