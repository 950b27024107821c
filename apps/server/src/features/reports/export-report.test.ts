import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aProject } from "@hr/testing/organisation";
import { aQuery, EXPORT_FIGURES } from "@hr/testing/reports";
import { aTimeEntry } from "@hr/testing/timesheets";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { aCompany, test } from "../../../test/fixtures.ts";

test("a workbook has the table, the records and the filters", async ({ company: { employee, hr }, server }) => {
  await submitExpense(employee, await anExpense(employee, { merchant: "Diner", amount: 18_40 }));
  const query = aQuery({ type: "expenses", groupBy: "category", filters: [{ dimension: "person", id: employee.id }] });

  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_FIGURES, { query, format: "xlsx" }));

  expect(await readSheet(bytes, "Expenses")).toEqual([
    ["Category", "Amount (EUR)", "Of which prepaid (EUR)"],
    ["Meals", 18.4, 0],
    ["Total", 18.4, 0],
  ]);
  expect((await readSheet(bytes, "Records")).slice(1)).toEqual([
    [new Date("2027-03-01"), "Emma Employee", "Meals · Diner", 18.4, 0],
    ["Total", null, null, 18.4, 0],
  ]);
  expect(await readSheet(bytes, "Filters")).toContainEqual(["Person", "Emma Employee"]);
});

test("an Italian reader's CSV has Italian words, semicolons and decimal commas", async ({ server }) => {
  const { hr, employee } = await aCompany(server, { language: "it" });
  await aTimeEntry(employee, { projectId: await aProject(hr), minutes: 450, billable: true });

  const file = await downloadExport(server, hr, await hr.send(EXPORT_FIGURES, { query: aQuery({ thenBy: "month" }) }));

  expect(file.name).toBe("ore-2027-03-01-2027-03-31.csv");
  expect(file.bytes.toString().split("\r\n")[1]).toBe("Apollo;marzo 2027;7,50;450;7,50;450;100,0");
});
