import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, SET_FALLBACK, waitingFor } from "@hr/testing/approvals";
import {
  aCorrection,
  aSmartWorkingDay,
  changeAttendanceSettings,
  dayOf,
  DECLARE_SMART_WORKING,
  DELETE_SMART_WORKING_ALLOWANCE,
  SAVE_SMART_WORKING_ALLOWANCE,
} from "@hr/testing/attendance";
import { aPatronDay } from "@hr/testing/holidays";
import { changeOrganisation } from "@hr/testing/organisation";
import { aWorker } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const BALANCE = "query ($month: Month!) { attendanceMonth(month: $month) { smartWorking { allowedDays usedDays } } }";

async function balanceOf(user, month = "2027-03") {
  return (await user.send(BALANCE, { month })).smartWorking;
}

test("a day counts once, in its own month", async ({ company: { employee } }) => {
  await aSmartWorkingDay(employee, "2027-03-31");
  await aSmartWorkingDay(employee, "2027-03-31");
  await aSmartWorkingDay(employee, "2027-04-01");

  expect(await balanceOf(employee)).toEqual({ allowedDays: 8, usedDays: 1 });
});

test("of two days declared at once with one left, one is refused", async ({ company: { hr, employee } }) => {
  await changeAttendanceSettings(hr, { smartWorkingDays: 1 });

  const results = await Promise.allSettled([
    aSmartWorkingDay(employee, "2027-03-02"),
    aSmartWorkingDay(employee, "2027-03-03"),
  ]);

  expect(results.map(({ reason }) => reason?.code ?? "declared").toSorted()).toEqual([
    "SMART_WORKING_USED_UP",
    "declared",
  ]);
});

test("a day that is taken back is free again", async ({ company: { employee } }) => {
  await aSmartWorkingDay(employee, "2027-03-01");

  await employee.send(DECLARE_SMART_WORKING, { date: "2027-03-01", declared: false });

  expect((await balanceOf(employee)).usedDays).toBe(0);
});

test("only HR takes back a day that has passed", async ({ company: { hr, employee } }) => {
  const takingBack = { memberId: employee.id, date: "2027-02-26", declared: false };
  await hr.send(DECLARE_SMART_WORKING, { ...takingBack, declared: true });

  const refusal = await refusalOf(employee.send(DECLARE_SMART_WORKING, takingBack));
  await hr.send(DECLARE_SMART_WORKING, takingBack);

  expect(refusal.code).toBe("SMART_WORKING_DAY_PASSED");
  expect((await balanceOf(employee, "2027-02")).usedDays).toBe(0);
});

/** The only HR member asks to take back yesterday. The manager is the fallback approver. */
async function takeBackOwnDay({ server, company: { hr, manager } }) {
  await hr.send(SET_FALLBACK, { approverId: manager.id });
  await aSmartWorkingDay(hr, "2027-03-01");
  server.setTime("2027-03-02T09:00:00+01:00");
  await hr.send(DECLARE_SMART_WORKING, { date: "2027-03-01", declared: false });
}

test("HR's own past day stays until someone else decides", async ({ server, company }) => {
  await takeBackOwnDay({ server, company });

  expect(await dayOf(company.hr, "2027-03-01")).toMatchObject({ smartWorking: true, voucher: false });
});

test("HR's own past day is taken back once that is approved", async ({ server, company }) => {
  await takeBackOwnDay({ server, company });

  await approve(company.manager, (await waitingFor(company.manager))[0]);

  expect((await dayOf(company.hr, "2027-03-01")).smartWorking).toBe(false);
});

test("declaring the day again ends the request to take it back", async ({ server, company }) => {
  await takeBackOwnDay({ server, company });

  await aSmartWorkingDay(company.hr, "2027-03-01");

  expect((await dayOf(company.hr, "2027-03-01")).requests).toMatchObject([{ status: "withdrawn" }]);
});

test("a correction carries on the request to take the day back", async ({ server, company }) => {
  await takeBackOwnDay({ server, company });

  await approve(company.manager, await aCorrection(company.hr, { date: "2027-03-01" }));

  expect(await dayOf(company.hr, "2027-03-01")).toMatchObject({ smartWorking: false, voucher: true });
});

test("a day that becomes a holiday uses none of the allowance", async ({ company: { hr, employee, siteIds } }) => {
  await aSmartWorkingDay(employee, "2027-03-10");

  await aPatronDay(hr, siteIds.Milan, "2027-03-10");

  expect((await balanceOf(employee)).usedDays).toBe(0);
});

