import { expect, test } from "vitest";
import { AREAS } from "../organisation/areas.ts";
import { moveWidget, shownWidgets } from "./widgets.ts";

const ALL_ON = { areas: AREAS, mealVouchersEnabled: true, smartWorkingEnabled: true };
const ALL_OFF = { areas: [], mealVouchersEnabled: false, smartWorkingEnabled: false };

test("a manager starts with the clock and their approvals", () => {
  expect(shownWidgets(null, { role: "manager", employed: true }, ALL_ON).slice(0, 2)).toEqual(["clock", "approvals"]);
});

test("a manager who becomes an employee loses the approvals widget", () => {
  expect(shownWidgets(["approvals", "week"], { role: "employee", employed: true }, ALL_ON)).toEqual(["week"]);
});

test("widgets of what the organisation has switched off are left out", () => {
  expect(shownWidgets(null, { role: "employee", employed: true }, ALL_OFF)).toEqual(["leave"]);
});

test("someone who removed every widget does not get the starting ones back", () => {
  expect(shownWidgets([], { role: "employee", employed: true }, ALL_ON)).toEqual([]);
});

test("moving a widget keeps the order of the others", () => {
  expect(moveWidget(["clock", "week", "leave"], "clock", 1)).toEqual(["week", "clock", "leave"]);
});
