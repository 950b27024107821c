import { EXPORT_REPORT } from "@hr/testing/expense-export";
import { anExpense, aSubmittedReport } from "@hr/testing/expenses";
import { OWNER_MANAGER_AND_HR, withFinance } from "../answers.ts";

export const operations = {
  exportExpenseReport: {
    answers: withFinance(OWNER_MANAGER_AND_HR),
    document: EXPORT_REPORT,
    arrange: async ({ employee }) => ({
      id: await aSubmittedReport(employee, [await anExpense(employee)]),
      format: "pdf",
    }),
  },
};