test("no day can be declared where smart working is switched off", async ({ company: { hr, employee } }) => {
  await changeOrganisation(hr, { smartWorkingEnabled: false });

  expect((await refusalOf(aSmartWorkingDay(employee, "2027-03-01"))).code).toBe("SMART_WORKING_OFF");
});

test("a person's own allowance holds from its month on", async ({ company: { hr, employee } }) => {
  await hr.send(SAVE_SMART_WORKING_ALLOWANCE, { memberId: employee.id, fromMonth: "2027-04", days: 0 });

  expect((await balanceOf(employee, "2027-03")).allowedDays).toBe(8);
  expect((await balanceOf(employee, "2027-05")).allowedDays).toBe(0);
});

test("without their own allowance a person has the organisation's again", async ({ company: { hr, employee } }) => {
  const allowance = { memberId: employee.id, fromMonth: "2027-03" };
  await hr.send(SAVE_SMART_WORKING_ALLOWANCE, { ...allowance, days: 12 });

  await hr.send(DELETE_SMART_WORKING_ALLOWANCE, allowance);

  expect((await balanceOf(employee)).allowedDays).toBe(8);
});

test("a lower allowance leaves past months as they were", async ({ company: { hr, employee } }) => {
  await changeAttendanceSettings(hr, { smartWorkingDays: 2 });

  expect((await balanceOf(employee, "2027-02")).allowedDays).toBe(8);
});

test("a day off cannot be declared", async ({ company: { employee } }) => {
  expect((await refusalOf(aSmartWorkingDay(employee, "2027-03-06"))).code).toBe("SMART_WORKING_ON_DAY_OFF");
});

test("a past day that is declared twice waits as one request", async ({ company: { employee } }) => {
  await aSmartWorkingDay(employee, "2027-02-26");
  await aSmartWorkingDay(employee, "2027-02-26");

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({
    smartWorking: false,
    requests: [{ cause: "smartWorking", status: "submitted" }],
  });
});

test("a past day is credited once its declaration is approved", async ({ company: { employee, manager } }) => {
  await aSmartWorkingDay(employee, "2027-02-26");

  await approve(manager, (await waitingFor(manager))[0]);

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({ smartWorking: true, creditedMinutes: 480 });
});

test("taking back a declaration that waits ends its request", async ({ company: { employee, manager } }) => {
  await aSmartWorkingDay(employee, "2027-02-26");

  await employee.send(DECLARE_SMART_WORKING, { date: "2027-02-26", declared: false });

  expect(await waitingFor(manager)).toEqual([]);
  expect((await dayOf(employee, "2027-02-26")).requests).toMatchObject([{ status: "withdrawn" }]);
});

test("a declaration that no longer needs approval ends its request", async ({ company: { hr, employee, manager } }) => {
  await aSmartWorkingDay(employee, "2027-02-26");
  await changeStandardRules(hr, { lateSmartWorkingNeedsApproval: false });

  await aSmartWorkingDay(employee, "2027-02-26");

  expect(await waitingFor(manager)).toEqual([]);
});

test("a correction and a declaration for one day are approved together", async ({ company: { employee, manager } }) => {
  await aSmartWorkingDay(employee, "2027-02-26");

  await approve(manager, await aCorrection(employee));

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({
    smartWorking: true,
    workedMinutes: 480,
    creditedMinutes: 0,
  });
});

function declareForWorker({ manager }, worker) {
  return manager.send(DECLARE_SMART_WORKING, { memberId: worker.id, date: "2027-02-26" });
}

test("a manager's late declaration for someone without an address counts as their approval", async ({ company }) => {
  expect(await declareForWorker(company, await aWorker(company))).toBe(true);
});

test("a manager's late declaration still waits for the workflow's HR step", async ({ company }) => {
  await aWorkflow(company.hr, "attendance", [{ kind: "manager" }, { kind: "hr" }]);

  expect(await declareForWorker(company, await aWorker(company))).toBe(false);
  expect(await waitingFor(company.hr)).toHaveLength(1);
});

test("a manager's late declaration approves no correction that waits", async ({ company }) => {
  const worker = await aWorker(company);
  await aCorrection(company.hr, { memberId: worker.id });

  expect(await refusalOf(declareForWorker(company, worker))).toMatchObject({ code: "DAY_HAS_REQUEST" });
});
