import { refusalOf } from "@hr/testing/api-user";
import { aWorkflow, waitingFor } from "@hr/testing/approvals";
import { aCorrection, dayOf } from "@hr/testing/attendance";
import { aLeaveRequest, CANCEL_LEAVE } from "@hr/testing/leave";
import { aWorker, changePerson } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function leaveStatusesOf({ hr }, { id }) {
  const { items } = await hr.send("query ($id: Id!) { leaveRequests(memberId: $id) { items { status } } }", { id });
  return items.map(({ status }) => status);
}

test("leave that a manager enters for someone without an address counts at once", async ({ company }) => {
  const worker = await aWorker(company);

  await aLeaveRequest(company.manager, { memberId: worker.id });

  expect(await leaveStatusesOf(company, worker)).toEqual(["approved"]);
});

test("leave that a manager enters still takes HR's step", async ({ company }) => {
  const worker = await aWorker(company);
  await aWorkflow(company.hr, "leave", [{ kind: "manager" }, { kind: "hr" }]);

  await aLeaveRequest(company.manager, { memberId: worker.id });

  expect(await leaveStatusesOf(company, worker)).toEqual(["submitted"]);
  expect(await waitingFor(company.hr)).toHaveLength(1);
});

test("a manager takes back future leave of someone without an address", async ({ company }) => {
  const worker = await aWorker(company);
  const id = await aLeaveRequest(company.manager, { memberId: worker.id });

  await company.manager.send(CANCEL_LEAVE, { id });

  expect(await leaveStatusesOf(company, worker)).toEqual(["cancelled"]);
});

test("a manager's correction for someone without an address counts at once", async ({ company }) => {
  const worker = await aWorker(company);

  await aCorrection(company.manager, { memberId: worker.id });

  expect(await dayOf(company.manager, "2027-02-26", worker)).toMatchObject({ workedMinutes: 480 });
});

test("another team's manager enters nothing for someone without an address", async ({ company }) => {
  const correction = aCorrection(company.otherManager, { memberId: (await aWorker(company)).id });

  expect(await refusalOf(correction)).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a manager's right to enter leave ends when the person gets an address", async ({ company }) => {
  const worker = await aWorker(company);

  await changePerson(company.hr, worker, { email: "walter@example.com" });

  expect(await refusalOf(aLeaveRequest(company.manager, { memberId: worker.id }))).toMatchObject({
    code: "NOT_ALLOWED",
  });
});
