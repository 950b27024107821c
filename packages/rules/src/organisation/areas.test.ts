import { expect, test } from "vitest";
import { groupingsInUse, toggleArea } from "./areas.ts";

test("switching terminals on switches clocking on", () => {
  expect(toggleArea([], "terminals")).toEqual(["clocking", "terminals"]);
});

test("switching expenses off switches cards and trips off", () => {
  expect(toggleArea(["clocking", "expenses", "cards", "trips"], "expenses")).toEqual(["clocking"]);
});

test("a company with expenses alone groups by no project, customer or trip", () => {
  expect(groupingsInUse(["month", "project", "customer", "trip"], { areas: ["expenses"] })).toEqual(["month"]);
});
