import { expect, test } from "vitest";
import { tableRow } from "../imports/table-row.ts";
import { readHours } from "./imported-hours.ts";

const aRow = (cell) => tableRow(() => cell, { decimalMark: "comma" });

test.for([
  ["6:30", "decimals", 390],
  ["106:30:00", "decimals", 6390],
  ["-0:45", "decimals", -45],
  ["3,30", "decimals", 198],
  ["3,30", "minutes", 210],
  [-3.3, "minutes", -210],
  ["3,75", "minutes", 225],
])("%s, in a file of %s, is %s minutes", ([cell, fraction, minutes]) => {
  expect(readHours(aRow(cell), "balance", fraction) * 60).toBeCloseTo(minutes);
});
