import { expect, test } from "vitest";
import { aDay, aPunch } from "../../test/punches.ts";
import { aCalendar, EARLY, NIGHT, OFFICE } from "../../test/working-time.ts";
import { clockRangeOf, toEpochStretch } from "../calendar/site-clock.ts";
import { plannedDay } from "../schedules/planned-day.ts";
import { clockReminders } from "./clock-reminders.ts";

const MONDAY = "2027-03-01";
const PUNCH_TIMES = ["09:30", "13:00", "13:20"];

function remindersOn({
  date = MONDAY,
  day = {},
  punched = 0,
  clocksPerDay = 2,
  times = {},
  now = "2027-03-01T00:00:00Z",
  ...calendar
} = {}) {
  const days = [{ ...aDay({ rules: { clocksPerDay } }), ...plannedDay(aCalendar(calendar), date), ...day }];
  const punches = PUNCH_TIMES.slice(0, punched).map((time, index) =>
    aPunch(index % 2 ? "out" : "in", `${date}T${time}`),
  );
  const reminders = clockReminders({ in: "09:00", out: "18:00", ...times }, { days, punches }, new Date(now));
  return reminders.map(({ kind, at }) => `${kind} ${at.toISOString().slice(5, 16)}`);
}

test("a working day has both reminders, by the site's clock", () => {
  expect(remindersOn()).toEqual(["in 03-01T08:00", "out 03-01T17:00"]);
});

test("reminders follow the change to summer time", () => {
  expect(remindersOn({ date: "2027-03-29" })).toEqual(["in 03-29T07:00", "out 03-29T16:00"]);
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

test("a chosen Out before the chosen In is on the next day", () => {
  expect(remindersOn({ times: { in: "22:00", out: "06:00" } })).toEqual(["in 03-01T21:00", "out 03-02T05:00"]);
});

test("a time that has passed is left out", () => {
  expect(remindersOn({ now: "2027-03-01T12:00:00Z" })).toEqual(["out 03-01T17:00"]);
});

test("a timed shift reminds at its own start and end", () => {
  expect(remindersOn({ shift: EARLY })).toEqual(["in 03-01T05:00", "out 03-01T13:00"]);
});

test("a night shift's Out is still to come after midnight", () => {
  expect(remindersOn({ shift: NIGHT, now: "2027-03-02T01:00:00Z" })).toEqual(["out 03-02T05:00"]);
});

test("a reminder that is switched off stays off on a timed shift", () => {
  expect(remindersOn({ shift: EARLY, times: { in: null } })).toEqual(["out 03-01T13:00"]);
});

test("a timed shift on a holiday is silent, unless the schedule works holidays", () => {
  expect(remindersOn({ shift: EARLY, holidays: [MONDAY] })).toEqual([]);
  expect(remindersOn({ shift: EARLY, holidays: [MONDAY], worksHolidays: true })).toHaveLength(2);
});

test("leave at the start of a timed shift puts off the reminder to clock in", () => {
  const leaveIntervals = [toEpochStretch(plannedDay(aCalendar(), MONDAY), clockRangeOf("06:00", "08:00"))];

  expect(remindersOn({ shift: EARLY, day: { leave: [{ minutes: 120 }], leaveIntervals } })).toEqual([
    "in 03-01T07:00",
    "out 03-01T13:00",
  ]);
});

test("a late In within the entry window moves the reminder to clock out", () => {
  const shift = { ...OFFICE, entryWindow: clockRangeOf("09:00", "10:00") };

  expect(remindersOn({ shift, punched: 1 })).toEqual(["out 03-01T17:30"]);
});

test("a shift of one interval is complete with two punches, where others need four", () => {
  expect(remindersOn({ shift: EARLY, punched: 2, clocksPerDay: 4 })).toEqual([]);
});

test("someone who is back from a break is reminded to clock out", () => {
  expect(remindersOn({ shift: EARLY, punched: 3 })).toEqual(["out 03-01T13:00"]);
});
