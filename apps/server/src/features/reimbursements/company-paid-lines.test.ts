import { refusalOf } from "@hr/testing/api-user";
import { anExpense, readExpense, VOID_EXPENSE } from "@hr/testing/expenses";
import { draftStatement, rechargedToGlobex } from "@hr/testing/recharge";
import {
  amend,
  approvedExpenses,
  aRun,
  CANCEL_RUN,
  duePayments,
  paidExpenses,
  payEveryone,
  readRun,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";

const HOTEL = { category: "Lodging", amount: 440_00, paidBy: "companyCard" };

test("a hotel on a company card is not reimbursed", async ({ company }) => {
  await approvedExpenses(company, HOTEL, { amount: 38_50 });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 38_50 }]);
});

test("a hotel on a company card is recharged", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, HOTEL);

  expect(await draftStatement(company.hr, scope)).toEqual({ total: 440_00 });
});

test("an edit that does not say who paid keeps the company card", async ({ company: { employee } }) => {
  const hotel = await anExpense(employee, HOTEL);

  await anExpense(employee, { ...hotel, paidBy: undefined, prepaid: false });

  expect(await readExpense(employee, hotel, "paidBy prepaid")).toEqual({ paidBy: "companyCard", prepaid: false });
});

test("the journal holds an expense whoever paid it", async ({ server, company }) => {
  await setUpPayments(company);
  const train = { category: "Trains and flights", date: "2026-11-03", amount: 68_00, prepaid: true };
  await approvedExpenses(company, { amount: 38_50 }, HOTEL, train);

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Meals|38.50|",
    "Bank||38.50",
    "Lodging|440.00|",
    "Company cards||440.00",
    "Trains and flights|68.00|",
    "Prepaid by the company||68.00",
  ]);
});

test("a run that pays nobody needs no bank account", async ({ company }) => {
  await approvedExpenses(company, HOTEL);

  const run = await readRun(company.hr, await payEveryone(company.hr), "total people companyPaidExpenses");

  expect(run).toEqual({ total: 0, people: 0, companyPaidExpenses: 1 });
});

test("an expense is booked once", async ({ company }) => {
  await paidExpenses(company, HOTEL);

  expect((await refusalOf(aRun(company.hr))).code).toBe("NOTHING_TO_PAY");
});

test("what a cancelled run had booked goes into the next", async ({ server, company }) => {
  await approvedExpenses(company, HOTEL);

  await company.hr.send(CANCEL_RUN, { id: await aRun(company.hr) });

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toContain("Lodging|440.00|");
});

test("a run cannot be cancelled once a later one has corrected its journal", async ({ company }) => {
  const [hotel] = await approvedExpenses(company, HOTEL);
  const id = await aRun(company.hr);
  await amend(company.hr, hotel, { amount: 400_00 });
  await aRun(company.hr);

  expect((await refusalOf(company.hr.send(CANCEL_RUN, { id }))).code).toBe("RUN_FOLLOWED");
});

test("a booked expense that is voided is reversed", async ({ server, company }) => {
  const [hotel] = await paidExpenses(company, HOTEL);

  await company.hr.send(VOID_EXPENSE, hotel);

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Lodging||440.00",
    "Company cards|440.00|",
  ]);
});

test("a reimbursed expense that the card had paid is owed back, and costs the company once", async ({
  server,
  company,
}) => {
  const [hotel] = await paidExpenses(company, { ...HOTEL, paidBy: "employee" });

  await amend(company.hr, hotel, { paidBy: "companyCard" });

  expect(await journalOf(server, company.hr, await aRun(company.hr))).toEqual([
    "Lodging||440.00",
    "Owed by employees|440.00|",
    "Lodging|440.00|",
    "Company cards||440.00",
  ]);
});
