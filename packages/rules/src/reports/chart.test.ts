import { expect, test } from "vitest";
import { aGroup, aReportQuery, IN_ENGLISH } from "../../test/reports.ts";
import { chartOf } from "./chart.ts";

const TWELVE_PROJECTS = Array.from({ length: 12 }, (_, index) => aGroup(`Project ${index + 1}`, index + 1));

function chart(query, groups) {
  return chartOf(aReportQuery(query), { groups }, IN_ENGLISH);
}

test("only the eight largest groups get a bar", () => {
  const { bars, groupsLeftOut } = chart({}, TWELVE_PROJECTS);

  expect(bars.flatMap(({ values }) => values)).toEqual([12, 11, 10, 9, 8, 7, 6, 5]);
  expect(groupsLeftOut).toBe(4);
});

test("stacked groups beyond the five largest share one series", () => {
  const { bars } = chart({ groupBy: "site", thenBy: "project" }, [aGroup("Milan", 78, TWELVE_PROJECTS)]);

  expect(bars).toEqual([{ label: "Milan", values: [12, 11, 10, 9, 8, 28] }]);
});

test("months run along the axis even as the second grouping, and an empty one keeps its place", () => {
  const apollo = aGroup("Apollo", 5, [aGroup("2027-03-01", 3), aGroup("2027-01-01", 2)]);

  expect(chart({ start: "2027-01-01", thenBy: "month" }, [apollo]).bars).toEqual([
    { label: "Jan 2027", values: [2] },
    { label: "Feb 2027", values: [0] },
    { label: "Mar 2027", values: [3] },
  ]);
});

test("hours are drawn as billable and not billable", () => {
  const { bars } = chart({ type: "hours" }, [{ ...aGroup("Apollo", 0), figures: [480, 360] }]);

  expect(bars).toEqual([{ label: "Apollo", values: [360, 120] }]);
});
