import { expect, test } from "vitest";
import { CUSTOMERS_LAYOUT } from "../organisation/import-layouts.ts";
import { HOURS_LAYOUT } from "../timesheets/hours-layout.ts";
import { isTotalRow } from "./total-rows.ts";

test.for([
  "Total;;160",
  ";TOTALE GENERALE;160:30;€ 4.000,00",
  "Totale dipendenti: 25",
  "Totale Rossi;;40",
  "Apollo Total;;40",
])("%s is a total of hours", (line) => {
  expect(isTotalRow(line.split(";"), HOURS_LAYOUT.columns)).toBe(true);
});

test.for(["2027-03-01;Total;8", "Total Quality;01/03/2027;8", "Total;01/03/2027;8"])(
  "%s is a project's hours",
  (line) => {
    expect(isTotalRow(line.split(";"), HOURS_LAYOUT.columns)).toBe(false);
  },
);

test.for(["Total", "Total Italia;00803030154", "TotalEnergies;1"])("%s is a customer", (line) => {
  expect(isTotalRow(line.split(";"), CUSTOMERS_LAYOUT.columns)).toBe(false);
});
