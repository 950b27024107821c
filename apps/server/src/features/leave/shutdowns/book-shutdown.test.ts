import { refusalOf } from "@hr/testing/api-user";
import {
  aLeaveRequest,
  aShutdown,
  CANCEL_LEAVE,
  CANCEL_SHUTDOWN,
  daysLeft,
  leaveOf,
  setAllowance,
} from "@hr/testing/leave";
import { changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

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
