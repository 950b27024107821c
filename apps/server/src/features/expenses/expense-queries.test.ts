import { anExpense, categoryNamed, submitExpense } from "@hr/testing/expenses";
import { aProject } from "@hr/testing/organisation";
import { approvedExpenses, paidExpenses } from "@hr/testing/reimbursements";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const EXPENSES = `query ($groupBy: ExpenseGrouping! = month, $filter: ExpenseFilter! = {}) {
  expenses(groupBy: $groupBy, filter: $filter) { items { merchant } }
}`;

async function merchants(user, variables) {
  return (await user.send(EXPENSES, variables)).items.map(({ merchant }) => merchant);
}

test("each month has its total, of the member's own expenses", async ({ company: { employee, colleague } }) => {
  await anExpense(employee, { date: "2027-02-28", amount: 1000 });
  await anExpense(employee, { date: "2027-03-01", amount: 2000 });
  await anExpense(employee, { date: "2027-03-31", amount: 3000 });
  await anExpense(colleague);

  expect(await employee.send("{ expenseGroups { key total } }")).toEqual([
    { key: "2027-02", total: 1000 },
    { key: "2027-03", total: 5000 },
  ]);
});

test.for([
  ["approved", "Due"],
  ["reimbursed", "Paid"],
])("the filter for %s expenses tells paid from unpaid", async ([status, merchant], { company }) => {
  await paidExpenses(company, { merchant: "Paid" });
  await approvedExpenses(company, { merchant: "Due" });

  expect(await merchants(company.employee, { filter: { status } })).toEqual([merchant]);
});

test("expenses without a trip have a total of their own", async ({ company }) => {
  const tripId = await anApprovedTrip(company);
  await anExpense(company.employee, { amount: 1000 });
  await anExpense(company.employee, { amount: 2000, tripId });

  expect(await company.employee.send("{ expenseGroups(groupBy: trip) { key total } }")).toEqual([
    { key: "", total: 1000 },
    { key: tripId, total: 2000 },
  ]);
});

test("a project's expenses come together, and those with none last", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr);
  await anExpense(employee, { date: "2027-03-01", merchant: "First", projectId });
  await anExpense(employee, { date: "2027-03-02", merchant: "Loose" });
  await anExpense(employee, { date: "2027-03-03", merchant: "Second", projectId });

  expect(await merchants(employee, { groupBy: "project" })).toEqual(["Second", "First", "Loose"]);
});

async function aDraftAtABarAndASubmittedCab(employee) {
  await anExpense(employee, { date: "2027-03-01", merchant: "Bar" });
  const cab = { date: "2027-03-05", merchant: "Cab", category: "Taxi", note: "To the airport" };
  await submitExpense(employee, await anExpense(employee, cab));
}

test.for([
  [{ search: "AIRPORT" }, "Cab"],
  [{ status: "draft" }, "Bar"],
  [{ start: "2027-03-05" }, "Cab"],
  [{ end: "2027-03-04" }, "Bar"],
])("the filter %o leaves only the %s", async ([filter, merchant], { company: { employee } }) => {
  await aDraftAtABarAndASubmittedCab(employee);

  expect(await merchants(employee, { filter })).toEqual([merchant]);
});

test("a category narrows the list to its expenses", async ({ company: { employee } }) => {
  await aDraftAtABarAndASubmittedCab(employee);

  expect(await merchants(employee, { filter: { categoryId: await categoryNamed(employee, "Taxi") } })).toEqual(["Cab"]);
});
