import { expect, test } from "vitest";
import { aGroup } from "../../test/reports.ts";
import { sortGroups } from "./order.ts";

function sorted(groups, sorting) {
  return sortGroups(groups, { type: "expenses", grouping: "project", ...sorting }).map(({ key }) => key);
}

test("the largest group comes first, and equal ones go by name", () => {
  expect(sorted([aGroup("Zeus", 5), aGroup("Apollo", 5), aGroup("Hera", 9)], {})).toEqual(["Hera", "Apollo", "Zeus"]);
});

test("months run in the calendar's order", () => {
  const months = [aGroup("2027-01-01", 9), aGroup("2026-12-01", 1)];

  expect(sorted(months, { grouping: "month" })).toEqual(["2026-12-01", "2027-01-01"]);
});

test("a group with nothing to compare comes after every change", () => {
  const groups = [
    { ...aGroup("New", 5), previous: 0 },
    { ...aGroup("Grown", 20), previous: 10 },
    { ...aGroup("Shrunk", 5), previous: 10 },
  ];

  expect(sorted(groups, { order: { by: "change", descending: false } })).toEqual(["Shrunk", "Grown", "New"]);
});
