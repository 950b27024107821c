import { decideExtraTime } from "@hr/testing/extra-time";
import { aLeaveRequest } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { closeMonth, REMIND_ABOUT_MONTH } from "@hr/testing/payroll";
import { changeStandardRules, giveShift, OFFICE } from "@hr/testing/schedules";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, boardLines, employOnly, MARCH } from "../../../../test/payroll-month.ts";

const DAY = "2027-03-02";
const NEXT_DAY = "2027-03-03";
const TWO_HOURS_MORE = ["09:00", "20:00"];

test("a person's undecided days are one line, which waits for their manager", async ({ server, company }) => {
  for (const date of [DAY, NEXT_DAY]) await aWorkDay(server, company.employee, date, TWO_HOURS_MORE);

  expect(await boardLines(company.hr, "extraTime")).toMatchObject([
    { name: "Emma Employee", owners: ["Mara Manager"], days: [{ minutes: 120 }, { minutes: 120 }] },
  ]);
});

test("overtime that a contract pays by itself is listed until someone decides it", async ({ server, company }) => {
  const { hr, employee } = company;
  await changeStandardRules(hr, { extraTime: "pay" });
  for (const date of [DAY, NEXT_DAY]) await aWorkDay(server, employee, date, TWO_HOURS_MORE);

  await decideExtraTime(hr, employee, DAY, { paidMinutes: 120 });

  expect(await boardLines(hr, "byContract")).toMatchObject([{ days: [{ date: NEXT_DAY, minutes: 120 }] }]);
});

test("hours short are listed, but not those that a waiting request may explain", async ({ server, company }) => {
  const { hr, employee } = company;
  await aLeaveRequest(employee, { category: "ROL", start: DAY, startTime: "15:00", endTime: "17:00" });
  for (const date of [DAY, NEXT_DAY]) await aWorkDay(server, employee, date, ["09:00", "15:00"]);

  expect(await boardLines(hr, "short")).toMatchObject([{ days: [{ date: NEXT_DAY, minutes: 120 }] }]);
});

test("a person's findings are one line, the long-term ones included", async ({ server, company: { hr, employee } }) => {
  await changeStandardRules(hr, { extraTime: "pay", yearlyOvertimeMinutes: 180 });
  await giveShift(hr, employee, OFFICE);
  await aWorkDay(server, employee, "2027-01-12", TWO_HOURS_MORE);
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await aWorkDay(server, employee, NEXT_DAY, ["09:20", "18:00"]);

  expect((await boardLines(hr, "finding")).map(({ findings }) => findings)).toEqual([
    [
      { kind: "overYearlyOvertime", minutes: 240 },
      { kind: "late", minutes: 20 },
    ],
  ]);
});

test("the manager is reminded of extra time, and nobody of hours short or findings", async ({ server, company }) => {
  const { hr, employee, manager } = company;
  await employOnly(company, DAY, NEXT_DAY);
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await aWorkDay(server, employee, NEXT_DAY, ["05:00", "10:00"]);

  expect(await hr.send(REMIND_ABOUT_MONTH)).toBe(1);
  expect((await noticesOf(manager))[0]).toMatchObject({
    text: "March 2027 is being closed for payroll: please decide your team's extra time.",
    path: "/inbox/extra-time?weekStart=2027-03-02",
  });
});

test("a decision after closing is a difference", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, DAY, TWO_HOURS_MORE);
  await closeMonth(hr, MARCH);

  await decideExtraTime(hr, employee, DAY, { bankedMinutes: 120 });

  expect((await boardLines(hr, "difference")).map(({ change }) => change)).toEqual([
    { what: "Hours banked", before: null, after: "2 h" },
    { what: "Extra time, not decided", before: "2 h", after: null },
  ]);
});

test("a caller that does not ask for working time gets none of its kinds", async ({ server, company }) => {
  await employOnly(company, DAY);
  await aWorkDay(server, company.employee, DAY, TWO_HOURS_MORE);

  const board = await company.hr.send(`{ monthBoard(month: "2027-03") { items { kind } counts { kind } } }`);

  expect(board.items).toEqual([]);
  expect(board.counts.map(({ kind }) => kind)).toEqual([
    "difference",
    "missingPunch",
    "absence",
    "request",
    "week",
    "gap",
  ]);
});
