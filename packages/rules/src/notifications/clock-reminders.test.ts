import { expect, test } from "vitest";
import { clockReminders } from "./clock-reminders.ts";

const MONDAY = "2027-03-01";
const ROME = { offsetMinutes: 60, nextChange: { at: new Date("2027-03-28T01:00:00Z"), offsetMinutes: 120 } };

function remindersOn({ day = {}, punched = 0, clocksPerDay = 2, times = {}, now = "2027-03-01T00:00:00Z" } = {}) {
  const days = [{ date: MONDAY, expected: { morning: 240, afternoon: 240 }, leave: [], trip: false, ...day }];
  const punches = Array.from({ length: punched }, () => ({ workDate: MONDAY }));
  const reminders = clockReminders(
    { in: "09:00", out: "18:00", ...times },
    { days, punches, clocksPerDay, zone: ROME },
    new Date(now),
  );
  return reminders.map(({ kind, at }) => `${kind} ${at.toISOString().slice(5, 16)}`);
}

test("a working day has both reminders, by the site's clock", () => {
  expect(remindersOn()).toEqual(["in 03-01T08:00", "out 03-01T17:00"]);
});

test("reminders follow the change to summer time", () => {
  expect(remindersOn({ day: { date: "2027-03-29" } })).toEqual(["in 03-29T07:00", "out 03-29T16:00"]);
});

test.for([
  ["a holiday or day off", { expected: { morning: 0, afternoon: 0 } }],
  ["a day with leave", { leave: [{ minutes: 240 }] }],
  ["a day on a trip", { trip: true }],
  ["a day exempt from clocking", { exemptFromClocking: true }],
])("%s is silent", ([, day]) => {
  expect(remindersOn({ day })).toEqual([]);
});

test("someone who has clocked in is reminded only to clock out", () => {
  expect(remindersOn({ punched: 1 })).toEqual(["out 03-01T17:00"]);
});

test("a complete day is silent", () => {
  expect(remindersOn({ punched: 2 })).toEqual([]);
});

test("clocking out for lunch leaves the evening's reminder", () => {
  expect(remindersOn({ punched: 2, clocksPerDay: 4 })).toEqual(["out 03-01T17:00"]);
});

test("with one punch a day there is no clocking out", () => {
  expect(remindersOn({ clocksPerDay: 1 })).toEqual(["in 03-01T08:00"]);
});

test("a night shift ends on the next day", () => {
  expect(remindersOn({ times: { in: "22:00", out: "06:00" } })).toEqual(["in 03-01T21:00", "out 03-02T05:00"]);
});

test("a time that has passed is left out", () => {
  expect(remindersOn({ now: "2027-03-01T12:00:00Z" })).toEqual(["out 03-01T17:00"]);
});
