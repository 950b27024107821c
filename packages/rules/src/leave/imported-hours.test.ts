import { expect, test } from "vitest";
import { tableRow } from "../imports/table-row.ts";
import { readHours } from "./imported-hours.ts";

const aRow = (cell) => tableRow(() => cell, { decimalMark: "comma" });

test.for([
  ["6:30", "hundredths", 390],
  ["106:30:00", "hundredths", 6390],
  ["-0:45", "hundredths", -45],
  ["3,30", "hundredths", 198],
  ["3,30", "minutes", 210],
  [-3.3, "minutes", -210],
  ["3,75", "minutes", 225],
])("%s, in a file of %s, is %s minutes", ([cell, fraction, minutes]) => {
  expect(readHours(aRow(cell), "balance", fraction) * 60).toBeCloseTo(minutes);
});

test.for([
  ["3.30", true],
  [3.3, true],
  ["3", false],
  ["3,5", false],
  ["3,67", false],
  ["3:30", false],
])("whether %s hours raises a question: %s", ([cell, asks]) => {
  expect(readsTwoWays(aRow(cell), "balance")).toBe(asks);
});
