import { randomUUID } from "node:crypto";
import { refusalOf } from "@hr/testing/api-user";
import {
  anExpense,
  categoryNamed,
  DELETE_EXPENSE,
  readExpense,
  SAVE_CATEGORY,
  SAVE_EXPENSE,
  submitExpense,
} from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { aReceipt } from "@hr/testing/receipts";
import { aClosedTrip, anApprovedTrip, aPrepaidHotel, aTripRequest } from "@hr/testing/trips";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

test("a repeated write makes one expense, and an identical one entered on purpose a second", async ({
  company: { employee },
}) => {
  const variables = {
    write: employee.newWrite(),
    input: { id: randomUUID(), date: "2027-03-01", amount: 1840, currency: "EUR" },
  };

  await employee.send(SAVE_EXPENSE, variables);
  await employee.send(SAVE_EXPENSE, variables);
  await anExpense(employee, { amount: 1840, category: null });

  expect(await employee.send("{ expenseGroups { total } }")).toEqual([{ total: 3680 }]);
});

test("a stale edit does not overwrite a newer one", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await anExpense(employee, { ...expense, amount: 2000 });

  expect((await refusalOf(anExpense(employee, { ...expense, amount: 3000 }))).code).toBe("STALE_EDIT");
});

test("a submitted expense cannot be edited", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await submitExpense(employee, expense);

  expect((await refusalOf(anExpense(employee, { ...expense, amount: 3000 }))).code).toBe("EXPENSE_LOCKED");
});

test("a draft with a receipt can be deleted", async ({ company: { employee } }) => {
  const expense = await anExpense(employee);
  await aReceipt(employee, expense);

  await employee.send(DELETE_EXPENSE, { write: employee.newWrite(), id: expense.id });

  expect(await employee.send("{ recentExpenses { id } }")).toEqual([]);
});

test("a project's customer wins over the one chosen", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr, { customerId: await aCustomer(hr, { name: "Alpina" }) });

  const expense = await anExpense(employee, { projectId, customerId: await aCustomer(hr, { name: "Tevere" }) });

  expect(await readExpense(employee, expense, "customer { name }")).toEqual({ customer: { name: "Alpina" } });
});

test("another organisation's project is refused", async ({ server, company: { hr } }) => {
  const projectId = await aProject((await aCompany(server)).hr);

  expect((await refusalOf(anExpense(hr, { projectId }))).code).toBe("NOT_ALLOWED");
});

test("an archived category takes no new expense", async ({ company: { hr, employee } }) => {
  await hr.send(SAVE_CATEGORY, { input: { id: await categoryNamed(hr, "Taxi"), name: "Taxi", active: false } });

  expect(await refusalOf(anExpense(employee, { category: "Taxi" }))).toMatchObject({
    code: "CHOICE_ARCHIVED",
    field: "categoryId",
  });
});

test("a trip that is not approved takes no expense", async ({ company: { employee } }) => {
  const tripId = await aTripRequest(employee);

  expect(await refusalOf(anExpense(employee, { tripId }))).toMatchObject({ code: "TRIP_NOT_OPEN", field: "tripId" });
});

test("a colleague's trip takes no expense", async ({ company }) => {
  const tripId = await anApprovedTrip(company);

  expect((await refusalOf(anExpense(company.colleague, { tripId }))).code).toBe("NOT_ALLOWED");
});

test("an expense for a closed trip is kept as a draft without it, and says so", async ({ company }) => {
  const { employee } = company;
  const tripId = await aClosedTrip(company);

  const expense = await anExpense(employee, { tripId });

  expect(await readExpense(employee, expense, "status trip { id } missedTrip")).toEqual({
    status: "draft",
    trip: null,
    missedTrip: true,
  });
});

test("a trip's prepaid item takes a note, but keeps its amount and stays prepaid", async ({ company }) => {
  const { employee } = company;
  await anApprovedTrip(company, { prepaidItems: [await aPrepaidHotel(employee, 420_00)] });
  const [item] = await employee.send("{ recentExpenses { id editedFrom: revision } }");

  await anExpense(employee, { ...item, amount: 900_00, prepaid: false, note: "Two nights" });

  expect(await readExpense(employee, item, "amount prepaid note")).toEqual({
    amount: 420_00,
    prepaid: true,
    note: "Two nights",
  });
});
