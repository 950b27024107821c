import { refusalOf } from "@hr/testing/api-user";
import { reject, waitingFor, withdraw } from "@hr/testing/approvals";
import { aLeaveRequest, daysLeft, ferieAccountOf, leaveOf, ledgerOf, setAllowance } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

const SICK = { category: "malattia", start: "2027-03-05", end: "2027-03-08", certificate: "418276305" };

test("a waiting request already counts against the balance", async ({ company: { employee } }) => {
  await aLeaveRequest(employee, { start: "2027-03-08", end: "2027-03-10" });

  expect((await ledgerOf(employee)).balance).toEqual({ left: 23, taken: 0, pending: -3 });
});

test("a rejected request gives its days back", async ({ company: { employee, manager } }) => {
  await reject(manager, await aLeaveRequest(employee));

  expect(await daysLeft(employee)).toBe(26);
});

test("a withdrawn request is cancelled", async ({ company: { employee } }) => {
  await withdraw(employee, await aLeaveRequest(employee));

  expect(await leaveOf(employee)).toMatchObject([{ status: "cancelled" }]);
});

test("a request for a public holiday alone counts nothing and is refused", async ({ company: { employee } }) => {
  const refusal = await refusalOf(aLeaveRequest(employee, { start: "2027-01-06" }));

  expect(refusal).toMatchObject({ code: "LEAVE_COUNTS_NOTHING", field: "end" });
});

test("each half of a day can be asked for once", async ({ company: { employee } }) => {
  const morning = { start: "2027-02-18", halfEnd: true };
  await aLeaveRequest(employee, morning);
  await aLeaveRequest(employee, { start: "2027-02-18", halfStart: true });

  const refusal = await refusalOf(aLeaveRequest(employee, morning));

  expect(refusal.code).toBe("LEAVE_OVERLAPS");
  expect(await leaveOf(employee)).toMatchObject([{ counted: 0.5 }, { counted: 0.5 }]);
});

test("leave over the new year is charged to each year, with that year's holidays", async ({ server }) => {
  server.setTime("2026-12-01T09:00:00+01:00");
  const { employee } = await aCompany(server);

  await aLeaveRequest(employee, { start: "2026-12-28", end: "2027-01-08" });

  expect(await leaveOf(employee)).toMatchObject([{ counted: 8 }]);
  expect((await ledgerOf(employee, 2026)).balance.pending).toBe(-4);
  expect((await ledgerOf(employee, 2027)).balance.pending).toBe(-4);
});

test("an overdraft is refused with the shortfall", async ({ company: { employee, hr } }) => {
  await setAllowance(hr, employee, 3);

  const refusal = await refusalOf(aLeaveRequest(employee, { start: "2027-03-08", end: "2027-03-12" }));

  expect(refusal).toEqual({ code: "LEAVE_DAYS_OVERDRAWN", field: "end", values: { shortfall: 2 } });
});

test("of two requests at once for the last days, exactly one is accepted", async ({ company: { employee, hr } }) => {
  await setAllowance(hr, employee, 3);

  const answers = await Promise.allSettled([
    aLeaveRequest(employee, { start: "2027-03-08", end: "2027-03-09" }),
    aLeaveRequest(employee, { start: "2027-03-15", end: "2027-03-16" }),
  ]);

  expect(answers.map(({ status }) => status).toSorted()).toEqual(["fulfilled", "rejected"]);
  expect(await daysLeft(employee)).toBe(1);
});

test("a preview counts the request and books nothing", async ({ company: { employee } }) => {
  const input = { ...(await ferieAccountOf(employee)), start: "2027-03-29", end: "2027-04-02" };

  const preview = await employee.send(
    "query ($input: LeaveInput!) { leavePreview(input: $input) { counted charges { left } } }",
    { input },
  );

  expect(preview).toEqual({ counted: 4, charges: [{ left: 22 }] });
  expect(await daysLeft(employee)).toBe(26);
});

test("sickness is approved at once, in calendar days", async ({ company: { employee } }) => {
  await aLeaveRequest(employee, SICK);

  expect(await leaveOf(employee)).toMatchObject([{ status: "approved", counted: 4 }]);
});

test("sickness asks for its certificate number", async ({ company: { employee } }) => {
  const refusal = await refusalOf(aLeaveRequest(employee, { ...SICK, certificate: "" }));

  expect(refusal).toMatchObject({ code: "REQUIRED", field: "certificate" });
});

test("the manager is mailed that someone is away, and not why", async ({ server, company: { employee, manager } }) => {
  await aLeaveRequest(employee, { ...SICK, note: "Influenza" });
  await server.runJobs();

  const mail = server.mailer.sent.findLast(({ to }) => to === manager.email);
  expect(mail.subject).toContain("Emma Employee entered their leave");
  expect(JSON.stringify(mail)).not.toMatch(/sick|malattia|influenza|418276305/i);
});

test("leave that HR enters for someone is approved", async ({ company: { employee, hr } }) => {
  await aLeaveRequest(hr, { memberId: employee.id });

  expect(await leaveOf(employee)).toMatchObject([{ status: "approved" }]);
});

test("people are told of leave that HR enters for them", async ({ company: { employee, hr } }) => {
  await aLeaveRequest(hr, { memberId: employee.id });

  expect(await noticesOf(employee)).toMatchObject([{ text: "Hanna Human entered your leave for 8 Mar 2027" }]);
});

test("HR's own leave waits for someone else", async ({ company: { hr } }) => {
  await aLeaveRequest(hr, { memberId: hr.id });

  expect(await leaveOf(hr)).toMatchObject([{ status: "submitted" }]);
  expect(await waitingFor(hr)).toEqual([]);
});

test("a payroll consultant cannot be given leave", async ({ company: { hr, consultant } }) => {
  expect((await refusalOf(aLeaveRequest(hr, { memberId: consultant.id }))).code).toBe("NOT_ALLOWED");
});
