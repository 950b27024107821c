import { refusalOf } from "@hr/testing/api-user";
import { reject } from "@hr/testing/approvals";
import { dayOf } from "@hr/testing/attendance";
import { importFile } from "@hr/testing/imports";
import {
  aLeaveRequest,
  absenceCategoryId,
  anApprovedLeave,
  aShutdown,
  aSickNote,
  balancesOf,
  INCLUDE_IN_SHUTDOWN,
  CANCEL_LEAVE,
  CANCEL_SHUTDOWN,
  daysLeft,
  leaveOf,
  setAllowance,
} from "@hr/testing/leave";
import { closeMonth } from "@hr/testing/payroll";
import { changeTerms, invite } from "@hr/testing/people";
import { expect } from "vitest";
import { aMember, test } from "../../../../test/fixtures.ts";

test("a shutdown books leave for every employee of the site", async ({ company }) => {
  expect(await aShutdown(company)).toEqual({ booked: 5, short: [] });
  expect(await leaveOf(company.employee)).toMatchObject([{ status: "approved", counted: 5 }]);
});

test("someone who moves site is booked only until the move", async ({ company }) => {
  await changeTerms(company.hr, company.employee, { validFrom: "2027-08-11", siteId: company.siteIds.Turin });

  await aShutdown(company);

  expect(await daysLeft(company.employee)).toBe(24);
});

test("a shutdown goes round leave that is already booked", async ({ company }) => {
  await aLeaveRequest(company.employee, { category: "ROL", start: "2027-08-11", halfEnd: true });

  await aShutdown(company);

  expect(await daysLeft(company.employee)).toBe(21.5);
});

test("someone with too little left is skipped and named", async ({ company }) => {
  await setAllowance(company.hr, company.employee, 3);

  expect(await aShutdown(company)).toEqual({ booked: 4, short: ["Emma Employee"] });
});

test("HR may let a shutdown overdraw", async ({ company }) => {
  await setAllowance(company.hr, company.employee, 3);

  await aShutdown(company, { allowOverdraft: true });

  expect(await daysLeft(company.employee)).toBe(-2);
});

test("the same shutdown is not booked twice", async ({ company }) => {
  await aShutdown(company);

  expect((await refusalOf(aShutdown(company))).code).toBe("SHUTDOWN_BOOKS_NOTHING");
});

test("a shutdown cannot be booked as sickness", async ({ company }) => {
  const categoryId = await absenceCategoryId(company.hr, "malattia");

  expect(await refusalOf(aShutdown(company, { categoryId }))).toMatchObject({
    code: "INVALID_VALUE",
    field: "categoryId",
  });
});

test("an employee cannot cancel their part of a shutdown", async ({ company }) => {
  await aShutdown(company);
  const [{ id }] = await leaveOf(company.employee);

  expect((await refusalOf(company.employee.send(CANCEL_LEAVE, { id }))).code).toBe("LEAVE_IS_SHUTDOWN");
});

test("cancelling a shutdown restores everyone's days", async ({ company }) => {
  await aShutdown(company);
  const [{ shutdownId }] = await leaveOf(company.employee);

  await company.hr.send(CANCEL_SHUTDOWN, { id: shutdownId });

  expect([await daysLeft(company.employee), await daysLeft(company.colleague)]).toEqual([26, 26]);
});

async function cancelLatest({ hr }) {
  const { items } = await hr.send("{ shutdowns { items { id } } }");
  await hr.send(CANCEL_SHUTDOWN, items[0]);
}

test("cancelling also reaches those who were booked in a second pass", async ({ company }) => {
  await setAllowance(company.hr, company.employee, 3);
  await aShutdown(company);
  await aShutdown(company, { categoryId: await absenceCategoryId(company.hr, "ROL") });
  expect(await balancesOf(company.employee)).toEqual([3, 32, 0]);
  const [{ shutdownId }] = await leaveOf(company.colleague);

  await company.hr.send(CANCEL_SHUTDOWN, { id: shutdownId });

  expect(await balancesOf(company.employee)).toEqual([3, 72, 0]);
});

test("a shutdown of all sites covers each of them", async ({ company }) => {
  await changeTerms(company.hr, company.employee, { siteId: company.siteIds.Turin });

  expect(await aShutdown(company, { siteId: null })).toEqual({ booked: 5, short: [] });
});

