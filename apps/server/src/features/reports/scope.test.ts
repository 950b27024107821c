import { refusalOf } from "@hr/testing/api-user";
import { aQuery, EXPORT_FIGURES, recordsBehind, REPORT_CHOICES, reportOf } from "@hr/testing/reports";
import { aSubmittedWeek, aTimeEntry } from "@hr/testing/timesheets";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { aCompany, test } from "../../../test/fixtures.ts";

test("another team's week is in none of a manager's totals, records or exports", async ({ company, server }) => {
  const { employee, otherManager } = company;
  await aSubmittedWeek(employee);
  await aTimeEntry(otherManager, { minutes: 60 });
  const query = aQuery({ groupBy: "person" });

  const file = await downloadExport(server, otherManager, await otherManager.send(EXPORT_FIGURES, { query }));

  expect((await reportOf(otherManager, query)).figures).toEqual([60, 0]);
  expect(await recordsBehind(otherManager, query)).toMatchObject([{ personName: "Otto Other" }]);
  expect(file.bytes.toString().split("\r\n").slice(1, -1)).toEqual([
    "Otto Other,1.00,60,0.00,0,0.0",
    "Total,1.00,60,0.00,0,0.0",
  ]);
});

test.for(["person", "team", "trip"])("a report on another team's %s is not allowed", async (dimension, { company }) => {
  const ids = { person: company.employee.id, team: company.manager.id, trip: await anApprovedTrip(company) };

  const refusal = await refusalOf(reportOf(company.otherManager, { filters: [{ dimension, id: ids[dimension] }] }));

  expect(refusal.code).toBe("NOT_ALLOWED");
});

test.for([
  ["person", ["Otto Other"]],
  ["team", ["Otto Other"]],
  ["trip", []],
])("a manager is offered no other team's %s as a filter", async ([dimension, names], { company }) => {
  await anApprovedTrip(company);

  const { items } = await company.otherManager.send(REPORT_CHOICES, { dimension });

  expect(items.map(({ name }) => name)).toEqual(names);
});

test("HR's report holds nothing of another organisation", async ({ company, server }) => {
  await aTimeEntry((await aCompany(server)).employee);

  expect((await reportOf(company.hr)).groups).toEqual([]);
});
