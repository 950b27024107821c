import { aCurrencyRate, anExpense, aReport } from "./expenses.ts";

export const EXPORT_REPORT =
  "mutation ($id: Id!, $format: ExpenseReportFormat!) { exportExpenseReport(id: $id, format: $format) }";

/** Three expenses of USD 10.05 at 0.9: 9.05 each and 27.15 in all, where rounding the sum would give 27.14. */
export async function aReportOfThree({ hr, employee }) {
  const date = "2026-11-02";
  await aCurrencyRate(hr, { currency: "USD", rate: "0.9", date });
  const expenses = [];
  for (const merchant of ["Bakery", "Diner", "Kiosk"]) {
    expenses.push(await anExpense(employee, { merchant, date, amount: 10_05, currency: "USD" }));
  }
  return aReport(employee, expenses, "Boston");
}
