import { expect, test } from "vitest";
import { aSpan } from "../../test/leave.ts";
import { FLEXIBLE, MONDAY, OFFICE, workDay } from "../../test/working-time.ts";

const sickFrom = (start) => [{ ...aSpan({ start, end: MONDAY }), yieldsToWork: true }];

test.for([
  ["flexible", FLEXIBLE, "09:00-11:00", 120],
  ["timed", OFFICE, "09:00-11:00", 120],
  ["timed", OFFICE, "08:50-15:00", 300],
])(
  "whoever goes home sick from a %s shift keeps the time worked, and is sick for the rest",
  ([, shift, times, worked]) => {
    const day = workDay(times, { shift, leave: sickFrom(MONDAY) });

    expect(day).toMatchObject({
      countedMinutes: worked,
      ordinaryMinutes: worked,
      leaveMinutes: 480 - worked,
      findings: [],
    });
  },
);

test("the minutes that rounding takes off a flexible day are sickness, and not short", () => {
  const day = workDay("09:00-11:10", { shift: { ...FLEXIBLE, roundingMinutes: 15 }, leave: sickFrom(MONDAY) });

  expect(day).toMatchObject({ ordinaryMinutes: 120, leaveMinutes: 360, shortMinutes: 0 });
});

test("work in the middle of a sickness is a finding", () => {
  const day = workDay("09:00-11:00", { leave: sickFrom("2027-01-29") });

  expect(day.findings).toEqual([{ kind: "workOnLeave", minutes: 120 }]);
});
