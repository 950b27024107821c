import { approve } from "@hr/testing/approvals";
import { aReportOfThree, EXPORT_REPORT } from "@hr/testing/expense-export";
import { aCurrencyRate, anExpense, aReport, aSubmittedReport } from "@hr/testing/expenses";
import { aCustomer, aProject, chooseAreas } from "@hr/testing/organisation";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test } from "../../../../test/fixtures.ts";

/** A sheet's rows, each with its cells by heading. */
async function exportedRows(server, reader, id, sheet = "Expenses") {
  const { bytes } = await downloadExport(server, reader, await reader.send(EXPORT_REPORT, { id, format: "xlsx" }));
  const [headings, ...rows] = await readSheet(bytes, sheet);
  return rows.map((row) => Object.fromEntries(headings.map((heading, column) => [heading, row[column]])));
}

test("the total is the sum of the rounded lines", async ({ server, company }) => {
  const rows = await exportedRows(server, company.employee, await aReportOfThree(company));

  expect(rows.map((row) => row["Total (EUR)"])).toEqual([9.05, 9.05, 9.05, 27.15]);
});

test("text that looks like a formula or a number stays as it was typed", async ({
  server,
  company: { hr, employee },
}) => {
  const projectId = await aProject(hr, { code: "007", customerId: await aCustomer(hr, { name: "+Plus Srl" }) });
  const id = await aReport(employee, [await anExpense(employee, { note: "=2+2", projectId, amount: 12_50 })]);

  const [line] = await exportedRows(server, employee, id);

  expect(line).toMatchObject({ Note: "=2+2", Customer: "+Plus Srl", "Project code": "007", Amount: 12.5 });
});

test("a foreign expense has its date, amount and rate as typed cells", async ({
  server,
  company: { hr, employee },
}) => {
  await aCurrencyRate(hr, { currency: "JPY", rate: "0.0061" });
  const id = await aReport(employee, [await anExpense(employee, { amount: 1250, currency: "JPY" })]);

  const [line] = await exportedRows(server, employee, id);

  expect(line).toMatchObject({ Date: new Date("2027-03-01"), Amount: 1250, Rate: 0.0061, "Total (EUR)": 7.63 });
});

test("a prepaid line is in the total, but not in the amount due", async ({ server, company: { employee } }) => {
  const lines = [
    await anExpense(employee, { amount: 420_00, prepaid: true }),
    await anExpense(employee, { amount: 99_70 }),
  ];

  const rows = await exportedRows(server, employee, await aReport(employee, lines));

  expect(rows.at(-1)).toMatchObject({ "Total (EUR)": 519.7, "Amount due (EUR)": 99.7 });
});

test("a sheet says who submitted and who approved", async ({ server, company: { employee, manager } }) => {
  const id = await aSubmittedReport(employee, [await anExpense(employee)]);
  await approve(manager, id);

  expect(await exportedRows(server, employee, id, "Approvals")).toMatchObject([
    { Status: "Submitted", By: "Emma Employee" },
    { Status: "Approved", By: "Mara Manager" },
  ]);
});

test("an area that is off has columns only if a line uses them", async ({ server, company: { hr, employee } }) => {
  const id = await aReport(employee, [await anExpense(employee, { projectId: await aProject(hr) })]);
  await chooseAreas(hr, ["expenses"]);

  const [line] = await exportedRows(server, employee, id);

  expect(["Project", "Trip"].filter((heading) => heading in line)).toEqual(["Project"]);
});
