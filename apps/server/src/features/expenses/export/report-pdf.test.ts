import { approve, reject } from "@hr/testing/approvals";
import { aReportOfThree, EXPORT_REPORT } from "@hr/testing/expense-export";
import { AMEND_EXPENSE, anExpense, aReport, aSubmittedReport, readExpense, SUBMIT_REPORT } from "@hr/testing/expenses";
import { aPdfSaying, readPdf } from "@hr/testing/pdf-files";
import { changePerson } from "@hr/testing/people";
import { aReceipt } from "@hr/testing/receipts";
import { anApprovedTrip, MARK_ADVANCE_PAID } from "@hr/testing/trips";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";

async function exportedPdf(server, reader, id) {
  const file = await downloadExport(server, reader, await reader.send(EXPORT_REPORT, { id, format: "pdf" }));
  const [{ lines }, ...otherPages] = await readPdf(file.bytes);
  return { name: file.name, lines, otherPages };
}

test("the total is the sum of the printed lines", async ({ server, company }) => {
  const { lines } = await exportedPdf(server, company.employee, await aReportOfThree(company));

  expect(lines.filter((line) => line.endsWith("US$10.05 €9.05"))).toHaveLength(3);
  expect(lines).toContain("Total €27.15");
});

test("the amount due leaves out what the company prepaid", async ({ server, company: { employee } }) => {
  const hotel = await anExpense(employee, { amount: 420_00, prepaid: true });
  const id = await aReport(employee, [hotel, await anExpense(employee, { amount: 99_70 })]);

  const { lines } = await exportedPdf(server, employee, id);

  expect(lines.join("\n")).toContain("Total €519.70\nPrepaid by the company - €420.00\nAmount due €99.70");
});

test("a paid advance of the trip is named beside the amount due", async ({ server, company }) => {
  const { hr, employee } = company;
  const tripId = await anApprovedTrip(company, { advance: 500_00 });
  await hr.send(MARK_ADVANCE_PAID, { id: tripId });

  const { lines } = await exportedPdf(
    server,
    employee,
    await aReport(employee, [await anExpense(employee, { tripId })]),
  );

  expect(lines).toContain("Cash advance, deducted at payment (Bologna): €500.00");
});

test("every round of approval is listed in order", async ({ server, company: { employee, manager, hr } }) => {
  const id = await aSubmittedReport(employee, [await anExpense(employee)]);
  await reject(manager, id, "Wrong project");
  await employee.send(SUBMIT_REPORT, { id });
  await approve(hr, id);

  const { lines } = await exportedPdf(server, employee, id);

  expect(lines.filter((line) => line.startsWith("1 Mar 2027"))).toEqual([
    "1 Mar 2027 Submitted Emma Employee",
    "1 Mar 2027 Rejected Mara Manager Wrong project",
    "1 Mar 2027 Submitted Emma Employee",
    "1 Mar 2027 Approved Hanna Human",
  ]);
});

test("an amended line shows what it was, and why it changed", async ({ server, company: { employee, hr } }) => {
  const expense = await anExpense(employee, { amount: 81_40 });
  const id = await aSubmittedReport(employee, [expense]);
  const { revision } = await readExpense(hr, expense, "revision");
  await hr.send(AMEND_EXPENSE, {
    input: { ...expense, editedFrom: revision, amount: 18_40 },
    reason: "Swapped digits",
  });

  const { lines } = await exportedPdf(server, employee, id);

  expect(lines).toContain("Amended by Hanna Human (was €81.40): Swapped digits");
});

test("a photo is appended under the number of its line", async ({ server, company: { employee } }) => {
  const expense = await anExpense(employee, { merchant: "Diner" });
  await aReceipt(employee, expense);

  const { otherPages } = await exportedPdf(server, employee, await aReport(employee, [expense]));

  expect(otherPages[0].lines).toContain("No. 1 · 1 Mar 2027 · Diner · €18.40");
  expect(otherPages[0].pictures).toHaveLength(1);
});

test("both pages of a PDF receipt reach the report", async ({ server, company: { employee } }) => {
  const expense = await anExpense(employee);
  await aReceipt(employee, expense, await (await aPdfSaying("Rooms", "Extras")).save());

  const { otherPages } = await exportedPdf(server, employee, await aReport(employee, [expense]));

  expect(otherPages.map(({ lines }) => lines[2])).toEqual(["Rooms", "Extras"]);
});

test("the file is in the language of whoever asked for it", async ({ server, company }) => {
  await changePerson(company.hr, company.manager, { language: "it" });

  const { name, lines } = await exportedPdf(server, company.manager, await aReportOfThree(company));

  expect(name).toBe("nota-spese-emma-employee-2026-11-02.pdf");
  expect(lines).toContain("Importo da rimborsare 27,15 €");
});

test("a draft whose rate is missing is marked, and left out of the total", async ({
  server,
  company: { employee },
}) => {
  const id = await aReport(employee, [await anExpense(employee, { amount: 1000_00, currency: "RUB" })]);

  const { lines } = await exportedPdf(server, employee, id);

  expect(lines).toEqual(expect.arrayContaining(["1 1 Mar 2027 Meals RUB 1,000.00 Incomplete", "Total €0.00"]));
});
