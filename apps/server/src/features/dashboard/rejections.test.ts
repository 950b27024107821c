import { reject } from "@hr/testing/approvals";
import { dashboardOf } from "@hr/testing/dashboard";
import { anExpense, aSubmittedReport, DELETE_REPORT, SUBMIT_REPORT } from "@hr/testing/expenses";
import { aLeaveRequest } from "@hr/testing/leave";
import { amend, paidExpenses } from "@hr/testing/reimbursements";
import { anApprovedWeek, aSubmittedWeek, RETURN_WEEK } from "@hr/testing/timesheets";
import { aTripRequest, CANCEL_TRIP } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function rejectionsOf(user, fields = "subject") {
  return (await dashboardOf(user, `rejections { ${fields} }`)).rejections;
}

async function aRejectedReport({ employee, manager }) {
  const id = await aSubmittedReport(employee, [await anExpense(employee)]);
  await reject(manager, id);
  return id;
}

test("a rejected week is shown with the approver's comment", async ({ company: { employee, manager } }) => {
  await reject(manager, await aSubmittedWeek(employee), "Friday is missing.");

  expect(await rejectionsOf(employee, "subject start comment")).toEqual([
    { subject: "timesheet", start: "2027-03-01", comment: "Friday is missing." },
  ]);
});

test("a week that HR returns to draft is shown with the reason", async ({ company }) => {
  await company.hr.send(RETURN_WEEK, { id: await anApprovedWeek(company), reason: "Wrong project." });

  expect(await dashboardOf(company.employee, "returnedWeeks { weekStart reason }")).toEqual({
    returnedWeeks: [{ weekStart: "2027-03-01", reason: "Wrong project." }],
  });
});

test("a returned week goes when it is submitted again", async ({ company }) => {
  await company.hr.send(RETURN_WEEK, { id: await anApprovedWeek(company), reason: "Wrong project." });

  await aSubmittedWeek(company.employee);

  expect(await dashboardOf(company.employee, "returnedWeeks { weekStart }")).toEqual({ returnedWeeks: [] });
});

test("a manager is not shown their team's rejections", async ({ company }) => {
  await aRejectedReport(company);

  expect(await rejectionsOf(company.manager)).toEqual([]);
});

test("a rejected report goes when it is submitted again", async ({ company }) => {
  const id = await aRejectedReport(company);

  await company.employee.send(SUBMIT_REPORT, { id });

  expect(await rejectionsOf(company.employee)).toEqual([]);
});

test("a rejected report goes when it is deleted", async ({ company }) => {
  const id = await aRejectedReport(company);

  await company.employee.send(DELETE_REPORT, { id });

  expect(await rejectionsOf(company.employee)).toEqual([]);
});

test("a rejected raise of a paid expense leaves its owner nothing to fix", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });

  await reject(company.manager, await amend(company.hr, expense, { amount: 60_00 }));

  expect(await rejectionsOf(company.employee)).toEqual([]);
});

test("a rejected trip goes when it is cancelled", async ({ company: { employee, manager } }) => {
  const id = await aTripRequest(employee);
  await reject(manager, id);

  await employee.send(CANCEL_TRIP, { id });

  expect(await rejectionsOf(employee)).toEqual([]);
});

test("a new request takes the place of rejected leave on its dates only", async ({
  company: { employee, manager },
}) => {
  await reject(manager, await aLeaveRequest(employee, { start: "2027-03-08" }));
  await reject(manager, await aLeaveRequest(employee, { start: "2027-03-15" }));

  await aLeaveRequest(employee, { start: "2027-03-08" });

  expect(await rejectionsOf(employee, "start")).toEqual([{ start: "2027-03-15" }]);
});

test("after seven days rejected leave has gone, and a rejected report stays", async ({ server, company }) => {
  await reject(company.manager, await aLeaveRequest(company.employee));
  await aRejectedReport(company);

  server.setTime("2027-03-08T09:00:00+01:00");

  expect(await rejectionsOf(company.employee)).toEqual([{ subject: "expense" }]);
});
