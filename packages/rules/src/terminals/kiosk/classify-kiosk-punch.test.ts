import { expect, test } from "vitest";
import { aPunch, punchesAt } from "../../../test/punches.ts";
import { aCalendar, NIGHT } from "../../../test/working-time.ts";
import { datesOf } from "../../calendar/dates.ts";
import { plannedDay } from "../../schedules/planned-day.ts";
import { classifyKioskPunch, filledGap } from "./classify-kiosk-punch.ts";

function anArrival(shift?) {
  const calendar = aCalendar({ shift });
  const days = datesOf({ start: "2027-01-31", end: "2027-02-03" }).map((date) => plannedDay(calendar, date));
  return { plan: { clocksPerDay: 2, days }, employments: calendar.employments, wrongClock: false };
}

function aHeldPunch(kind, time) {
  return { ...aPunch(kind, time), workDate: time.slice(0, 10), source: "kiosk", state: "requested" };
}

test("In after In is held, and not refused", () => {
  const verdict = classifyKioskPunch(punchesAt("09:00"), aPunch("in", "2027-02-01T10:00"), anArrival());

  expect(verdict.heldFor).toBe("outOfTurn");
});

test("today's In stands although yesterday's Out was forgotten", () => {
  const verdict = classifyKioskPunch(punchesAt("14:00"), aPunch("in", "2027-02-02T05:55"), anArrival());

  expect(verdict).toMatchObject({ punch: { workDate: "2027-02-02" }, heldFor: null });
});

test("a night shift's late In brings its held Out to the right day", () => {
  const gap = filledGap([aHeldPunch("out", "2027-02-02T06:02")], aPunch("in", "2027-02-01T21:55"), anArrival(NIGHT));

  expect(gap).toMatchObject({ punch: { workDate: "2027-02-01" }, freed: { workDate: "2027-02-01" } });
});

test("a late Out for lunch frees the In that was offered in place of the morning's", () => {
  const around = [{ ...punchesAt("09:00")[0], toBeVoided: true }, aHeldPunch("in", "2027-02-01T14:00")];

  expect(filledGap(around, aPunch("out", "2027-02-01T13:00"), anArrival())).toMatchObject({ freed: { kind: "in" } });
});

test("a punch that does not fit frees nothing", () => {
  expect(filledGap([aHeldPunch("out", "2027-02-01T17:00")], aPunch("out", "2027-02-01T13:00"), anArrival())).toBeNull();
});
