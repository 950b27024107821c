import { refusalOf } from "@hr/testing/api-user";
import { waitingFor } from "@hr/testing/approvals";
import { aLeaveRequest, anApprovedLeave, CANCEL_LEAVE, daysLeft, SHORTEN_LEAVE } from "@hr/testing/leave";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const THIS_WEEK = { start: "2027-03-01", end: "2027-03-05" };

test("cancelling future leave restores its days", async ({ company: { employee, manager } }) => {
  const id = await anApprovedLeave(employee, manager);

  await employee.send(CANCEL_LEAVE, { id });

  expect(await daysLeft(employee)).toBe(26);
});

test("a cancelled request leaves the approver's inbox", async ({ company: { employee, manager, hr } }) => {
  await hr.send(CANCEL_LEAVE, { id: await aLeaveRequest(employee) });

  expect(await waitingFor(manager)).toEqual([]);
});

test("leave is cancelled only once", async ({ company: { employee } }) => {
  const id = await aLeaveRequest(employee);
  await employee.send(CANCEL_LEAVE, { id });

  expect((await refusalOf(employee.send(CANCEL_LEAVE, { id }))).code).toBe("LEAVE_STATUS_CHANGED");
});

test("an employee cannot cancel leave that has begun", async ({ company: { employee, manager } }) => {
  const id = await anApprovedLeave(employee, manager, THIS_WEEK);

  expect((await refusalOf(employee.send(CANCEL_LEAVE, { id }))).code).toBe("LEAVE_HAS_BEGUN");
});

test("HR can cancel leave that has begun", async ({ company: { employee, manager, hr } }) => {
  await hr.send(CANCEL_LEAVE, { id: await anApprovedLeave(employee, manager, THIS_WEEK) });

  expect(await daysLeft(employee)).toBe(26);
});

test("shortening gives back the days that were cut", async ({ company: { employee, manager, hr } }) => {
  const id = await anApprovedLeave(employee, manager, THIS_WEEK);

  await hr.send(SHORTEN_LEAVE, { input: { id, start: "2027-03-01", end: "2027-03-03", halfEnd: true } });

  expect(await daysLeft(employee)).toBe(23.5);
});

test("shortening cannot reach beyond the booked dates", async ({ company: { employee, manager, hr } }) => {
  const id = await anApprovedLeave(employee, manager, THIS_WEEK);

  const refusal = await refusalOf(hr.send(SHORTEN_LEAVE, { input: { id, start: "2027-03-04", end: "2027-03-08" } }));

  expect(refusal.code).toBe("LEAVE_NOT_SHORTER");
});

test("the history says who shortened and cancelled leave, and when", async ({
  server,
  company: { employee, manager, hr },
}) => {
  const id = await anApprovedLeave(employee, manager, { start: "2027-03-08", end: "2027-03-12" });
  await hr.send(SHORTEN_LEAVE, { input: { id, start: "2027-03-08", end: "2027-03-09" } });
  server.setTime("2027-03-02T10:00:00Z");
  await employee.send(CANCEL_LEAVE, { id });

  const { changes } = await manager.send(
    "query ($id: Id!) { leaveRequest(id: $id) { changes { kind actorName at end } } }",
    { id },
  );

  expect(changes).toEqual([
    { kind: "shortened", actorName: "Hanna Human", at: "2027-03-01T08:00:00.000Z", end: "2027-03-12" },
    { kind: "cancelled", actorName: "Emma Employee", at: "2027-03-02T10:00:00.000Z", end: "2027-03-09" },
  ]);
});
