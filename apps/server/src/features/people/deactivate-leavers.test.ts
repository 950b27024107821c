import { signInByCode } from "@hr/testing/accounts";
import { aWorkflow, SET_FALLBACK, waitingFor } from "@hr/testing/approvals";
import { dayOf, somePunches } from "@hr/testing/attendance";
import { anExpense, readExpense } from "@hr/testing/expenses";
import { aLeaveRequest } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { aSite, auditOf } from "@hr/testing/organisation";
import { changePerson, changeRole, changeTerms, detailsOf, invite } from "@hr/testing/people";
import { aReceipt } from "@hr/testing/receipts";
import { expect } from "vitest";
import { aMember, test } from "../../../test/fixtures.ts";
import { deactivateLeaversJob } from "./deactivate-leavers.ts";

const LEAVES = { leavingDate: "2027-03-05" };
const DAY_AFTER = "2027-03-06T00:00:00+01:00";

function isLetIn(person) {
  return person.send("{ directory { nextOffset } }").then(
    () => true,
    ({ code }) => code !== "SESSION_REVOKED" && code,
  );
}

function passLastDay(server, company) {
  server.setTime(DAY_AFTER);
  return deactivateLeaversJob.run({ runtime: server.runtime, orgId: company.id }, null);
}

test.for([
  ["2027-03-05T23:59:00-05:00", true],
  ["2027-03-06T00:00:00-05:00", false],
])(
  "at %s, someone in Toronto whose last day is the 5th is let in: %s",
  async ([now, expected], { server, company }) => {
    const { hr, employee } = company;
    await changeTerms(hr, employee, { siteId: await aSite(hr, { country: "CA", timeZone: "America/Toronto" }) });
    await changePerson(hr, employee, LEAVES);

    server.setTime(now);

    expect(await isLetIn(employee)).toBe(expected);
  },
);

test("a night shift that began on the last day can be finished", async ({ server, company: { hr, employee } }) => {
  await changePerson(hr, employee, LEAVES);
  server.setTime("2027-03-05T22:00:00+01:00");
  await somePunches(employee, ["2027-03-05T22:00:00+01:00"], "2027-03-05T22:00:00+01:00");

  server.setTime("2027-03-06T06:00:00+01:00");

  expect(await isLetIn(employee)).toBe(true);
});

test("a former HR member who signs in for the first time finds no organisation", async ({
  server,
  company: { hr },
}) => {
  const email = `former.${hr.email}`;
  const former = { id: await invite(hr, { email, role: "hr", hireDate: "2020-01-01" }) };
  await changePerson(hr, former, { leavingDate: "2026-12-31" });

  const viewer = await (
    await signInByCode(server, email)
  ).send("{ viewer { memberships { role } workplace { hasLeft } } }");

  expect(viewer).toEqual({ memberships: [], workplace: null });
});

test("of two HR members who have left, the later one keeps access", async ({ server, company }) => {
  const { hr, manager } = company;
  await changeRole(hr, manager, "hr");
  await changePerson(hr, manager, { leavingDate: "2027-03-04" });
  await changePerson(hr, hr, LEAVES);

  await passLastDay(server, company);

  expect([await isLetIn(manager), await isLetIn(hr)]).toEqual([false, true]);
});

test("an employee who became a consultant keeps access", async ({ server, company }) => {
  await changeRole(company.hr, company.employee, "payroll");

  await passLastDay(server, company);

  expect(await company.employee.send("{ viewer { workplace { hasLeft } } }")).toEqual({
    workplace: { hasLeft: false },
  });
});

test("a leaver's queued punches still arrive", async ({ server, company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, LEAVES);
  await passLastDay(server, company);

  await somePunches(employee, ["2027-03-05T09:00:00+01:00", "2027-03-05T13:00:00+01:00"], DAY_AFTER);

  expect(await dayOf(hr, "2027-03-05", employee)).toMatchObject({ workedMinutes: 240 });
});

test("a leaver's queued receipt still arrives", async ({ server, company }) => {
  const { hr, employee } = company;
  const draft = await anExpense(employee);
  await changePerson(hr, employee, LEAVES);
  await passLastDay(server, company);

  await aReceipt(employee, draft);

  expect((await readExpense(hr, draft, "receipts { id }")).receipts).toHaveLength(1);
});

test("the successor who was chosen beforehand gets the team and its requests", async ({ server, company }) => {
  const { hr, manager, otherManager, employee } = company;
  await changePerson(hr, manager, { ...LEAVES, successorId: otherManager.id });
  const request = await aLeaveRequest(employee);

  await passLastDay(server, company);

  expect(await detailsOf(hr, employee, "managerName")).toEqual({ managerName: "Otto Other" });
  expect(await waitingFor(otherManager)).toEqual([request]);
});

test("if the successor leaves on the same day, HR gets the requests", async ({ server, company }) => {
  const { hr, manager, otherManager, employee } = company;
  await changePerson(hr, manager, { ...LEAVES, successorId: otherManager.id });
  await changePerson(hr, otherManager, LEAVES);
  const request = await aLeaveRequest(employee);

  await passLastDay(server, company);

  expect(await detailsOf(hr, employee, "managerName")).toEqual({ managerName: null });
  expect(await waitingFor(hr)).toEqual([request]);
});

test("a successor whom site HR chose gets no request from another site", async ({ server, company }) => {
  const { hr, otherManager, employee, siteIds } = company;
  const siteHr = await aMember(server, company, "siteHr");
  await changeTerms(hr, employee, { siteId: siteIds.Turin });
  await aWorkflow(hr, "leave", [{ kind: "person", personId: otherManager.id }]);
  await aLeaveRequest(employee);
  await changePerson(siteHr, otherManager, { ...LEAVES, successorId: siteHr.id });

  await passLastDay(server, company);

  expect(await waitingFor(siteHr)).toEqual([]);
});

test("the end of access is audited once, in nobody's name", async ({ server, company }) => {
  await changePerson(company.hr, company.employee, LEAVES);

  await passLastDay(server, company);
  await passLastDay(server, company);

  expect(await auditOf(company.hr, "Deactivated")).toMatchObject([{ actorName: "Automatic" }]);
});

test("HR is told when the fallback approver has left", async ({ server, company }) => {
  const { hr, manager } = company;
  await hr.send(SET_FALLBACK, { approverId: manager.id });
  await changePerson(hr, manager, LEAVES);

  await passLastDay(server, company);

  expect(await noticesOf(hr)).toMatchObject([
    { text: "Mara Manager is no longer the fallback approver. Name another" },
  ]);
});

test("extending a contract that has run out brings the access back", async ({ server, company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, LEAVES);
  await passLastDay(server, company);

  await changePerson(hr, employee, { leavingDate: "2027-12-31" });

  expect(await isLetIn(employee)).toBe(true);
});
