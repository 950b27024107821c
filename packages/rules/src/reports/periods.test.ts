import { expect, test } from "vitest";
import { periodOn, previousPeriod } from "./periods.ts";

test.for([
  ["last30Days", "2026-12-04", "2027-01-02"],
  ["thisWeek", "2026-12-28", "2027-01-03"],
  ["lastWeek", "2026-12-21", "2026-12-27"],
  ["thisMonth", "2027-01-01", "2027-01-31"],
  ["lastMonth", "2026-12-01", "2026-12-31"],
  ["thisQuarter", "2027-01-01", "2027-03-31"],
  ["lastQuarter", "2026-10-01", "2026-12-31"],
  ["thisYear", "2027-01-01", "2027-12-31"],
  ["lastYear", "2026-01-01", "2026-12-31"],
])("on 2 January 2027, %s runs from %s to %s", ([rolling, start, end]) => {
  expect(periodOn(rolling, "2027-01-02")).toEqual({ start, end });
});

test("a month is compared with the whole month before, however long that is", () => {
  expect(previousPeriod({ start: "2028-03-01", end: "2028-03-31" })).toEqual({
    start: "2028-02-01",
    end: "2028-02-29",
  });
});

test("ten days are compared with the ten days before", () => {
  expect(previousPeriod({ start: "2027-03-01", end: "2027-03-10" })).toEqual({
    start: "2027-02-19",
    end: "2027-02-28",
  });
});
