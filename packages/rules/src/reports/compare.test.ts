import { expect, test } from "vitest";
import { aGroup, aReportQuery } from "../../test/reports.ts";
import { changeOf, compareGroups } from "./compare.ts";

function compared(query, groups, earlier) {
  return compareGroups(aReportQuery(query), { groups }, { groups: earlier }).map(({ key, figures, previous }) => [
    key,
    figures[0],
    previous,
  ]);
}

test("a project that only the previous period has is listed with nothing now", () => {
  expect(compared({}, [aGroup("Apollo", 30)], [aGroup("Zeus", 20)])).toEqual([
    ["Apollo", 30, 0],
    ["Zeus", 0, 20],
  ]);
});

test("a year's months are compared with the same months of the year before", () => {
  const year = { groupBy: "month", start: "2027-01-01", end: "2027-12-31" };

  expect(compared(year, [aGroup("2027-03-01", 30)], [aGroup("2026-03-01", 20)])).toEqual([["2027-03-01", 30, 20]]);
});

test("weeks are not compared where the period cuts one short", () => {
  const weeks = compared({ groupBy: "week" }, [aGroup("2027-03-01", 30)], [aGroup("2027-02-01", 20)]);

  expect(weeks).toEqual([["2027-03-01", 30, undefined]]);
});

test("a rise from nothing has no percentage", () => {
  expect(changeOf({ figures: [30], previous: 0 })).toBeNull();
});

test("a month that has not begun shows no fall", () => {
  const year = aReportQuery({ groupBy: "month", start: "2027-01-01", end: "2027-12-31" });
  const earlier = { groups: [aGroup("2026-02-01", 20), aGroup("2026-04-01", 20)] };

  expect(compareGroups(year, { groups: [] }, earlier, "2027-03-15").map(changeOf)).toEqual([-1, null]);
});
