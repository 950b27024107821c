import { refusalOf } from "@hr/testing/api-user";
import { aWorkflow, waitingFor } from "@hr/testing/approvals";
import { SAVE_SMART_WORKING_ALLOWANCE } from "@hr/testing/attendance";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aLeaveRequest } from "@hr/testing/leave";
import { CHANGE_ROLE, changePerson, changeRole, changeTerms, deactivate, invite } from "@hr/testing/people";
import { aQuery, EXPORT_FIGURES } from "@hr/testing/reports";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { aMember, test as base } from "../fixtures.ts";

/** She is HR for Milan, where everyone works but Carlo Colleague. */
const test = base.extend({
  async siteHr({ server, company }, provide) {
    await changeTerms(company.hr, company.colleague, { validFrom: "2027-01-01", siteId: company.siteIds.Turin });
    await provide(await aMember(server, company, "siteHr"));
  },
});

test.for([
  "people { items { name } }",
  "teamPresence { items { name } }",
  `teamAttendance(month: "2027-03") { items { name } }`,
  `monthGrid(view: { month: "2027-03" }) { items { name } }`,
  `teamWeeks(weekStart: "2027-03-01") { items { name } }`,
  "teamLeaveBalances { items { name } }",
  "smartWorkingAllowances { items { name } }",
  "reportChoices(type: hours, dimension: person) { items { name } }",
  "inbox { items { name: requesterName } }",
  "expenseReports(ofOthers: true) { items { name: memberName } }",
  "tripBudgets { items { name: travellerName } }",
])("site HR's list holds only their sites' people: %s", async (list, { company, siteHr }) => {
  for (const employee of [company.employee, company.colleague]) {
    await submitExpense(employee, await anExpense(employee));
    await anApprovedTrip({ ...company, employee });
    await company.hr.send(SAVE_SMART_WORKING_ALLOWANCE, { memberId: employee.id, fromMonth: "2027-03", days: 4 });
  }

  const names = (await siteHr.send(`{ ${list} }`)).items.map(({ name }) => name);

  expect(names).toContain("Emma Employee");
  expect(names).not.toContain("Carlo Colleague");
});

test("a step for HR waits for the HR of the requester's site", async ({ company, siteHr }) => {
  await aWorkflow(company.hr, "leave", [{ kind: "hr" }]);
  const inMilan = await aLeaveRequest(company.employee);
  await aLeaveRequest(company.colleague);

  const { items } = await siteHr.send("{ inbox(waitingFor: me) { items { subjectId } } }");

  expect(items).toEqual([{ subjectId: inMilan }]);
});

test("over a report of theirs at another site, site HR is only a manager", async ({ company, siteHr }) => {
  const { hr, colleague } = company;
  await changePerson(hr, colleague, { managerId: siteHr.id });

  const permissions = await siteHr.send("query ($id: Id!) { permissionsOver(memberId: $id) }", { id: colleague.id });

  expect(permissions).toContain("leave.view");
  expect(permissions).not.toContain("leave.manage");
});

test("site HR invites an employee to their own site", async ({ siteHr }) => {
  const id = await invite(siteHr);

  expect(await siteHr.send("query ($id: Id!) { person(id: $id) { siteName } }", { id })).toEqual({ siteName: "Milan" });
});

test("site HR cannot invite anyone to another site", async ({ company, siteHr }) => {
  expect(await refusalOf(invite(siteHr, { siteId: company.siteIds.Turin }))).toMatchObject({
    code: "SITE_NOT_MANAGED",
  });
});

test("site HR cannot move anyone to another site", async ({ company, siteHr }) => {
  const move = changeTerms(siteHr, company.employee, { validFrom: "2027-03-01", siteId: company.siteIds.Turin });

  expect(await refusalOf(move)).toMatchObject({ code: "SITE_NOT_MANAGED" });
});

test.for(["hr", "siteHr", "finance", "payroll"])(
  "site HR cannot give the role %s",
  async (role, { company, siteHr }) => {
    const choice = { role, managedSiteIds: [company.siteIds.Milan] };

    expect(await refusalOf(invite(siteHr, choice))).toMatchObject({ code: "NOT_ALLOWED" });
    expect(await refusalOf(siteHr.send(CHANGE_ROLE, { id: company.employee.id, ...choice }))).toMatchObject({
      code: "NOT_ALLOWED",
    });
  },
);

test("site HR cannot add a site to their own", async ({ company, siteHr }) => {
  const change = { id: siteHr.id, role: "siteHr", managedSiteIds: Object.values(company.siteIds) };

  expect(await refusalOf(siteHr.send(CHANGE_ROLE, change))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("site HR cannot redirect the invitation of a new HR member", async ({ company, siteHr }) => {
  const invited = { id: await invite(company.hr, { role: "hr" }) };

  expect(await refusalOf(changePerson(siteHr, invited, { email: "mine@example.com" }))).toMatchObject({
    code: "NOT_ALLOWED",
  });
});

test("site HR cannot take over a team that reaches another site", async ({ company, siteHr }) => {
  expect(await refusalOf(deactivate(siteHr, company.manager, siteHr))).toMatchObject({ code: "TEAM_AT_OTHER_SITES" });
});

test("another site's request does not follow the successor whom site HR names", async ({ company, siteHr }) => {
  const { hr, colleague, otherManager } = company;
  await aWorkflow(hr, "leave", [{ kind: "person", personId: otherManager.id }]);
  await aLeaveRequest(colleague);

  await deactivate(siteHr, otherManager, siteHr);

  expect(await waitingFor(siteHr)).toHaveLength(0);
  expect(await waitingFor(hr)).toHaveLength(1);
});

test("an export is no longer theirs once their sites have changed", async ({ company, siteHr }) => {
  const id = await siteHr.send(EXPORT_FIGURES, { query: aQuery() });

  await company.hr.send(CHANGE_ROLE, { id: siteHr.id, role: "siteHr", managedSiteIds: [company.siteIds.Turin] });

  expect(await refusalOf(siteHr.send("query ($id: Id!) { export(id: $id) { status } }", { id }))).toMatchObject({
    code: "NOT_ALLOWED",
  });
});

test("site HR does not count as the company's last HR", async ({ company, siteHr: _joined }) => {
  expect(await refusalOf(changeRole(company.hr, company.hr, "manager"))).toMatchObject({ code: "LAST_HR_MEMBER" });
});
