import { refusalOf } from "@hr/testing/api-user";
import { anExpense, aPolicy, categoryNamed, readExpense, submitExpense } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { draftLines, rechargedToGlobex } from "@hr/testing/recharge";
import { approvedExpenses, aRun, setUpPayments } from "@hr/testing/reimbursements";
import { reportOf } from "@hr/testing/reports";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";

async function aHotelWithDinner(user, hotel = {}) {
  return {
    category: "Lodging",
    amount: 150_00,
    splits: [{ categoryId: await categoryNamed(user, "Meals"), amount: 50_00 }],
    ...hotel,
  };
}

test("a report and the journal divide a converted amount alike", async ({ server, company }) => {
  const { hr } = company;
  await setUpPayments(company);
  await approvedExpenses(company, await aHotelWithDinner(hr, { currency: "USD", rateOverride: "0.93335" }));

  const { groups } = await reportOf(hr, {
    type: "expenses",
    groupBy: "category",
    start: "2026-11-01",
    end: "2026-11-30",
  });

  expect(Object.fromEntries(groups.map(({ name, figures }) => [name, figures[0]]))).toEqual({
    Lodging: 93_33,
    Meals: 46_67,
  });
  expect(await journalOf(server, hr, await aRun(hr))).toEqual(["Lodging|93.33|", "Meals|46.67|", "Bank||140.00"]);
});

test("a category's limit measures its part of a split expense", async ({ company: { hr, employee } }) => {
  await aPolicy(hr, { categoryId: await categoryNamed(hr, "Lodging"), itemLimit: 120_00 });
  await aPolicy(hr, { categoryId: await categoryNamed(hr, "Meals"), itemLimit: 45_00 });
  const hotel = await anExpense(employee, await aHotelWithDinner(hr, { note: "With the customer" }));

  await submitExpense(employee, hotel);

  expect(await readExpense(employee, hotel, "warnings { limit }")).toEqual({ warnings: [{ limit: 45_00 }] });
});

test("each customer is recharged only the part on their project", async ({ company }) => {
  const { hr } = company;
  const customerId = await aCustomer(hr, { name: "Initech" });
  const splits = [
    { categoryId: await categoryNamed(hr, "Meals"), projectId: await aProject(hr, { customerId }), amount: 30_00 },
  ];

  const { scope } = await rechargedToGlobex(company, { amount: 100_00, splits });

  expect(await draftLines(hr, scope, "amount projectName")).toEqual([{ amount: 70_00, projectName: "" }]);
  expect(await draftLines(hr, { ...scope, customerId }, "amount")).toEqual([{ amount: 30_00 }]);
});

test("parts that leave nothing of the amount are refused", async ({ company: { employee } }) => {
  const refusal = await refusalOf(anExpense(employee, await aHotelWithDinner(employee, { amount: 50_00 })));

  expect(refusal.code).toBe("SPLITS_ABOVE_AMOUNT");
});

test("a part cannot go to another organisation's project", async ({ server, company: { employee } }) => {
  const projectId = await aProject((await aCompany(server)).hr);
  const splits = [{ categoryId: await categoryNamed(employee, "Meals"), projectId, amount: 5_00 }];

  expect((await refusalOf(anExpense(employee, { splits }))).code).toBe("NOT_ALLOWED");
});
