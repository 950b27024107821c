import { matchesFilter } from "@hr/rules/expenses/listing";
import { aMileageRate, anExpense, submitExpense, JOURNEY } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const EXPENSES = `query ($filter: ExpenseFilter!) {
  expenses(filter: $filter) {
    items {
      date status merchant note journey { from to } category { id name } project { name } customer { name } trip { name }
    }
  }
}`;

test("the server's query and the rule for queued expenses filter alike", async ({ company }) => {
  const { hr, employee } = company;
  const projectId = await aProject(hr, { name: "Apollo", customerId: await aCustomer(hr, { name: "Alpina" }) });
  await aMileageRate(hr);
  await anExpense(employee, { date: "2027-02-01", merchant: "Caffè ÈLITE", note: "100% work", projectId });
  await anExpense(employee, { date: "2027-02-02", category: "Mileage", amount: null, journey: JOURNEY });
  await anExpense(employee, { date: "2027-03-01", tripId: await anApprovedTrip(company, { destination: "Lyon" }) });
  await submitExpense(employee, await anExpense(employee, { date: "2027-02-03" }));
  const { items: all } = await employee.send(EXPENSES, { filter: {} });
  const searches = ["èlite", " CAFFÈ ", "%", "parma", "mileage", "apollo", "alpina", "lyon", "work meals"];
  const others = [
    { status: "submitted" },
    { categoryId: all[0].category.id },
    { start: "2027-02-02", end: "2027-02-03" },
  ];

  for (const filter of [...searches.map((search) => ({ search })), ...others]) {
    const { items } = await employee.send(EXPENSES, { filter });

    expect(items).not.toEqual([]);
    expect(all.filter((expense) => matchesFilter(expense, filter))).toEqual(items);
  }
});
