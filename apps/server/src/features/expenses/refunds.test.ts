import { refusalOf } from "@hr/testing/api-user";
import { aWorkflow } from "@hr/testing/approvals";
import { aCurrencyRate, anExpense, readExpense, VOID_EXPENSE } from "@hr/testing/expenses";
import { draftStatement, rechargedToGlobex } from "@hr/testing/recharge";
import { approvedExpenses, aRun, duePayments, setUpPayments } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";

test("a refund comes off its report and its payment", async ({ company }) => {
  const [ticket] = await approvedExpenses(company, { amount: 89_00 }, { amount: -22_25 });

  const { reportId } = await readExpense(company.hr, ticket, "reportId");

  const report = await company.hr.send("query ($reportId: Id!) { expenseReport(id: $reportId) { total } }", {
    reportId,
  });
  expect(report).toEqual({ total: 66_75 });
  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 66_75 }]);
});

test("a refund by itself is owed back, and takes its VAT out of the books", async ({ server, company }) => {
  await setUpPayments(company);

  await approvedExpenses(company, { amount: -22_00, vat: 2_00 });

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Meals||20.00",
    "Input VAT||2.00",
    "Owed by employees|22.00|",
  ]);
});

test("a refund is credited to the customer", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, { amount: 89_00 }, { amount: -22_25 });

  expect(await draftStatement(company.hr, scope)).toEqual({ total: 66_75 });
});

test("a refund in another currency rounds as its purchase does", async ({ company: { hr, employee } }) => {
  await aCurrencyRate(hr, { rate: "0.9" });

  const refund = await anExpense(employee, { amount: -10_05, currency: "USD" });

  expect(await readExpense(employee, refund, "amountBase")).toEqual({ amountBase: -9_05 });
});

test("nobody pays an employee more by voiding their refund", async ({ company }) => {
  const [refund] = await approvedExpenses(company, { amount: -22_25 });

  expect((await refusalOf(company.hr.send(VOID_EXPENSE, refund))).code).toBe("REFUND_NOT_VOIDABLE");
});

test("a refund to the company does not spare a large claim its second approver", async ({ company }) => {
  await aWorkflow(company.hr, "expense", [{ kind: "manager" }, { kind: "hr", amountOver: 500_00 }]);

  const [claim] = await approvedExpenses(company, { amount: 600_00 }, { amount: -200_00, prepaid: true });

  expect(await readExpense(company.hr, claim, "status")).toEqual({ status: "submitted" });
});
