import { expect, test } from "vitest";
import { isAfterLeaving } from "./after-leaving.ts";

const AWAY_FROM_APRIL_TO_SEPTEMBER = [
  { hireDate: "2027-01-01", leavingDate: "2027-03-31" },
  { hireDate: "2027-10-01", leavingDate: null },
];

test.for([
  ["leave", "2027-04-01", "2027-04-02", true],
  ["leave", "2027-03-31", "2027-04-02", false],
  ["leave", "2027-10-01", "2027-10-01", false],
  ["timesheet", "2027-03-29", "2027-04-04", false],
  ["timesheet", "2027-04-05", "2027-04-11", true],
  ["trip", "2027-03-31", "2027-04-01", true],
  ["expense", "2027-04-01", "2027-04-01", false],
])("%s from %s to %s is after leaving on 31 March: %s", ([subject, start, end, expected]) => {
  expect(isAfterLeaving({ subject, start, end }, AWAY_FROM_APRIL_TO_SEPTEMBER)).toBe(expected);
});
