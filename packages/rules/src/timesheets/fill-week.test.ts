import { expect, test } from "vitest";
import { copyToEmptyDays, unallocatedTime } from "./fill-week.ts";
import { weekWarnings } from "./week-warnings.ts";

const [LAST_MONDAY, MONDAY] = ["2027-02-22", "2027-03-01"];

const aMonday = (day = {}) => [
  { date: MONDAY, holiday: null, expectedMinutes: 480, leaveMinutes: 0, countedMinutes: 0, creditedMinutes: 0, ...day },
];
const entriesOn = (date, ...durations) => durations.map((minutes) => ({ date, minutes }));

test("clocked time is allocated to the nearest quarter of an hour", () => {
  expect(unallocatedTime(aMonday({ countedMinutes: 488 }), entriesOn(MONDAY, 120))).toEqual([
    { date: MONDAY, minutes: 375 },
  ]);
});

test("a day with more allocated than clocked has nothing left to fill", () => {
  expect(unallocatedTime(aMonday({ countedMinutes: 420 }), entriesOn(MONDAY, 480))).toEqual([]);
});

test("copying leaves a day alone that already has hours", () => {
  expect(copyToEmptyDays(entriesOn(LAST_MONDAY, 480), aMonday(), entriesOn(MONDAY, 60))).toEqual([]);
});

test("copying onto half a day of leave shortens the entries to fit", () => {
  const copies = copyToEmptyDays(entriesOn(LAST_MONDAY, 165, 165, 150), aMonday({ leaveMinutes: 240 }), []);

  expect(copies).toEqual(entriesOn(MONDAY, 90, 75, 75));
});

test("a full day's hours during leave are pointed out", () => {
  expect(weekWarnings(aMonday({ leaveMinutes: 240 }), entriesOn(MONDAY, 480))).toEqual([
    { date: MONDAY, reason: "hoursOnLeave" },
  ]);
});

test("over an hour more than was clocked is pointed out", () => {
  expect(weekWarnings(aMonday({ countedMinutes: 419 }), entriesOn(MONDAY, 480))).toEqual([
    { date: MONDAY, reason: "moreThanCounted" },
  ]);
});

test("a day without punches is not compared with them", () => {
  expect(weekWarnings(aMonday(), entriesOn(MONDAY, 480))).toEqual([]);
});

test("a credited day is not compared with punches", () => {
  expect(weekWarnings(aMonday({ countedMinutes: 480, creditedMinutes: 480 }), entriesOn(MONDAY, 600))).toEqual([]);
});
