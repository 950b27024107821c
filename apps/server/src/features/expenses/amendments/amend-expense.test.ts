import { refusalOf } from "@hr/testing/api-user";
import { approve, waitingFor } from "@hr/testing/approvals";
import { aCurrencyRate, AMEND_EXPENSE, anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import { changePerson } from "@hr/testing/people";
import { aReceipt, PHOTO } from "@hr/testing/receipts";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const amend = (hr, input, receipt?) => hr.send(AMEND_EXPENSE, { input, receipt, reason: "As on the receipt" });

async function anApprovedExpense({ employee, manager }, details?) {
  const expense = await anExpense(employee, details);
  await approve(manager, await submitExpense(employee, expense));
  return expense;
}

test("an amendment keeps before, after, who and why", async ({ company }) => {
  const expense = await anApprovedExpense(company);

  await amend(company.hr, { ...expense, amount: 1480 });

  const fields = "status amendments { amendedByName reason before { amount } after { amount } }";
  expect(await readExpense(company.employee, expense, fields)).toEqual({
    status: "approved",
    amendments: [
      { amendedByName: "Hanna Human", reason: "As on the receipt", before: { amount: 1840 }, after: { amount: 1480 } },
    ],
  });
});

test("the employee is told of an amendment", async ({ company }) => {
  await amend(company.hr, { ...(await anApprovedExpense(company)), amount: 1480 });

  const notices = await noticesOf(company.employee);
  expect(notices.map(({ text }) => text)).toContain("Hanna Human amended one of your expenses");
});

test("increasing an approved amount needs approval again", async ({ company }) => {
  const expense = await anApprovedExpense(company);

  await amend(company.hr, { ...expense, amount: 8140 });

  const { reportId } = await readExpense(company.employee, expense, "reportId");
  expect(await waitingFor(company.manager)).toEqual([reportId]);
});

test.for([1480, 8140])(
  "the inbox follows an amendment to %i",
  async (amount, { company: { hr, employee, manager } }) => {
    const expense = await anExpense(employee);
    await submitExpense(employee, expense);

    await amend(hr, { ...expense, amount });

    expect(await manager.send("{ inbox { items { amount } } }")).toEqual({ items: [{ amount }] });
  },
);

test("an amendment keeps the rate that froze at submission", async ({ company }) => {
  const rateId = await aCurrencyRate(company.hr, { rate: "0.92" });
  const expense = await anApprovedExpense(company, { amount: 60_00, currency: "USD" });
  await aCurrencyRate(company.hr, { id: rateId, rate: "0.5" });

  await amend(company.hr, { ...expense, amount: 50_00 });

  expect(await readExpense(company.hr, expense, "amountBase")).toEqual({ amountBase: 46_00 });
});

test("a replaced receipt is kept as the original", async ({ company: { hr, employee } }) => {
  const expense = await anExpense(employee);
  const oldReceiptId = await aReceipt(employee, expense);
  await submitExpense(employee, expense);

  await amend(hr, expense, { oldReceiptId, uploadId: await hr.upload(PHOTO) });

  const { receipts, amendments } = await readExpense(
    employee,
    expense,
    "receipts { id } amendments { oldReceipt { id } newReceiptId }",
  );
  expect(amendments[0].oldReceipt).toEqual({ id: oldReceiptId });
  expect(receipts).toEqual([{ id: amendments[0].newReceiptId }]);
});

test.for(["en", "it"])("an amendment that changes nothing is refused, in %s", async (language, { company }) => {
  await changePerson(company.hr, company.hr, { language });

  expect((await refusalOf(amend(company.hr, await anApprovedExpense(company)))).code).toBe("NOTHING_AMENDED");
});

test("HR cannot amend their own expense", async ({ company: { hr } }) => {
  const expense = await anExpense(hr);
  await submitExpense(hr, expense);

  expect((await refusalOf(amend(hr, { ...expense, amount: 8140 }))).code).toBe("NOT_ALLOWED");
});
