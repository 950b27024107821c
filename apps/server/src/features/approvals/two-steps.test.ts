import { refusalOf } from "@hr/testing/api-user";
import {
  aDelegation,
  approve,
  aWorkflow,
  REASSIGN_STEP,
  SET_FALLBACK,
  stepOf,
  waitingFor,
} from "@hr/testing/approvals";
import { changePerson, changeRole, deactivate } from "@hr/testing/people";
import { aSubmittedWeek, timesheetOf } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

/** A week that needs the manager and then HR, whose first step this person has approved. */
async function halfApprovedBy(approver, { hr, employee }) {
  await aWorkflow(hr, "timesheet", [{ kind: "manager" }, { kind: "hr" }]);
  const week = await aSubmittedWeek(employee);
  await approve(approver, week);
  return week;
}

test("HR who stepped in for the manager cannot pass their own step too", async ({ company }) => {
  const week = await halfApprovedBy(company.hr, company);

  expect((await refusalOf(approve(company.hr, week))).code).toBe("APPROVED_EARLIER_STEP");
  expect(await waitingFor(company.manager)).toEqual([week]);
});

test("a manager who is in HR leaves HR's step to the others", async ({ company }) => {
  const { hr, manager } = company;
  await changeRole(hr, manager, "hr");

  const week = await halfApprovedBy(manager, company);

  expect([await waitingFor(manager), await waitingFor(hr)]).toEqual([[], [week]]);
});

test("nobody gets a second step as a delegate", async ({ company }) => {
  await aDelegation(company.hr, company.manager);

  await halfApprovedBy(company.manager, company);

  expect(await waitingFor(company.manager)).toEqual([]);
});

test("a step cannot be reassigned to someone who approved an earlier one", async ({ company }) => {
  const { hr, manager } = company;
  const stepId = await stepOf(hr, await halfApprovedBy(manager, company));

  const refusal = await refusalOf(hr.send(REASSIGN_STEP, { stepId, approverId: manager.id }));

  expect(refusal).toMatchObject({ code: "APPROVED_EARLIER_STEP", field: "approverId" });
});

test("an owner who is both the manager and all of HR passes both steps", async ({ company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, { managerId: hr.id });

  await approve(hr, await halfApprovedBy(hr, company));

  expect((await timesheetOf(employee)).status).toBe("approved");
});

test("a fallback approver takes that owner's second step", async ({ company }) => {
  const { hr, otherManager, employee } = company;
  await changePerson(hr, employee, { managerId: hr.id });
  const week = await halfApprovedBy(hr, company);

  await hr.send(SET_FALLBACK, { approverId: otherManager.id });

  expect(await waitingFor(otherManager)).toEqual([week]);
});

test("the second step returns to that owner when the only other approver leaves", async ({ company }) => {
  const { hr, otherManager, employee } = company;
  await changePerson(hr, employee, { managerId: hr.id });
  await changeRole(hr, otherManager, "hr");
  const week = await halfApprovedBy(hr, company);

  await deactivate(hr, otherManager);

  expect(await waitingFor(hr)).toEqual([week]);
});
