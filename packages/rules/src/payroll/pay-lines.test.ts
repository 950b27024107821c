import { expect, test } from "vitest";
import { aDay, presentAt, punchesAt } from "../../test/punches.ts";
import { aCalendar } from "../../test/working-time.ts";
import { summariseDay } from "../attendance/attendance-day.ts";
import { countDay } from "../attendance/counting/count-day.ts";
import { payOf } from "../attendance/counting/day-pay.ts";
import { payLinesOf } from "./pay-lines.ts";

const HOLIDAY = { holiday: "Patron day", holidayMinutes: 480, expected: { morning: 0, afternoon: 0 } };
const HALF_DAY_LEAVE = [{ categoryId: "ferie", minutes: 240 }];

function minutesByCode(facts, now = "2027-02-08T09:00") {
  const counted = countDay(aDay({ ...facts, rules: { voucherMinutes: null } }), presentAt(now));
  const person = { calendar: aCalendar({ contract: { extraTime: "pay" } }), decisions: new Map() };
  const day = summariseDay(counted, payOf(counted, [], person), []);
  return Object.fromEntries(payLinesOf(day).map(({ key, minutes }) => [key, minutes]));
}

test("a holiday has the hours that it takes the place of", () => {
  expect(minutesByCode(HOLIDAY)).toEqual({ holiday: 480 });
});

test("hours that are still charged as leave are not a holiday's too", () => {
  expect(minutesByCode({ ...HOLIDAY, leave: HALF_DAY_LEAVE })).toEqual({ holiday: 240, ferie: 240 });
});

test("work on a holiday comes on top of the holiday", () => {
  expect(minutesByCode({ ...HOLIDAY, punches: punchesAt("09:00", "12:00") })).toEqual({
    holiday: 480,
    restDayOvertime: 180,
  });
});

test("what leave does not cover of an unpunched day is unexplained", () => {
  expect(minutesByCode({ leave: HALF_DAY_LEAVE })).toEqual({ ferie: 240, unexplained: 240 });
});

test("the time lost to a missing punch is unexplained", () => {
  expect(minutesByCode({ punches: punchesAt("09:00", "12:00", "13:00") })).toEqual({ ordinary: 180, unexplained: 300 });
});

test("a short day with all its punches is short, not unexplained", () => {
  expect(minutesByCode({ punches: punchesAt("09:00", "16:40") })).toEqual({ ordinary: 460, shortfall: 20 });
});

test("today is not short yet", () => {
  expect(minutesByCode({ punches: punchesAt("09:00", "13:00") }, "2027-02-01T23:00")).toEqual({ ordinary: 240 });
});

test.for([
  ["working day", {}],
  ["holiday", HOLIDAY],
  ["day exempt from clocking", { exemptFromClocking: true }],
])("a %s before the person was added has no line", ([, day]) => {
  expect(minutesByCode({ ...day, tracked: false })).toEqual({});
});

test("someone exempt who clocks a part of the day is credited with the rest", () => {
  expect(minutesByCode({ exemptFromClocking: true, punches: punchesAt("09:00", "12:00") })).toEqual({
    ordinary: 180,
    credited: 300,
  });
});
