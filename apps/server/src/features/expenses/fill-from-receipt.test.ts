import { SUGGESTED_FIELDS } from "@hr/rules/expenses/expense";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { aReceipt, LUNCH_PHOTO, PHOTO } from "@hr/testing/receipts";
import { expect, vi } from "vitest";
import { test } from "../../../test/fixtures.ts";

const allBut = (typed) => SUGGESTED_FIELDS.filter((field) => field !== typed);

async function aScan(user, photo, draft = {}) {
  const expense = await anExpense(user, { amount: null, untouched: SUGGESTED_FIELDS, ...draft });
  await aReceipt(user, expense, photo);
  return expense;
}

test("a photo fills in its draft", async ({ server, company: { employee } }) => {
  const expense = await aScan(employee, LUNCH_PHOTO, { currency: "USD" });

  await server.runJobs();

  expect(await readExpense(employee, expense, "amountBase currency date merchant receipts { reading }")).toEqual({
    amountBase: 23_50,
    currency: "EUR",
    date: "2026-03-14",
    merchant: "Trattoria del Ponte",
    receipts: [{ reading: "read" }],
  });
});

test("a typed amount is not overwritten", async ({ server, company: { employee } }) => {
  const expense = await aScan(employee, LUNCH_PHOTO, { amount: 20_00, untouched: allBut("amount") });

  await server.runJobs();

  expect(await readExpense(employee, expense, "amount date")).toEqual({ amount: 20_00, date: "2026-03-14" });
});

test("an edit from before the reading is accepted, and keeps the suggestions", async ({ server, company }) => {
  const expense = await aScan(company.employee, LUNCH_PHOTO);
  await server.runJobs();

  await anExpense(company.employee, { ...expense, merchant: "Da Mario", untouched: allBut("merchant") });

  expect(await readExpense(company.employee, expense, "amount merchant")).toEqual({
    amount: 23_50,
    merchant: "Da Mario",
  });
});

test("an expense that was submitted before the reading stays as submitted", async ({ server, company }) => {
  const expense = await aScan(company.employee, LUNCH_PHOTO, { amount: 20_00, untouched: allBut("amount") });
  await submitExpense(company.employee, expense);

  await server.runJobs();

  expect(await readExpense(company.employee, expense, "date merchant")).toEqual({ date: "2027-03-01", merchant: "" });
});

test("the category is the one that this person chose for the merchant", async ({ server, company }) => {
  await anExpense(company.employee, { merchant: "TRATTORIA DEL PONTE SRL", category: "Other" });
  await anExpense(company.manager, { merchant: "Trattoria del Ponte", category: "Taxi" });
  const expense = await aScan(company.employee, LUNCH_PHOTO);

  await server.runJobs();

  expect(await readExpense(company.employee, expense, "category { name }")).toEqual({ category: { name: "Other" } });
});

test("a photo on which the reader fails stays attached, marked unreadable", async ({ server, company }) => {
  vi.spyOn(server.runtime.receiptReader, "read").mockRejectedValueOnce(new Error("Out of time"));
  const expense = await aScan(company.employee, LUNCH_PHOTO);

  await server.runJobs();

  expect(await readExpense(company.employee, expense, "amount receipts { reading }")).toEqual({
    amount: null,
    receipts: [{ reading: "unreadable" }],
  });
});

test("a second photo fills in what an unreadable one left empty", async ({ server, company: { employee } }) => {
  const expense = await aScan(employee, PHOTO);
  await aReceipt(employee, expense, LUNCH_PHOTO);

  await server.runJobs();

  expect(await readExpense(employee, expense, "amount")).toEqual({ amount: 23_50 });
});
