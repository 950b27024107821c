import { expect, test } from "vitest";
import { headlineOf } from "./report.ts";

test("30 billable hours of 120 available are a utilisation of 25%", () => {
  expect(headlineOf("utilisation", { figures: [30 * 60, 120 * 60, 30 * 60] })).toBe(0.25);
});

test("there is no utilisation without available hours", () => {
  expect(headlineOf("utilisation", { figures: [240, 0, 240] })).toBeNull();
});

test("hours without a rate have no revenue", () => {
  expect(headlineOf("revenue", { figures: [0, 240, 240] })).toBeNull();
});

test("hours at a rate of zero have a revenue of zero", () => {
  expect(headlineOf("revenue", { figures: [0, 240, 0] })).toBe(0);
});
