import { refusalOf } from "@hr/testing/api-user";
import { approve, reject } from "@hr/testing/approvals";
import { somePunches } from "@hr/testing/attendance";
import { anExpense, aSubmittedReport, submitExpense } from "@hr/testing/expenses";
import { aLeaveRequest, anApprovedLeave, aSickNote, CANCEL_LEAVE } from "@hr/testing/leave";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { changeTerms, deactivate, invite } from "@hr/testing/people";
import { reportOf } from "@hr/testing/reports";
import { changeStandardRules } from "@hr/testing/schedules";
import { anApprovedWeek, aTimeEntry } from "@hr/testing/timesheets";
import { sql } from "kysely";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

async function figuresByGroup(user, query) {
  const { groups } = await reportOf(user, query);
  return Object.fromEntries(groups.map(({ key, name, figures }) => [name ?? key, figures]));
}

test("week 53's 36 hours are 32 in December and 4 in January", async ({ company: { employee, manager } }) => {
  for (const day of [28, 29, 30, 31]) await aTimeEntry(employee, { date: `2026-12-${day}` });
  await aTimeEntry(employee, { date: "2027-01-02", minutes: 240 });

  const { groups } = await reportOf(manager, {
    start: "2026-12-21",
    end: "2027-01-10",
    groupBy: "week",
    thenBy: "month",
  });

  expect(groups).toMatchObject([{ key: "2026-12-28", figures: [36 * 60, 0] }]);
  expect(Object.fromEntries(groups[0].parts.map(({ key, figures }) => [key, figures[0] / 60]))).toEqual({
    "2026-12-01": 32,
    "2027-01-01": 4,
  });
});

test("a period with no records has a total of zero", async ({ company: { hr } }) => {
  expect(await reportOf(hr)).toEqual({ figures: [0, 0], groups: [] });
});

test("hours count for the site where the person worked on that day", async ({ company: { hr, employee, siteIds } }) => {
  await changeTerms(hr, employee, { validFrom: "2027-03-02", siteId: siteIds.Turin });
  await aTimeEntry(employee, { date: "2027-03-01", minutes: 60 });
  await aTimeEntry(employee, { date: "2027-03-02", minutes: 120 });

  expect(await figuresByGroup(hr, { groupBy: "site" })).toEqual({ Milan: [60, 0], Turin: [120, 0] });
});

test("a record must match one filter of each kind", async ({ company: { hr, employee, colleague, manager } }) => {
  const projectId = await aProject(hr);
  await aTimeEntry(employee, { projectId, minutes: 15 });
  await aTimeEntry(colleague, { projectId, minutes: 30 });
  await aTimeEntry(colleague, { minutes: 60 });
  await aTimeEntry(manager, { projectId, minutes: 120 });
  const people = [employee, colleague].map(({ id }) => ({ dimension: "person", id }));

  const { figures } = await reportOf(hr, { filters: [...people, { dimension: "project", id: projectId }] });

  expect(figures).toEqual([45, 0]);
});

test("approved only leaves out the hours of other weeks", async ({ company }) => {
  await anApprovedWeek(company);
  await aTimeEntry(company.colleague, { minutes: 60 });

  expect((await reportOf(company.hr, { approvedOnly: true })).figures).toEqual([480, 0]);
});

test("billable only leaves out the other hours", async ({ company: { hr, employee } }) => {
  await aTimeEntry(employee, { projectId: await aProject(hr), minutes: 90, billable: true });
  await aTimeEntry(employee, { minutes: 60 });

  expect((await reportOf(hr, { billableOnly: true })).figures).toEqual([90, 90]);
});

test("draft and rejected expenses are not counted", async ({ company: { employee, manager } }) => {
  await anExpense(employee, { amount: 1_00 });
  await reject(manager, await submitExpense(employee, await anExpense(employee, { amount: 2_00 })));
  await submitExpense(employee, await anExpense(employee, { amount: 4_00 }));

  expect((await reportOf(manager, { type: "expenses" })).figures).toEqual([4_00, 0]);
});

test("of two rechargeable expenses, recharge counts the one that is not prepaid", async ({ company }) => {
  const { hr, employee, manager } = company;
  const forCustomer = { customerId: await aCustomer(hr), rechargeable: true };
  const own = await anExpense(employee, { ...forCustomer, amount: 12_00 });
  const prepaid = await anExpense(employee, { ...forCustomer, amount: 20_00, prepaid: true });
  await approve(manager, await aSubmittedReport(employee, [own, prepaid]));

  expect(await figuresByGroup(manager, { type: "recharge", groupBy: "customer" })).toEqual({ Globex: [12_00] });
});

