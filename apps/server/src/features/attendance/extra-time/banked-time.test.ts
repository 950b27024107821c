import { refusalOf } from "@hr/testing/api-user";
import { decideExtraTime } from "@hr/testing/extra-time";
import { absenceCategoryId, aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { aPattern, changeTerms } from "@hr/testing/people";
import { changeStandardRules } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay } from "../../../../test/payroll-month.ts";

const DAY = "2027-03-02";
const TWO_HOURS_OFF = { category: "Hours bank", start: "2027-04-06", startTime: "09:00", endTime: "11:00" };
const SAVE_CATEGORY = "mutation ($input: AbsenceCategoryInput!) { saveAbsenceCategory(input: $input) }";
const CATEGORY = {
  name: "Hours bank",
  payCode: "",
  unit: "days",
  deducts: true,
  policy: { accrual: "grantedYearly", allowance: 0 },
  countsCalendarDays: false,
  needsApproval: true,
  needsCertificate: false,
  active: true,
};

async function bankTwoHours(server, { employee, manager }, date = DAY) {
  await aWorkDay(server, employee, date, ["09:00", "20:00"]);
  await decideExtraTime(manager, employee, date, { bankedMinutes: 120 });
}

async function bankOf(person, name = "Hours bank") {
  return person.send(
    `query ($memberId: Id!, $categoryId: Id!) {
      leaveLedger(memberId: $memberId, categoryId: $categoryId) { balance { granted left } lines { kind date amount } }
    }`,
    { memberId: person.id, categoryId: await absenceCategoryId(person, name) },
  );
}

test("a company that only pays extra time has no hours bank", async ({ server, company: { employee, manager } }) => {
  await aWorkDay(server, employee, DAY, ["09:00", "20:00"]);

  await decideExtraTime(manager, employee, DAY, { paidMinutes: 120 });

  expect(await employee.send("{ absenceCategories { name } }")).not.toContainEqual({ name: "Hours bank" });
});

test("banked time is a line of the bank's ledger", async ({ server, company }) => {
  await bankTwoHours(server, company);

  expect(await bankOf(company.employee)).toEqual({
    balance: { granted: 2, left: 2 },
    lines: [{ kind: "banked", date: DAY, amount: 2 }],
  });
});

test("a recount caps the line", async ({ server, company }) => {
  await bankTwoHours(server, company);

  await changeTerms(company.hr, company.employee, { pattern: aPattern(9, 9, 9, 9, 4) });

  expect((await bankOf(company.employee)).balance.left).toBe(1);
});

test("time from the year before the person was added is not lost", async ({ server, company }) => {
  await bankTwoHours(server, company, "2026-12-29");

  expect((await bankOf(company.employee)).balance.left).toBe(2);
});

test("a contract banks by itself from its date on", async ({ server, company: { hr, employee } }) => {
  await changeStandardRules(hr, { extraTime: "bank" }, "2027-03-03");

  for (const date of [DAY, "2027-03-03"]) await aWorkDay(server, employee, date, ["09:00", "19:30"]);

  expect((await bankOf(employee)).lines).toEqual([{ kind: "banked", date: "2027-03-03", amount: 1.5 }]);
});

test("banked time is taken like any leave", async ({ server, company }) => {
  await bankTwoHours(server, company);

  await anApprovedLeave(company.employee, company.manager, TWO_HOURS_OFF);

  expect((await bankOf(company.employee)).balance.left).toBe(0);
});

test("no more can be taken than was banked", async ({ server, company }) => {
  await bankTwoHours(server, company);

  const refusal = await refusalOf(aLeaveRequest(company.employee, { ...TWO_HOURS_OFF, endTime: "12:00" }));

  expect(refusal).toMatchObject({ code: "LEAVE_HOURS_OVERDRAWN" });
});

test("banked hours that are not spent can be paid instead", async ({ server, company }) => {
  await bankTwoHours(server, company);

  await decideExtraTime(company.manager, company.employee, DAY, { paidMinutes: 120 });

  expect((await bankOf(company.employee)).lines).toEqual([]);
});

test("hours that were taken as leave cannot also be paid", async ({ server, company: { hr, employee, manager } }) => {
  await changeStandardRules(hr, { extraTime: "bank" });
  await aWorkDay(server, employee, DAY, ["09:00", "20:00"]);
  await anApprovedLeave(employee, manager, TWO_HOURS_OFF);

  const refusal = await refusalOf(decideExtraTime(manager, employee, DAY, { paidMinutes: 120 }));

  expect(refusal).toMatchObject({ code: "BANKED_TIME_SPENT" });
});

test("a category that HR named like the bank is left alone", async ({ server, company }) => {
  await company.hr.send(SAVE_CATEGORY, { input: CATEGORY });

  await bankTwoHours(server, company);

  expect((await bankOf(company.employee, "Hours bank 2")).balance.left).toBe(2);
});

test("the bank cannot be changed to count in days", async ({ company: { hr } }) => {
  await changeStandardRules(hr, { extraTime: "bank" });
  const input = { ...CATEGORY, id: await absenceCategoryId(hr, "Hours bank") };

  expect(await refusalOf(hr.send(SAVE_CATEGORY, { input }))).toMatchObject({ code: "HOURS_BANK_KEEPS_HOURS" });
});
