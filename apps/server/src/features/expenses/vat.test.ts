import { refusalOf } from "@hr/testing/api-user";
import { anExpense, readExpense } from "@hr/testing/expenses";
import { approvedExpenses, aRun, setUpPayments } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { journalOf } from "../../../test/journal.ts";

const GERMAN_DINNER = {
  amount: 33_30,
  vatLines: [
    { rate: 7, amount: 1_40 },
    { rate: 19, amount: 1_90 },
  ],
  vatCountry: "DE",
  documentKind: "invoice",
};

test("the journal has a row for each rate of foreign VAT", async ({ server, company }) => {
  await setUpPayments(company);
  await approvedExpenses(company, GERMAN_DINNER);

  const columns = ["Account name", "Debit", "VAT rate", "VAT country", "Document type"];

  expect(await journalOf(server, company.hr, await aRun(company.hr), columns)).toEqual([
    "Meals|30.00|||Invoice",
    "Foreign VAT|1.40|7.00|DE|Invoice",
    "Foreign VAT|1.90|19.00|DE|Invoice",
    "Bank||||",
  ]);
});

test("an edit that knows only the total VAT keeps its rates and country", async ({ company: { employee } }) => {
  const { id, editedFrom } = await anExpense(employee, GERMAN_DINNER);

  await anExpense(employee, { id, editedFrom, amount: 33_30, vat: 3_30 });

  expect(await readExpense(employee, { id }, "amount vatLines { rate amount } vatCountry documentKind")).toEqual(
    GERMAN_DINNER,
  );
});

test("a new total VAT replaces the stored rates", async ({ company: { employee } }) => {
  const { id, editedFrom } = await anExpense(employee, GERMAN_DINNER);

  await anExpense(employee, { id, editedFrom, amount: 33_30, vat: 3_00 });

  expect(await readExpense(employee, { id }, "vat vatLines { rate }")).toEqual({ vat: 3_00, vatLines: [] });
});

test("more VAT than its rate can give is refused", async ({ company: { employee } }) => {
  const refusal = await refusalOf(anExpense(employee, { amount: 44_00, vatLines: [{ rate: 10, amount: 10_00 }] }));

  expect(refusal.code).toBe("VAT_ABOVE_RATE");
});
