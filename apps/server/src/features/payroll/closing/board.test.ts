import { refusalOf } from "@hr/testing/api-user";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { changePayCodes, REMIND_ABOUT_MONTH } from "@hr/testing/payroll";
import { changeTerms } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { anApprovedTrip, aTripChange } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, boardLines, employOnly } from "../../../../test/payroll-month.ts";

const TUESDAY = "2027-03-02T09:00:00+01:00";
const NEXT_MONDAY = "2027-03-08T09:00:00+01:00";

async function namesUnder(hr, kind) {
  return (await boardLines(hr, kind)).map(({ name }) => name);
}

test("a day with no Out is its employee's to fix", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, "2027-03-02", ["09:00"]);

  expect(await boardLines(hr, "missingPunch")).toMatchObject([
    { name: "Emma Employee", date: "2027-03-02", owners: ["Emma Employee"] },
  ]);
});

test("a past working day with no punches and no leave is an absence", async ({ server, company }) => {
  await anApprovedLeave(company.employee, company.manager, { start: "2027-03-01" });
  server.setTime(TUESDAY);

  expect(await namesUnder(company.hr, "absence")).toEqual([
    "Carlo Colleague",
    "Hanna Human",
    "Mara Manager",
    "Otto Other",
  ]);
});

test("someone is reminded only for the days before their exemption from clocking", async ({ server, company }) => {
  await changeTerms(company.hr, company.employee, { validFrom: "2027-03-02", exemptFromClocking: true });
  server.setTime(NEXT_MONDAY);

  const absences = await boardLines(company.hr, "absence");

  expect(absences.filter(({ name }) => name === "Emma Employee")).toMatchObject([{ date: "2027-03-01" }]);
});

test("a day that a waiting request may explain is listed once, for its approver", async ({ server, company }) => {
  const id = await aLeaveRequest(company.employee, { start: "2027-03-01" });
  server.setTime(TUESDAY);

  expect(await boardLines(company.hr, "request")).toMatchObject([
    { name: "Emma Employee", owners: ["Mara Manager"], request: { subject: "leave", id } },
  ]);
  expect(await namesUnder(company.hr, "absence")).not.toContain("Emma Employee");
});

test("a waiting change to a trip does not hide a missing punch on its approved days", async ({ server, company }) => {
  await aTripChange(company.employee, await anApprovedTrip(company));

  await aWorkDay(server, company.employee, "2027-03-02", ["09:00"]);

  expect(await boardLines(company.hr, "missingPunch")).toMatchObject([{ name: "Emma Employee", date: "2027-03-02" }]);
});

test("a waiting change to a trip may explain the days that it adds", async ({ server, company }) => {
  await aTripChange(company.employee, await anApprovedTrip(company));
  server.setTime(NEXT_MONDAY);

  expect(await namesUnder(company.hr, "absence")).not.toContain("Emma Employee");
});

test("expenses and other months' requests hold nothing up", async ({ company: { hr, employee } }) => {
  await submitExpense(employee, await anExpense(employee, { date: "2027-03-01" }));
  await aLeaveRequest(employee, { start: "2027-04-06" });

  expect(await boardLines(hr, "request")).toEqual([]);
});

test("an ended week is owed by all who neither submitted it nor had it off", async ({ server, company }) => {
  await aSubmittedWeek(company.employee);
  await anApprovedLeave(company.colleague, company.manager, { start: "2027-03-01", end: "2027-03-05" });
  server.setTime(NEXT_MONDAY);

  expect(await namesUnder(company.hr, "week")).toEqual(["Hanna Human", "Mara Manager", "Otto Other"]);
});

test("no week is owed by someone whose terms ask for no timesheet", async ({ server, company }) => {
  await aSubmittedWeek(company.employee);
  await changeTerms(company.hr, company.colleague, { keepsTimesheet: false });
  server.setTime(NEXT_MONDAY);

  expect(await namesUnder(company.hr, "week")).toEqual(["Hanna Human", "Mara Manager", "Otto Other"]);
});

test("unsubmitted and waiting weeks do not hold up payroll", async ({ server, company }) => {
  const { hr, manager, otherManager, employee, colleague } = company;
  for (const person of [hr, manager, otherManager, employee, colleague])
    await changeTerms(hr, person, { exemptFromClocking: true });
  await aSubmittedWeek(employee);
  server.setTime(NEXT_MONDAY);

  const board = await hr.send(
    `{ monthBoard(month: "2027-03", withTimesheets: false) { items { kind } peopleToRemind } }`,
  );

  expect(board).toEqual({ items: [], peopleToRemind: 0 });
});

test("no week is owed where nobody keeps a timesheet", async ({ server, company: { hr } }) => {
  server.setTime(NEXT_MONDAY);

  expect(await boardLines(hr, "week")).toEqual([]);
});

test("missing payroll numbers are listed once there is a company code", async ({ server, company }) => {
  const { hr, employee } = company;
  await employOnly(company, "2027-03-02");
  await aWorkDay(server, employee, "2027-03-02");
  expect(await boardLines(hr, "gap")).toEqual([]);

  await changePayCodes(hr, { companyCode: "000145" });

  expect(await boardLines(hr, "gap")).toMatchObject([{ name: "Emma Employee", gap: { what: "Payroll number" } }]);
});

test("one action sends each owner one reminder of all their open items", async ({
  server,
  company: { hr, manager, employee },
}) => {
  await aLeaveRequest(employee, { start: "2027-03-01" });
  server.setTime(TUESDAY);

  expect(await hr.send(REMIND_ABOUT_MONTH)).toBe(3);

  expect((await noticesOf(manager)).filter(({ topic }) => topic === "reminders")).toMatchObject([
    {
      text: "March 2027 is being closed for payroll: please complete your attendance and decide the requests that wait for you.",
      path: "/attendance?month=2027-03",
    },
  ]);
});

test("nobody is reminded twice within an hour", async ({ server, company: { hr } }) => {
  server.setTime(TUESDAY);
  await hr.send(REMIND_ABOUT_MONTH);

  expect(await refusalOf(hr.send(REMIND_ABOUT_MONTH))).toMatchObject({ code: "MONTH_REMINDED_LATELY" });
});
