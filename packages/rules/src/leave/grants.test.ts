import { expect, test } from "vitest";
import { aCategory, anAccount, aPolicy } from "../../test/leave.ts";
import { aCalendar, EARLY } from "../../test/working-time.ts";
import { datesOf } from "../calendar/dates.ts";
import { totalOf } from "./amounts.ts";
import { grantsOf } from "./grants.ts";

const ROL = aCategory({ unit: "hours", policies: [aPolicy({ allowance: 72 })] });
const MARCH_TO_AUGUST = datesOf({ start: "2027-03-01", end: "2027-08-31" });

function aWeek(days, hours = 8) {
  return Array.from({ length: 7 }, (_, weekday) => ({ morning: weekday < days ? hours * 60 : 0, afternoon: 0 }));
}

function working(week, contract = {}) {
  return aCalendar({ patterns: { "2020-01-01": week }, contract });
}

function granted(facts) {
  const account = anAccount(facts);
  return totalOf(grantsOf(account, 2027), account.category.unit);
}

test("three days a week earn three fifths of the days", () => {
  expect(granted({ calendar: working(aWeek(3)) })).toBe(15.6);
});

test("four hours a day earn all of the days", () => {
  expect(granted({ calendar: working(aWeek(5, 4)) })).toBe(26);
});

test("four hours a day earn half of the hours", () => {
  expect(granted({ category: ROL, calendar: working(aWeek(5, 4)) })).toBe(36);
});

test("nobody earns more than the allowance", () => {
  expect(granted({ calendar: working(aWeek(6)) })).toBe(26);
});

test("a rotation earns by its average week", () => {
  expect(granted({ calendar: aCalendar({ shift: EARLY, cycle: "xxfr" }) })).toBe(18.2);
});

test("new terms change the allowance from their date", () => {
  const calendar = aCalendar({ patterns: { "2020-01-01": aWeek(5), "2027-07-01": aWeek(3) } });

  expect(granted({ calendar })).toBe(20.8);
});

test("a personal allowance is not scaled by terms", () => {
  expect(granted({ calendar: working(aWeek(3)), allowances: [{ year: 2027, allowance: 18 }] })).toBe(18);
});

test("a contract's allowance takes the place of the category's, and is scaled", () => {
  const calendar = working(aWeek(3), { allowances: [{ categoryId: "category", allowance: 20 }] });

  expect(granted({ calendar })).toBe(12);
});

test("unpaid leave earns nothing", () => {
  expect(granted({ unpaidDates: MARCH_TO_AUGUST })).toBe(13);
});

test("the years before an upgrade keep their whole allowance", () => {
  const category = aCategory({ followsTermsFrom: 2028 });

  expect(granted({ category, calendar: working(aWeek(3)), unpaidDates: MARCH_TO_AUGUST })).toBe(26);
});

test.for([
  [4, 3],
  [2, 1.2],
])("of three days a month, someone who works %s days a week gets %s", ([days, amount]) => {
  const account = anAccount({ policy: { accrual: "lapsesMonthly", allowance: 3 }, calendar: working(aWeek(days)) });

  expect(grantsOf(account, 2027)[0].amount).toBeCloseTo(amount);
});

test.for([
  ["fromFifteenDays", "2027-11-16", 4.33],
  ["fromFifteenDays", "2027-11-17", 2.17],
  ["overFifteenDays", "2027-11-15", 4.33],
  ["overFifteenDays", "2027-11-16", 2.17],
])("by the rule %s, someone hired on %s earns %s days", ([leavePartMonth, hireDate, days]) => {
  const calendar = aCalendar({ contract: { leavePartMonth } });

  expect(granted({ calendar, employments: [{ hireDate, leavingDate: null }] })).toBe(days);
});
