import { refusalOf } from "@hr/testing/api-user";
import { approve, waitingFor } from "@hr/testing/approvals";
import { dayOf } from "@hr/testing/attendance";
import {
  aLeaveRequest,
  anApprovedLeave,
  aSickNote,
  balancesOf,
  CANCEL_LEAVE,
  CORRECT_CERTIFICATE,
  daysLeft,
  leaveOf,
  SHORTEN_LEAVE,
} from "@hr/testing/leave";
import { closeMonth } from "@hr/testing/payroll";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { aWorkDay } from "../../../test/payroll-month.ts";

const LAST_WEEK = { start: "2027-02-22", end: "2027-02-26" };

/** Ten days of leave in July, and a sick note for three of them. Gives the sick note's id. */
async function fallIllOnLeave({ employee, manager }) {
  await anApprovedLeave(employee, manager, { start: "2027-07-05", end: "2027-07-16" });
  return aSickNote(employee, { start: "2027-07-07", end: "2027-07-09" });
}

async function noteSeenBy(reader, id) {
  return (await reader.send("query ($id: Id!) { leaveRequest(id: $id) { leave { certificate note } } }", { id })).leave;
}

test("sickness gives back the leave whose place it takes", async ({ company }) => {
  await fallIllOnLeave(company);

  expect(await daysLeft(company.employee)).toBe(19);
});

test("sickness takes the place of hours off", async ({ company: { employee, manager } }) => {
  await anApprovedLeave(employee, manager, { category: "ROL", startTime: "09:00", endTime: "11:00" });

  await aSickNote(employee);

  expect(await balancesOf(employee)).toEqual([26, 72, 0]);
  expect((await dayOf(employee, "2027-03-08")).leave).toEqual([{ categoryName: "Sickness (malattia)", minutes: 480 }]);
});

test("cancelling the sickness restores the leave", async ({ company }) => {
  await company.hr.send(CANCEL_LEAVE, { id: await fallIllOnLeave(company) });

  expect(await daysLeft(company.employee)).toBe(16);
});

test("shortening the sickness restores the leave of the days that were cut", async ({ company }) => {
  const id = await fallIllOnLeave(company);

  await company.hr.send(SHORTEN_LEAVE, { input: { id, start: "2027-07-07", end: "2027-07-08", halfEnd: true } });

  expect(await daysLeft(company.employee)).toBe(17.5);
});

test("over leave that has passed, sickness gives nothing back until HR confirms it", async ({
  company: { employee, manager, hr },
}) => {
  await anApprovedLeave(employee, manager, LAST_WEEK);

  const id = await aSickNote(employee, LAST_WEEK);
  expect(await waitingFor(manager)).toEqual([]);
  expect(await daysLeft(employee)).toBe(21);

  await approve(hr, id);
  expect(await daysLeft(employee)).toBe(26);
});

test("HR sees which days of leave a waiting sickness would replace", async ({ company: { employee, manager, hr } }) => {
  await anApprovedLeave(employee, manager, { start: LAST_WEEK.start });
  const id = await aSickNote(employee, LAST_WEEK);

  const { replaced } = await hr.send("query ($id: Id!) { leaveRequest(id: $id) { replaced } }", { id });

  expect(replaced).toEqual([LAST_WEEK.start]);
});

test("sickness that HR enters gives leave back in a closed month too", async ({
  company: { employee, manager, hr },
}) => {
  await anApprovedLeave(employee, manager, LAST_WEEK);
  await closeMonth(hr, "2027-02");

  await aSickNote(hr, { ...LAST_WEEK, memberId: employee.id });

  expect(await daysLeft(employee)).toBe(26);
});

test("sickness does not replace clocked time", async ({ server, company: { employee } }) => {
  await aSickNote(employee);

  await aWorkDay(server, employee, "2027-03-08", ["09:00", "11:00"]);

  expect(await dayOf(employee, "2027-03-08")).toMatchObject({
    countedMinutes: 120,
    overtimeMinutes: 0,
    leave: [{ minutes: 360 }],
  });
});

test.for([
  ["more sickness", aSickNote],
  ["other leave", aLeaveRequest],
])("%s cannot be booked over a sickness", async ([, book], { company: { employee } }) => {
  await aSickNote(employee);

  expect((await refusalOf(book(employee))).code).toBe("LEAVE_OVERLAPS");
});

test.for([
  ["2026-03-01", "2027-03-03", "LEAVE_TOO_LONG"],
  ["2028-03-01", "2028-03-03", "SICKNESS_TOO_FAR_AHEAD"],
])("a sickness from %s to %s is refused", async ([start, end, code], { company: { employee } }) => {
  expect((await refusalOf(aSickNote(employee, { start, end }))).code).toBe(code);
});

test("a sickness of a year ago waits for HR", async ({ company: { employee } }) => {
  await aSickNote(employee, { start: "2026-03-02", end: "2026-03-03" });

  expect(await leaveOf(employee)).toMatchObject([{ status: "submitted" }]);
});

test("a manager sees neither a sick note's number nor its note", async ({ company: { employee, manager } }) => {
  const id = await aSickNote(employee, { note: "Influenza" });

  const { items } = await manager.send(
    "query ($id: Id!) { leaveRequests(memberId: $id) { items { certificate note } } }",
    { id: employee.id },
  );

  expect(items).toEqual([{ certificate: "", note: "" }]);
  expect(await noteSeenBy(manager, id)).toEqual({ certificate: "", note: "" });
});

test("HR sees the number as the person has corrected it", async ({ company: { employee, hr } }) => {
  const id = await aSickNote(employee, { ...LAST_WEEK, note: "Influenza" });

  await employee.send(CORRECT_CERTIFICATE, { id, certificate: "418276350" });

  expect(await noteSeenBy(hr, id)).toEqual({ certificate: "418276350", note: "Influenza" });
});

test("a colleague cannot tell that a sickness lies within leave", async ({ company }) => {
  await fallIllOnLeave(company);

  const { items } = await company.colleague.send(
    `{ absentPeople(month: "2027-07") { items { absences { start end } } } }`,
  );

  expect(items).toEqual([{ absences: [{ start: "2027-07-05", end: "2027-07-16" }] }]);
});