test("site HR cannot close all sites", async ({ server, company }) => {
  const hr = await aMember(server, company, "siteHr");

  expect((await refusalOf(aShutdown({ ...company, hr }, { siteId: null }))).code).toBe("NOT_ALLOWED");
});

test("a longer shutdown takes over the days of one that is cancelled", async ({ company }) => {
  await aShutdown(company);
  await aShutdown(company, { start: "2027-08-02" });

  await cancelLatest(company);

  expect(await daysLeft(company.employee)).toBe(16);
});

test("a newcomer is covered from their first day", async ({ company }) => {
  await aShutdown(company);

  const id = await invite(company.hr, { hireDate: "2027-08-11" });

  expect(await leaveOf({ ...company.hr, id })).toMatchObject([{ start: "2027-08-11", counted: 3 }]);
});

test("an imported newcomer is covered, and gets no e-mail about it", async ({ server, company }) => {
  await aShutdown(company);

  await importFile(company.hr, "importPeople", "Name,E-mail\nNina New,nina@example.com");
  await server.runJobs();

  expect(await company.hr.send("{ shutdowns { items { covered } } }")).toEqual({ items: [{ covered: 6 }] });
  expect(server.mailer.sent.map(({ to }) => to)).not.toContain("nina@example.com");
});

test("someone whose own request is rejected is covered", async ({ company }) => {
  const id = await aLeaveRequest(company.employee, { category: "ROL", start: "2027-08-09", end: "2027-08-13" });
  await aShutdown(company);

  await reject(company.manager, id);

  expect(await balancesOf(company.employee)).toEqual([21, 72, 0]);
});

test("someone who moves away afterwards is charged only until the move", async ({ company }) => {
  await aShutdown(company);

  await changeTerms(company.hr, company.employee, { validFrom: "2027-08-11", siteId: company.siteIds.Turin });

  expect(await leaveOf(company.employee)).toMatchObject([{ end: "2027-08-10", counted: 2 }]);
});

test("a shutdown in a closed month stays as it is", async ({ company }) => {
  await aShutdown(company, { start: "2027-02-25", end: "2027-03-02" });
  await closeMonth(company.hr, "2027-02");

  await changeTerms(company.hr, company.employee, { siteId: company.siteIds.Turin });

  expect(await daysLeft(company.employee)).toBe(24);
});

test("a shutdown covers the rest of a day with two hours off", async ({ company }) => {
  const { employee, manager } = company;
  await anApprovedLeave(employee, manager, {
    category: "ROL",
    start: "2027-08-11",
    startTime: "09:00",
    endTime: "11:00",
  });

  await aShutdown(company);

  expect((await dayOf(employee, "2027-08-11")).dueMinutes).toBe(0);
  expect(await balancesOf(employee)).toEqual([21.25, 70, 0]);
});

test("sickness takes the place of a shutdown's leave", async ({ company }) => {
  await aShutdown(company);

  await aSickNote(company.employee, { start: "2027-08-10", end: "2027-08-11" });

  expect(await daysLeft(company.employee)).toBe(23);
});

async function leaveEmployeeOut(company) {
  await aShutdown(company);
  const [{ id, shutdownId }] = await leaveOf(company.employee);
  await company.hr.send(CANCEL_LEAVE, { id });
  return shutdownId;
}

test("someone whose part HR cancelled stays left out, and is listed", async ({ company }) => {
  await leaveEmployeeOut(company);

  await changeTerms(company.hr, company.employee, { exemptFromClocking: true });

  const { items } = await company.hr.send("{ shutdowns { items { covered leftOut { name } } } }");
  expect(items).toEqual([{ covered: 4, leftOut: [{ name: "Emma Employee" }] }]);
});

test("HR can include someone again", async ({ company }) => {
  const { hr, employee } = company;
  const shutdownId = await leaveEmployeeOut(company);

  await hr.send(INCLUDE_IN_SHUTDOWN, {
    input: { shutdownId, memberId: employee.id, categoryId: await absenceCategoryId(hr) },
  });

  expect(await daysLeft(employee)).toBe(21);
});
