import { expect, test } from "vitest";
import { aCategory, aSpan } from "../../test/leave.ts";
import { refusalOf } from "../../test/refusal-of.ts";
import { aCalendar, NIGHT, OFFICE } from "../../test/working-time.ts";
import { checkEmployment, checkMidnight, checkNoOverlap, checkSpan } from "./check-request.ts";

const TODAY = "2027-02-01";
const MORNING = aSpan({ start: "2027-02-18", halfEnd: true });
const AFTERNOON = aSpan({ start: "2027-02-18", halfStart: true });

function hours(startTime, endTime) {
  return aSpan({ start: "2027-02-18", startTime, endTime });
}

test.for([
  ["an end before the start", { start: "2027-03-02", end: "2027-03-01" }, "END_BEFORE_START", "end"],
  ["one day from midday to midday", { ...MORNING, halfStart: true }, "LEAVE_COUNTS_NOTHING", "end"],
  ["more than two years at once", { start: "2027-03-01", end: "2029-03-01" }, "LEAVE_TOO_LONG", "end"],
  ["leave more than five years ahead", { start: "2033-03-01" }, "LEAVE_TOO_FAR_AHEAD", "end"],
  ["a range of hours that ends as it starts", hours("11:00", "11:00"), "END_BEFORE_START", "endTime"],
  ["a range of hours with no end", hours("11:00", null), "REQUIRED", "endTime"],
  [
    "a range of hours over two days",
    { ...hours("09:00", "11:00"), end: "2027-02-19" },
    "LEAVE_HOURS_NEED_ONE_DAY",
    "end",
  ],
])("%s is refused", ([, span, code, field]) => {
  expect(refusalOf(() => checkSpan(aSpan(span), aCategory({ unit: "hours" }), TODAY))).toMatchObject({ code, field });
});

test("a category in days is not taken by the hour", () => {
  expect(refusalOf(() => checkSpan(hours("09:00", "11:00"), aCategory(), TODAY)).code).toBe("LEAVE_NOT_BY_THE_HOUR");
});

test("leave before the hire date is refused", () => {
  const refusal = refusalOf(() =>
    checkEmployment(MORNING, aCalendar({ employments: [{ hireDate: "2027-03-01", leavingDate: null }] })),
  );

  expect(refusal).toMatchObject({ code: "LEAVE_BEFORE_HIRE", field: "start", values: { date: "2027-03-01" } });
});

test("leave after the leaving date is refused", () => {
  const refusal = refusalOf(() =>
    checkEmployment(MORNING, aCalendar({ employments: [{ hireDate: "2020-01-01", leavingDate: "2027-02-17" }] })),
  );

  expect(refusal).toMatchObject({ code: "LEAVE_AFTER_LEAVING", field: "end" });
});

test("ranges of hours that only touch do not overlap", () => {
  expect(() => checkNoOverlap(hours("09:00", "11:00"), [hours("11:00", "12:00")], aCalendar())).not.toThrow();
});

test("a range of hours overlaps the half day that it falls in", () => {
  expect(refusalOf(() => checkNoOverlap(hours("09:00", "11:00"), [MORNING], aCalendar())).code).toBe("LEAVE_OVERLAPS");
});

test("a day's leave cannot add up to more than its work", () => {
  expect(refusalOf(() => checkNoOverlap(hours("08:00", "13:00"), [AFTERNOON], aCalendar())).code).toBe(
    "LEAVE_OVERLAPS",
  );
});

test("an overlap names its first date", () => {
  const week = aSpan({ start: "2027-02-15", end: "2027-02-19" });

  expect(refusalOf(() => checkNoOverlap(week, [MORNING], aCalendar())).values).toEqual({ date: "2027-02-18" });
});

test("a range of hours does not pass midnight on a day shift", () => {
  expect(refusalOf(() => checkMidnight(hours("11:00", "09:00"), aCalendar({ shift: OFFICE }))).code).toBe(
    "END_BEFORE_START",
  );
});

test("the last hours of Wednesday's night overlap leave for Wednesday, and not for Thursday", () => {
  const calendar = aCalendar({ shift: NIGHT });
  const beside = (start) => () => checkNoOverlap(hours("04:00", "06:00"), [aSpan({ start })], calendar);

  expect(refusalOf(beside("2027-02-17")).code).toBe("LEAVE_OVERLAPS");
  expect(beside("2027-02-18")).not.toThrow();
});