test("leave across a month's end is split by its days", async ({ company: { employee, manager } }) => {
  await anApprovedLeave(employee, manager, { start: "2027-03-31", end: "2027-04-02" });

  expect(await figuresByGroup(manager, { type: "leave", groupBy: "month", end: "2027-04-30" })).toEqual({
    "2027-03-01": [480, 1],
    "2027-04-01": [960, 2],
  });
});

test("two hours of work on a sick day are not counted as leave", async ({ company: { employee, manager } }) => {
  await aSickNote(employee, { start: "2027-02-25", end: "2027-02-26" });
  await somePunches(employee, ["2027-02-25T08:00:00Z", "2027-02-25T10:00:00Z"], START);

  const { figures } = await reportOf(manager, { type: "leave", groupBy: "person", start: "2027-02-01" });

  expect(figures).toEqual([840, 1.75]);
});

test("cancelled leave is not counted", async ({ company: { employee, manager } }) => {
  await employee.send(CANCEL_LEAVE, { id: await aLeaveRequest(employee) });

  expect(await figuresByGroup(manager, { type: "leave", groupBy: "person" })).toEqual({});
});

test("attendance has the day's time without lunch, its overtime and its voucher", async ({
  company: { employee, manager },
}) => {
  await somePunches(employee, ["2027-02-26T08:00:00Z", "2027-02-26T18:00:00Z"], START);

  // Three people over five years are enough for a worker thread.
  const people = await figuresByGroup(manager, {
    type: "attendance",
    groupBy: "person",
    start: "2022-03-01",
    end: "2027-02-28",
  });

  expect(people).toEqual({ "Emma Employee": [540, 480, 60, 1, 0] });
});

test("extra time that is not authorised is neither worked nor overtime", async ({ company: { hr, employee } }) => {
  await changeStandardRules(hr, { extraTime: "refuse" });
  await somePunches(employee, ["2027-02-26T08:00:00Z", "2027-02-26T18:00:00Z"], START);

  const { figures } = await reportOf(hr, {
    type: "attendance",
    groupBy: "person",
    start: "2027-02-26",
    end: "2027-02-26",
  });

  expect(figures).toEqual([480, 480, 0, 1, 0]);
});

test("attendance expects nothing of the days to come", async ({ company: { otherManager } }) => {
  const { figures } = await reportOf(otherManager, { type: "attendance", groupBy: "person" });

  expect(figures).toEqual([0, 480, 0, 0, 0]);
});

test("attendance expects nothing after the day on which someone was deactivated", async ({ server, company }) => {
  await deactivate(company.hr, company.employee);
  server.setTime("2027-03-05T18:00:00+01:00");

  const people = await figuresByGroup(company.hr, { type: "attendance", groupBy: "person" });

  expect(people["Emma Employee"]).toEqual([0, 480, 0, 0, 0]);
});

test("attendance leaves out someone who was invited by mistake and deactivated", async ({ company: { hr } }) => {
  await deactivate(hr, { id: await invite(hr, { name: "Nina New" }) });

  const people = await figuresByGroup(hr, { type: "attendance", groupBy: "person" });

  expect(people).not.toHaveProperty("Nina New");
});

test("too much attendance is refused with the longest period that would do", async ({
  company: { id, hr },
  server,
}) => {
  await sql`
    with person as (
      insert into members (org_id, name, role, language, added_on)
      select ${id}, 'Person ' || n, 'employee', 'en', '2020-01-01' from generate_series(1, 2495) as n
      returning org_id, id
    ),
    employment as (insert into employments (org_id, member_id, hire_date) select org_id, id, '2020-01-01' from person)
    insert into terms (org_id, member_id, valid_from, site_id, pattern, contract_id)
    select person.org_id, person.id, valid_from, site_id, pattern, contract_id from person, terms where member_id = ${hr.id}
  `.execute(server.runtime.database.owner);

  const refusal = await refusalOf(
    reportOf(hr, { type: "attendance", groupBy: "site", start: "2022-03-01", end: "2027-02-28" }),
  );

  expect(refusal).toMatchObject({ code: "TOO_MANY_ATTENDANCE_DAYS", values: { people: 2500, limit: 1600 } });
});

test("a report of over 20,000 rows is refused, not cut short", async ({ company, server }) => {
  const { id } = await aTimeEntry(company.employee);
  await sql`
    with project as (
      insert into projects (org_id, code, name) select ${company.id}, n, n from generate_series(1, 200) as n returning id
    )
    insert into time_entries (org_id, week_id, member_id, date, project_id, minutes, billable, kind, note)
    select org_id, week_id, member_id, date - 7 * weeks, project.id, 15, billable, kind, note
    from time_entries, project, generate_series(1, 100) as weeks
    where time_entries.id = ${id}`.execute(server.runtime.database.owner);

  const refusal = await refusalOf(reportOf(company.hr, { start: "2025-01-01", thenBy: "week" }));

  expect(refusal.code).toBe("REPORT_HAS_TOO_MANY_ROWS");
});
