import { approve } from "@hr/testing/approvals";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aCustomer } from "@hr/testing/organisation";
import { readPdf } from "@hr/testing/pdf-files";
import { aReceipt } from "@hr/testing/receipts";
import { aBilledTaxi, EXPORT_BILLED, EXPORT_DRAFT, TAXI } from "@hr/testing/recharge";
import { amend } from "@hr/testing/reimbursements";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";

test("the PDF has the total, and then each receipt", async ({ server, company: { hr, manager, employee } }) => {
  const customerId = await aCustomer(hr);
  const taxi = await anExpense(employee, { ...TAXI, customerId, rechargeable: true });
  await aReceipt(employee, taxi);
  await approve(manager, await submitExpense(employee, taxi));

  const id = await hr.send(EXPORT_DRAFT, { scope: { customerId, start: "2027-03-01", end: "2027-03-31" } });
  const [statement, receipt] = await readPdf((await downloadExport(server, hr, id)).bytes);

  expect(statement.lines).toContain("Total to recharge €38.50");
  expect(receipt.pictures).toHaveLength(1);
});

test("a billed statement keeps its amounts after an amendment", async ({ server, company }) => {
  const { hr } = company;
  const { id, taxi } = await aBilledTaxi(company);
  await amend(hr, taxi, { amount: 35_00 });

  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_BILLED, { id, format: "xlsx" }));

  expect((await readSheet(bytes, "Expenses")).map((row) => row[5])).toEqual(["Amount (EUR)", 38.5, 38.5]);
});
