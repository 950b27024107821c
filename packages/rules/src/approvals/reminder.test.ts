import { expect, test } from "vitest";
import { aCalendar } from "../../test/working-time.ts";
import { countOverdue } from "./reminder.ts";

const MONDAY_TO_FRIDAY = aCalendar();

test("Monday's request is overdue from Thursday", () => {
  expect(countOverdue(["2027-03-01"], MONDAY_TO_FRIDAY, "2027-03-03")).toBe(0);
  expect(countOverdue(["2027-03-01"], MONDAY_TO_FRIDAY, "2027-03-04")).toBe(1);
});

test("a weekend does not count as waiting", () => {
  expect(countOverdue(["2027-03-04"], MONDAY_TO_FRIDAY, "2027-03-08")).toBe(0);
  expect(countOverdue(["2027-03-04"], MONDAY_TO_FRIDAY, "2027-03-09")).toBe(1);
});

test("nobody is reminded on a day off", () => {
  expect(countOverdue(["2027-03-01"], MONDAY_TO_FRIDAY, "2027-03-06")).toBe(0);
});

test("a request from last year is still counted", () => {
  expect(countOverdue(["2026-03-02", "2027-03-01"], MONDAY_TO_FRIDAY, "2027-03-04")).toBe(2);
});
