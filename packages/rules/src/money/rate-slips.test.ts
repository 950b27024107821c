import { expect, test } from "vitest";
import { isImpossibleRate, isUnlikelyMileageRate, isUnlikelyRate } from "./rate-slips.ts";

test("a yen is not worth 163.40 euros, even with no table to say so", () => {
  expect(isImpossibleRate("163.40", null, "EUR")).toBe(true);
});

test("a euro may be worth 163.40 yen", () => {
  expect(isImpossibleRate("163.40", null, "JPY")).toBe(false);
});

test("the zloty's rate the wrong way round is impossible", () => {
  expect(isImpossibleRate("4.30", "0.233", "EUR")).toBe(true);
});

test("the dollar's rate the wrong way round is only unlikely", () => {
  expect([isImpossibleRate("1.087", "0.92", "EUR"), isUnlikelyRate("1.087", "0.92")]).toEqual([false, true]);
});

test("a currency may have lost most of its value since the table's rate", () => {
  expect(isImpossibleRate("0.0009", "0.005", "EUR")).toBe(false);
});

test("a card's fee does not make a rate unlikely", () => {
  expect(isUnlikelyRate("0.96", "0.92")).toBe(false);
});

test.for([
  ["40", "EUR", true],
  ["0.40", "EUR", false],
  ["40", "JPY", false],
])("a mileage rate of %s %s is unlikely: %s", ([perKm, currency, expected]) => {
  expect(isUnlikelyMileageRate(perKm, currency)).toBe(expected);
});
