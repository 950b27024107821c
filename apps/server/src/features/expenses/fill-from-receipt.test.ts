import { SUGGESTED_FIELDS } from "@hr/rules/expenses/expense";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { aPdfSaying } from "@hr/testing/pdf-files";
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
    date: "2027-02-26",
    merchant: "Trattoria del Ponte",
    receipts: [{ reading: "read" }],
  });
});

test("a typed amount is not overwritten", async ({ server, company: { employee } }) => {
  const expense = await aScan(employee, LUNCH_PHOTO, { amount: 20_00, untouched: allBut("amount") });

  await server.runJobs();

  expect(await readExpense(employee, expense, "amount date")).toEqual({ amount: 20_00, date: "2027-02-26" });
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

test("a PDF's text fills in its draft, with VAT and payment method", async ({ server, company: { employee } }) => {
  const pdf = await aPdfSaying(
    "Hotel Belvedere\nP.IVA 01234567897\nFattura 12 del 20/02/2027\nImponibile 100,00\nIVA 10% 10,00\nTotale 110,00\nContanti 110,00",
  );
  const expense = await aScan(employee, await pdf.save());

  await server.runJobs();

  expect(await readExpense(employee, expense, "amount vat vatCountry paymentMethod date merchant")).toEqual({
    amount: 110_00,
    vat: 10_00,
    vatCountry: "IT",
    paymentMethod: "cash",
    date: "2027-02-20",
    merchant: "Hotel Belvedere",
  });
});

test("a seller gets the name that a colleague gave its VAT number", async ({ server, company }) => {
  const receipt = await (await aPdfSaying("EFFEGI SRL\nP.IVA 01234567897\nTotale 9,00")).save();
  await aScan(company.colleague, receipt, { merchant: "Da Gino", untouched: allBut("merchant") });
  await server.runJobs();

  const expense = await aScan(company.employee, receipt);
  await server.runJobs();

  expect(await readExpense(company.employee, expense, "merchant")).toEqual({ merchant: "Da Gino" });
});

test("version 1's app is told only of the untouched fields that it knows", async ({ company: { employee } }) => {
  const expense = await anExpense(employee, { untouched: ["date", "vat"] });

  expect(await readExpense(employee, expense, "untouched untouchedFields")).toEqual({
    untouched: ["date"],
    untouchedFields: ["date", "vat"],
  });
});
