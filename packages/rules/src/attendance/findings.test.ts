import { expect, test } from "vitest";
import { aSpan } from "../../test/leave.ts";
import { EARLY, MONDAY, workDay, workDays } from "../../test/working-time.ts";

test.for([
  ["06:05-14:05", []],
  ["06:10-14:10", [{ kind: "late", minutes: 10 }]],
  ["05:30-13:30", [{ kind: "leftEarly", minutes: 30 }]],
  ["06:00-09:00 10:00-14:00", [{ kind: "short", minutes: 60 }]],
])("on the early shift, %s has the findings %j", ([times, findings]) => {
  expect(workDay(times, { shift: EARLY }).findings).toEqual(findings);
});

test("an In seven hours after the last day's Out is a short rest", () => {
  expect(workDays(["15:00-23:00", "06:00-14:00"])[1].findings).toEqual([{ kind: "shortRest", minutes: 420 }]);
});

test("the seventh day in a row has no weekly rest", () => {
  const days = workDays(Array(7).fill("09:00-17:00"));

  expect(days.filter(({ findings }) => findings.length > 0)).toMatchObject([
    { date: "2027-02-07", findings: [{ kind: "noWeeklyRest" }] },
  ]);
});

test("a change from early shifts to nights is a weekly rest", () => {
  const days = workDays([...Array(4).fill("06:00-14:00"), ...Array(3).fill("22:00-06:00")]);

  expect(days.flatMap(({ findings }) => findings)).toEqual([]);
});

const leave = [aSpan({ start: MONDAY })];
const trips = [{ start: MONDAY, end: MONDAY }];
const smartWorking = new Set([MONDAY]);

test.for([
  ["workOnLeave", "09:00-11:00", { leave }],
  ["tripOnLeave", "", { leave, person: { trips } }],
  ["smartWorkingOnLeave", "", { leave, person: { smartWorking } }],
  ["smartWorkingOnTrip", "", { person: { trips, smartWorking } }],
  ["workOutsideEmployment", "09:00-11:00", { employments: [] }],
])("%s is found", ([kind, times, facts]) => {
  expect(workDay(times, facts).findings).toMatchObject([{ kind }]);
});
