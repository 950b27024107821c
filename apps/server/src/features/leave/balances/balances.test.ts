import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import {
  absenceCategoryId,
  ADJUST_BALANCE,
  aLeaveRequest,
  aSickNote,
  balancesOf,
  daysLeft,
  ferieAccountOf,
  giveCareLeave,
  ledgerOf,
  setAllowance,
} from "@hr/testing/leave";
import { auditOf } from "@hr/testing/organisation";
import { aPattern, changePerson, changeTerms } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { FIRST_OF_APRIL, monthFile, readCsv } from "../../../../test/payroll-month.ts";

async function adjust(hr, person, date) {
  return hr.send(ADJUST_BALANCE, {
    input: { ...(await ferieAccountOf(person)), amount: -1.5, date, reason: "Paid out" },
  });
}

test("a manager's list of balances holds only their team", async ({ company: { manager } }) => {
  const { items } = await manager.send("{ teamLeaveBalances { items { name } } }");

  expect(items.map(({ name }) => name)).toEqual(["Carlo Colleague", "Emma Employee", "Mara Manager"]);
});

test("an adjustment is a line of the ledger, with its reason", async ({ company: { hr, employee } }) => {
  await adjust(hr, employee, "2027-03-01");

  const { lines } = await ledgerOf(employee);
  expect(lines.at(-1)).toEqual({ kind: "adjustment", date: "2027-03-01", amount: -1.5, reason: "Paid out" });
});

test("the audit log names an adjusted category in its reader's language", async ({ company: { hr, employee } }) => {
  await adjust(hr, employee, "2027-03-01");

  await changePerson(hr, hr, { language: "it" });

  expect(await auditOf(hr, "rettificato")).toMatchObject([
    { summary: "Ha rettificato il saldo Ferie di Emma Employee" },
  ]);
});

test("an adjustment from before the ledger starts is refused", async ({ company: { hr, employee } }) => {
  expect(await refusalOf(adjust(hr, employee, "2026-12-31"))).toMatchObject({
    code: "BEFORE_LEDGER_START",
    field: "date",
  });
});

test("clearing a personal allowance brings back the category's", async ({ company: { hr, employee } }) => {
  await setAllowance(hr, employee, 30);

  await setAllowance(hr, employee, null);

  expect(await daysLeft(employee)).toBe(26);
});

test("the allowance follows a contract and new terms", async ({ company: { hr, employee } }) => {
  await changeStandardRules(hr, { allowances: [{ categoryId: await absenceCategoryId(hr), allowance: 20 }] });

  await changeTerms(hr, employee, { validFrom: "2027-07-01", pattern: aPattern(4, 4, 4) });

  expect(await balancesOf(employee)).toEqual([16, 46.8, 0]);
});

const UNPAID = { category: "Unpaid", start: "2027-03-01", end: "2027-08-31" };

test("unpaid leave lowers the allowance once it is approved", async ({ company: { employee, manager } }) => {
  const id = await aLeaveRequest(employee, UNPAID);
  expect(await daysLeft(employee)).toBe(26);

  await approve(manager, id);

  expect(await daysLeft(employee)).toBe(13);
});

test("a sickness that takes the place of unpaid leave earns leave", async ({ company: { hr, employee } }) => {
  await aLeaveRequest(hr, { ...UNPAID, memberId: employee.id });

  await aSickNote(employee, { start: "2027-04-01", end: "2027-04-30" });

  expect(await daysLeft(employee)).toBe(15.17);
});

test("a month of unpaid leave pays nothing, not even its holiday", async ({ server, company: { hr, employee } }) => {
  await aLeaveRequest(hr, { ...UNPAID, memberId: employee.id });
  server.setTime(FIRST_OF_APRIL);

  const { totals } = readCsv(await monthFile(server, hr));

  const hers = totals.filter((row) => Object.values(row).includes(employee.name));
  expect(hers.map((row) => row["Pay code"])).toEqual(["PNR"]);
});

const TWO_HOURS_OF_CARE = { category: "L.104", startTime: "09:00", endTime: "11:00" };

test("whoever is entitled to L.104 can take it by the hour", async ({ company: { hr, employee } }) => {
  await giveCareLeave(hr, employee);

  await aLeaveRequest(employee, TWO_HOURS_OF_CARE);

  expect(await balancesOf(employee)).toEqual([26, 72, 2.75]);
});

test("nobody else can take L.104", async ({ company: { employee } }) => {
  expect((await refusalOf(aLeaveRequest(employee, TWO_HOURS_OF_CARE))).code).toBe("LEAVE_DAYS_OVERDRAWN");
});
