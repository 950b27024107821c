import { expect, test } from "vitest";
import { addMonths, datesOf, periodOfMonth, weekNumberOf, weekOf } from "./dates.ts";

test("a Sunday belongs to the week of the Monday before it", () => {
  expect(weekOf("2027-01-03")).toEqual({ start: "2026-12-28", end: "2027-01-03" });
});

test("weeks are numbered 52, 53 and 1 across the end of 2026", () => {
  expect(["2026-12-21", "2026-12-28", "2027-01-04"].map(weekNumberOf)).toEqual([52, 53, 1]);
});

test("February of a leap year ends on the 29th", () => {
  expect(periodOfMonth("2028-02").end).toBe("2028-02-29");
});

test("the month before January is in the year before", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("a change of the clocks neither skips nor repeats a date", () => {
  expect(datesOf({ start: "2027-03-27", end: "2027-03-29" })).toEqual(["2027-03-27", "2027-03-28", "2027-03-29"]);
});
