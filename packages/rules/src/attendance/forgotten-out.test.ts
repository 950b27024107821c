import { expect, test } from "vitest";
import { aSpan } from "../../test/leave.ts";
import { MONDAY, NIGHT, OFFICE, workDay } from "../../test/working-time.ts";
import { clockRangeOf } from "../calendar/site-clock.ts";
import { forgottenOutOf, instantOfOut, plannedOutTime } from "./forgotten-out.ts";

function inAt(time, facts) {
  const { plan, punches } = workDay(time, facts);
  return { day: plan, entry: punches[0] };
}

test("no Out is forgotten on a day that needed only one clock-in", () => {
  const { day } = inAt("09:00", { rules: { clocksPerDay: 1 } });

  expect(forgottenOutOf(day, { at: new Date("2027-02-02T09:00+01:00"), offsetMinutes: 60 })).toBeNull();
});

test.for([
  ["the shift's end", "09:00", { shift: OFFICE }, "18:00"],
  ["the start of leave", "09:00", { shift: OFFICE, leave: [aSpan({ start: MONDAY, halfStart: true })] }, "13:00"],
  [
    "moved by the entry window",
    "08:10",
    { shift: { ...OFFICE, entryWindow: clockRangeOf("08:00", "09:00") } },
    "17:10",
  ],
  ["none after an In that followed the shift", "19:00", { shift: OFFICE }, ""],
  ["none on a flexible day", "09:00", {}, ""],
])("the time offered is %s", ([, time, facts, offered]) => {
  expect(plannedOutTime(inAt(time, facts))).toBe(offered);
});

test("a time after the In is on the same date", () => {
  expect(instantOfOut(inAt("17:00", {}), "21:00")).toEqual(new Date("2027-02-01T21:00+01:00"));
});

test("an earlier time is on the next date, by the clock of that morning", () => {
  const night = inAt("22:00", { shift: NIGHT, cycle: "x", from: "2027-03-27" });

  expect(instantOfOut(night, "06:00")).toEqual(new Date("2027-03-28T06:00+02:00"));
});
