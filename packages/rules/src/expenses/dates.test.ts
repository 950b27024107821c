import { expect, test } from "vitest";
import { dateWarningsOf } from "./dates.ts";

const TODAY = "2027-03-10";
const TRIP = { start: "2027-04-12", end: "2027-04-14" };

test("a date after tomorrow is questioned", () => {
  expect(dateWarningsOf("2027-03-11", TODAY, undefined)).toEqual([]);
  expect(dateWarningsOf("2027-03-12", TODAY, undefined)).toEqual(["futureDate"]);
});

test("a date that is a year off is questioned", () => {
  expect(dateWarningsOf("2026-03-10", TODAY, undefined)).toEqual(["oldDate"]);
});

test("a booking may be dated on a trip that is still to come", () => {
  expect(dateWarningsOf("2027-04-12", TODAY, TRIP)).toEqual([]);
});

test("a date more than a week after its trip is questioned", () => {
  expect(dateWarningsOf("2027-04-21", "2027-04-30", TRIP)).toEqual([]);
  expect(dateWarningsOf("2027-04-22", "2027-04-30", TRIP)).toEqual(["outsideTrip"]);
});
