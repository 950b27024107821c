import { refusalOf } from "@hr/testing/api-user";
import { aCurrencyRate, aMileageRate, anExpense, JOURNEY, readExpense, submitExpense } from "@hr/testing/expenses";
import { approvedExpenses, duePayments } from "@hr/testing/reimbursements";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const INVERTED_YEN = { amount: 1250, currency: "JPY", rateOverride: "163.40" };

test("a queued draft with an impossible rate is kept, without a price", async ({ company: { employee } }) => {
  const expense = await anExpense(employee, INVERTED_YEN);

  expect(await readExpense(employee, expense, "amount amountBase")).toEqual({ amount: 1250, amountBase: null });
});

test("an expense with an impossible rate cannot be submitted", async ({ company: { employee } }) => {
  const refusal = await refusalOf(submitExpense(employee, await anExpense(employee, INVERTED_YEN)));

  expect(refusal).toMatchObject({ code: "RATE_IMPOSSIBLE", field: "rateOverride" });
});

test("HR cannot enter the yen's rate as the bank quotes it", async ({ company: { hr } }) => {
  const refusal = await refusalOf(aCurrencyRate(hr, { currency: "JPY", rate: "163.40" }));

  expect(refusal).toMatchObject({ code: "RATE_IMPOSSIBLE", field: "rate" });
});

test("the approver is warned of an expense far outside its trip", async ({ company }) => {
  const expense = await anExpense(company.employee, { date: "2027-01-10", tripId: await anApprovedTrip(company) });

  await submitExpense(company.employee, expense);

  expect(await readExpense(company.manager, expense, "warnings { kind }")).toEqual({
    warnings: [{ kind: "outsideTrip" }],
  });
});

test("mileage is paid although Prepaid was switched on before it was chosen", async ({ company }) => {
  await aMileageRate(company.hr);

  await approvedExpenses(company, { category: "Mileage", journey: JOURNEY, prepaid: true });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 96_00 }]);
});
