import { refusalOf } from "@hr/testing/api-user";
import { aLeaveRequest, anApprovedLeave, aSickNote } from "@hr/testing/leave";
import { aProject } from "@hr/testing/organisation";
import { CHANGE_ROLE } from "@hr/testing/people";
import { aQuery, EXPORT_FIGURES, reportOf } from "@hr/testing/reports";
import { aTimeEntry } from "@hr/testing/timesheets";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { test } from "../../../test/fixtures.ts";
import { aWorkDay } from "../../../test/payroll-month.ts";

const UTILISATION = { type: "utilisation", groupBy: "person" };

/** Emma's billable and available hours. */
async function hoursOfEmma({ hr, employee }, period = {}) {
  const { figures } = await reportOf(hr, {
    ...UTILISATION,
    ...period,
    filters: [{ dimension: "person", id: employee.id }],
  });
  return { billable: figures[0] / 60, available: figures[1] / 60 };
}

test("someone who billed 30 of 120 available hours has a utilisation of 25%", async ({
  server,
  company: { hr, employee },
}) => {
  const projectId = await aProject(hr);
  for (const date of ["2027-02-01", "2027-02-08", "2027-02-15"]) {
    await aTimeEntry(employee, { date, projectId, minutes: 600, billable: true });
  }

  const query = aQuery({ ...UTILISATION, start: "2027-02-01", end: "2027-02-21" });
  const { bytes } = await downloadExport(server, hr, await hr.send(EXPORT_FIGURES, { query, format: "xlsx" }));

  const [, first] = await readSheet(bytes, "Utilisation");
  expect(first).toEqual(["Emma Employee", 30, 1800, 120, 7200, 30, 1800, 25]);
});

test("a holiday is not available", async ({ company }) => {
  await aTimeEntry(company.employee, { date: "2027-01-04" });

  expect(await hoursOfEmma(company, { start: "2027-01-04", end: "2027-01-10" })).toMatchObject({ available: 32 });
});

test("the days before someone was added are not available", async ({ company }) => {
  expect(await hoursOfEmma(company, { start: "2027-01-01", end: "2027-03-01" })).toMatchObject({ available: 8 });
});

test("booked leave is not available, approved or waiting", async ({ server, company }) => {
  await anApprovedLeave(company.employee, company.manager, { start: "2027-03-08" });
  await aLeaveRequest(company.employee, { start: "2027-03-09", halfStart: true });
  server.setTime("2027-03-15T09:00:00+01:00");

  expect(await hoursOfEmma(company, { start: "2027-03-08", end: "2027-03-14" })).toMatchObject({ available: 28 });
});

test("the hours that were worked on a sick day are available", async ({ server, company }) => {
  await aSickNote(company.employee, { start: "2027-03-08" });

  await aWorkDay(server, company.employee, "2027-03-08", ["09:00", "11:00"]);

  expect(await hoursOfEmma(company, { start: "2027-03-08", end: "2027-03-08" })).toMatchObject({ available: 2 });
});

test("a day that is still to come counts only once it has hours", async ({ company }) => {
  const projectId = await aProject(company.hr);

  await aTimeEntry(company.employee, { date: "2027-03-03", projectId, minutes: 240, billable: true });

  expect(await hoursOfEmma(company)).toEqual({ billable: 4, available: 16 });
});

test("hours on a day off are billable, and make nothing available", async ({ company }) => {
  const projectId = await aProject(company.hr);

  await aTimeEntry(company.employee, { date: "2027-02-27", projectId, minutes: 240, billable: true });

  expect(await hoursOfEmma(company, { start: "2027-02-27", end: "2027-02-28" })).toEqual({ billable: 4, available: 0 });
});

test("a manager sees the utilisation of their own team", async ({ company }) => {
  const { groups } = await reportOf(company.manager, UTILISATION);

  expect(groups.map(({ name }) => name).toSorted()).toEqual(["Carlo Colleague", "Emma Employee", "Mara Manager"]);
});

test("Finance cannot report on utilisation, even if employed", async ({ company: { hr, colleague } }) => {
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "finance" });

  expect(await refusalOf(reportOf(colleague, UTILISATION))).toMatchObject({ code: "NOT_ALLOWED" });
});
