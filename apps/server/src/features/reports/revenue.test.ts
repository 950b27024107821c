import { anApprovedLeave } from "@hr/testing/leave";
import { aBillingRate, apolloForGlobex, approvedHours, projectSpend } from "@hr/testing/rates";
import { BILL_STATEMENT, draftStatement } from "@hr/testing/recharge";
import { aQuery, EXPORT_FIGURES, recordsBehind, reportOf } from "@hr/testing/reports";
import { anApprovedWeek, aTimeEntry, RETURN_WEEK } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { aMember, test } from "../../../test/fixtures.ts";

const REVENUE = { type: "revenue", start: "2026-11-01", end: "2026-12-31" };

test("a report, a statement and a project's page agree to the cent", async ({ company }) => {
  const { hr } = company;
  const { projectId, scope } = await apolloForGlobex(hr);
  await aBillingRate(hr, { projectId, perHour: 62_50 });
  await approvedHours(company, projectId, { "2026-11-30": 15, "2026-12-01": 15, "2026-12-02": 15, "2026-12-03": 15 });

  const report = await reportOf(hr, REVENUE);
  const statement = await draftStatement(hr, { ...scope, end: REVENUE.end }, "hoursAmount");
  const page = await projectSpend(hr, projectId, "toBill { hoursAmount }");

  expect([report.figures[0], statement.hoursAmount, page.toBill.hoursAmount]).toEqual([62_51, 62_51, 62_51]);
});

test("the page of a long project agrees with the report too", async ({ company }) => {
  const { hr } = company;
  const { projectId } = await apolloForGlobex(hr);
  await aBillingRate(hr, { projectId, perHour: 62_50 });
  await approvedHours(company, projectId, { "2026-01-12": 15 });
  await approvedHours(company, projectId, { "2026-12-01": 15, "2026-12-02": 15, "2026-12-03": 15 });

  const report = await reportOf(hr, { ...REVENUE, start: "2026-01-01" });
  const page = await projectSpend(hr, projectId, "toBill { hoursAmount }");

  expect([report.figures[0], page.toBill.hoursAmount]).toEqual([62_51, 62_51]);
});

test("a report keeps the cent by which a credit differs from its day's share", async ({ company }) => {
  const { hr, employee } = company;
  const { projectId, scope } = await apolloForGlobex(hr);
  await aBillingRate(hr, { projectId, perHour: 62_50 });
  const { weekId, entries } = await approvedHours(company, projectId, { "2026-11-02": 15, "2026-11-03": 15 });
  await hr.send(BILL_STATEMENT, { scope, total: 0, hoursAmount: 31_25 });
  await hr.send(RETURN_WEEK, { id: weekId, reason: "Tuesday was under warranty." });
  const { revision, ...tuesday } = entries[1];
  await aTimeEntry(employee, { ...tuesday, editedFrom: revision, billable: false });
  await anApprovedWeek(company, "2026-11-02");

  await hr.send(BILL_STATEMENT, { scope, total: 0, hoursAmount: -15_63 });

  expect((await reportOf(hr, REVENUE)).figures[0]).toBe(15_62);
});

test("a day has the same revenue in a report of any period", async ({ company }) => {
  const { projectId } = await apolloForGlobex(company.hr);
  await aBillingRate(company.hr, { projectId, perHour: 62_50 });
  await approvedHours(company, projectId, { "2026-11-02": 15, "2026-11-03": 15 });

  const [latest] = await recordsBehind(company.hr, REVENUE);

  expect(await recordsBehind(company.hr, { ...REVENUE, start: "2026-11-03" })).toEqual([latest]);
});

test("billed hours count at the rate that they were billed at", async ({ company }) => {
  const { hr } = company;
  const { projectId, scope } = await apolloForGlobex(hr);
  const id = await aBillingRate(hr, { projectId });
  await approvedHours(company, projectId, { "2026-11-30": 60, "2026-12-01": 60 });
  await hr.send(BILL_STATEMENT, { scope, total: 0 });

  await aBillingRate(hr, { id, projectId, perHour: 100_00 });

  expect((await reportOf(hr, REVENUE)).figures).toEqual([195_00, 120, 0]);
});

test("approved only leaves out the revenue of drafts", async ({ company }) => {
  const { projectId } = await apolloForGlobex(company.hr);
  await aBillingRate(company.hr, { projectId });
  await approvedHours(company, projectId, { "2026-11-03": 60 });
  await aTimeEntry(company.employee, { date: "2026-11-10", projectId, billable: true });

  expect((await reportOf(company.hr, { ...REVENUE, approvedOnly: true })).figures).toEqual([95_00, 60, 0]);
});

test("a file says that hours have no rate, and gives them no zero", async ({ server, company }) => {
  const { projectId } = await apolloForGlobex(company.hr);
  await approvedHours(company, projectId, { "2026-11-03": 60 });

  const id = await company.hr.send(EXPORT_FIGURES, { query: aQuery(REVENUE) });

  expect(new TextDecoder().decode((await downloadExport(server, company.hr, id)).bytes)).toContain("Apollo,No rate,");
});

test("Finance's records of revenue hold no leave and no notes", async ({ server, company }) => {
  const { hr, manager, employee } = company;
  const { projectId } = await apolloForGlobex(hr);
  await aBillingRate(hr, { projectId });
  await aTimeEntry(employee, { projectId, minutes: 60, billable: true, note: "Left early for the doctor" });
  await anApprovedLeave(employee, manager);

  const records = await recordsBehind(await aMember(server, company, "finance"), { type: "revenue" });

  expect(records).toEqual([
    {
      subjectId: projectId,
      date: "2027-03-01",
      personName: "Emma Employee",
      description: "Apollo",
      figures: [95_00, 60, 0],
    },
  ]);
});
