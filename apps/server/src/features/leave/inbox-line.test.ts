import { refusalOf } from "@hr/testing/api-user";
import { approve, REASSIGN_STEP, stepOf, withdraw } from "@hr/testing/approvals";
import { aPatronDay } from "@hr/testing/holidays";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { changePerson } from "@hr/testing/people";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const FOUR_DAYS = { start: "2027-06-21", end: "2027-06-24" };

async function lineOf(approver, id) {
  const { items } = await approver.send("{ inbox(waitingFor: me) { items { subjectId days minutes warnings } } }");
  return items.find(({ subjectId }) => subjectId === id);
}

async function warningsInHistory(reader, id) {
  const { rounds } = await reader.send("query ($id: Id!) { approvalHistory(subjectId: $id) { rounds { warnings } } }", {
    id,
  });
  return rounds[0].warnings;
}

function reasonsOf(approver, id) {
  return approver.send("query ($id: Id!) { leaveRequest(id: $id) { clashes { name } trips { start end } } }", { id });
}

test("the inbox counts a waiting request again when a holiday is added", async ({
  company: { employee, manager, hr, siteIds },
}) => {
  const id = await aLeaveRequest(employee, FOUR_DAYS);

  await aPatronDay(hr, siteIds.Milan, "2027-06-24");

  expect(await lineOf(manager, id)).toMatchObject({ days: 3, minutes: null });
});

test("a teammate who books the same days afterwards is a warning", async ({
  company: { employee, colleague, manager },
}) => {
  const id = await aLeaveRequest(employee, FOUR_DAYS);

  await aLeaveRequest(colleague, FOUR_DAYS);

  expect((await lineOf(manager, id)).warnings).toBe(1);
  expect(await reasonsOf(manager, id)).toEqual({ clashes: [{ name: "Carlo Colleague" }], trips: [] });
});

test("the requester is not warned of a teammate's waiting request", async ({ company: { employee, colleague } }) => {
  await aLeaveRequest(colleague, FOUR_DAYS);

  const id = await aLeaveRequest(employee, FOUR_DAYS);

  expect(await warningsInHistory(employee, id)).toBe(0);
});

test("the requester is warned of a teammate's approved leave", async ({
  company: { employee, colleague, manager },
}) => {
  await anApprovedLeave(colleague, manager, FOUR_DAYS);

  const id = await aLeaveRequest(employee, FOUR_DAYS);

  expect(await warningsInHistory(employee, id)).toBe(1);
});

test("an approver from outside the team is not warned of a teammate's waiting request", async ({ company }) => {
  const { employee, colleague, otherManager, hr } = company;
  await aLeaveRequest(colleague, FOUR_DAYS);
  const id = await aLeaveRequest(employee, FOUR_DAYS);

  await hr.send(REASSIGN_STEP, { stepId: await stepOf(hr, id), approverId: otherManager.id });

  expect((await lineOf(otherManager, id)).warnings).toBe(0);
});

test("the warning goes when the teammate withdraws", async ({ company: { employee, colleague, manager } }) => {
  const clash = await aLeaveRequest(colleague, FOUR_DAYS);
  const id = await aLeaveRequest(employee, FOUR_DAYS);

  await withdraw(colleague, clash);

  expect((await lineOf(manager, id)).warnings).toBe(0);
});

test("leave over one's own trip is a warning", async ({ company }) => {
  const id = await aLeaveRequest(company.employee, FOUR_DAYS);

  await anApprovedTrip(company, FOUR_DAYS);

  expect((await lineOf(company.manager, id)).warnings).toBe(1);
  expect(await reasonsOf(company.manager, id)).toEqual({ clashes: [], trips: [FOUR_DAYS] });
});

test("a request for days after the person has left cannot be approved", async ({
  company: { employee, manager, hr },
}) => {
  const id = await aLeaveRequest(employee, FOUR_DAYS);

  await changePerson(hr, employee, { leavingDate: "2027-05-31" });

  expect((await refusalOf(approve(manager, id))).code).toBe("REQUEST_AFTER_LEAVING");
});
