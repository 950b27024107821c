import { expect, test } from "vitest";
import { aSpan } from "../../test/leave.ts";
import { aCalendar, MONDAY, workDays } from "../../test/working-time.ts";
import { historyStartOf, limitFindingsOf, limitRiskOf, mayBeOverYear } from "./limit-findings.ts";

const EIGHT_HOURS = "09:00-18:00";
const TEN_HOURS = "09:00-20:00";

const aWeek = (times: string) => [...Array(5).fill(times), "", ""];
const USUAL = aWeek(EIGHT_HOURS);
const FIFTY = aWeek(TEN_HOURS);
const SIXTY = aWeek("07:00-20:00");
const NO_PUNCHES = aWeek("");

function aPerson(facts) {
  return { today: "2030-01-01", trackedFrom: "2020-01-01", calendar: aCalendar(facts), ...facts.person };
}

function findingsOf(weeks: string[][], facts = {}) {
  return limitFindingsOf(workDays(weeks.flat(), facts), aPerson(facts));
}

function averageHours(weeks: string[][], facts = {}) {
  return findingsOf(weeks, facts).at(-1).minutes / 60;
}

test("a long week that takes the average over the limit is found on its Sunday", () => {
  expect(findingsOf([USUAL, SIXTY])).toEqual([{ kind: "overAverageWeek", minutes: 50 * 60, date: "2027-02-14" }]);
});

test("a long week among usual ones is no finding", () => {
  expect(findingsOf([USUAL, USUAL, SIXTY])).toEqual([]);
});

test("only the contract's number of weeks is averaged", () => {
  expect(averageHours([USUAL, FIFTY, SIXTY], { contract: { averagedWeeks: 2 } })).toBe(55);
});

test.for([
  ["leave", { leave: [aSpan({ start: MONDAY, end: "2027-02-05" })] }],
  ["missing punches", {}],
  ["days before tracking", { person: { trackedFrom: "2027-02-08" } }],
  ["days before the hire date", { employments: [{ hireDate: "2027-02-08", leavingDate: null }] }],
])("a week of %s does not lower the average", ([, facts]) => {
  expect(averageHours([NO_PUNCHES, FIFTY], facts)).toBe(50);
});

test.for([
  ["holiday", { holidays: [MONDAY] }],
  ["day of leave", { leave: [aSpan({ start: MONDAY })] }],
])("a %s does not lower the average", ([, facts]) => {
  expect(averageHours([FIFTY.with(0, ""), FIFTY], facts)).toBe(50);
});

test("a contract without limits has no findings", () => {
  const contract = { extraTime: "pay", averageWeekMinutes: null, yearlyOvertimeMinutes: null };

  expect(findingsOf([SIXTY], { contract })).toEqual([]);
});

const TWO_LONG_DAYS = USUAL.with(0, TEN_HOURS).with(4, TEN_HOURS);

test.for([
  ["pay", [{ kind: "overYearlyOvertime", minutes: 240, date: "2027-02-05" }]],
  ["bank", [{ kind: "overYearlyOvertime", minutes: 240, date: "2027-02-05" }]],
  ["refuse", []],
  ["wait", []],
])("the year's overtime counts only what is authorised: %s", ([extraTime, findings]) => {
  expect(findingsOf([TWO_LONG_DAYS], { contract: { extraTime, yearlyOvertimeMinutes: 180 } })).toEqual(findings);
});

test("overtime starts from nothing in a new year", () => {
  const contract = { extraTime: "pay", yearlyOvertimeMinutes: 180 };

  expect(findingsOf([TWO_LONG_DAYS], { contract, from: "2026-12-28" })).toEqual([]);
});

const paidOnMonday = { decisions: new Map([[MONDAY, { paidMinutes: 120, bankedMinutes: 0, refusedMinutes: 0 }]]) };

test.for([
  ["a usual week", USUAL, {}, 0, null],
  ["a long week", FIFTY, {}, 0, "2026-10-12"],
  ["decisions within the limit", TWO_LONG_DAYS, { person: paidOnMonday }, 250 * 60, null],
  ["decisions beyond the limit", TWO_LONG_DAYS, { person: paidOnMonday }, 251 * 60, "2026-12-28"],
  ["overtime that the contract pays", TWO_LONG_DAYS, { contract: { extraTime: "pay" } }, 0, "2026-12-28"],
])("the history that is needed after %s", ([, week, facts, authorisedMinutes, start]) => {
  const period = { start: MONDAY, end: "2027-02-07" };

  const risk = limitRiskOf(workDays(week, facts), aPerson(facts), period);

  expect(historyStartOf(risk, period, mayBeOverYear(risk, authorisedMinutes))).toBe(start);
});
