import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { allowanceAmount, allowanceRateOn, priceAllowances } from "./allowance.ts";

const RATES = [
  { validFrom: "2026-01-01", home: 40_00, abroad: 70_00 },
  { validFrom: "2027-03-02", home: 46_48, abroad: 77_47 },
];

test.for([
  [46_48, "nothing", 46_48],
  [46_48, "meals", 30_99],
  [46_48, "lodging", 30_99],
  [46_48, "both", 15_49],
  [77_47, "meals", 51_65],
  [77_47, "both", 25_82],
])("a rate of %i with %s covered pays %i", ([rate, cover, amount]) => {
  expect(allowanceAmount(rate, cover)).toBe(amount);
});

test("a new rate applies from its own date", () => {
  const rates = ["2027-03-01", "2027-03-02"].map((date) => allowanceRateOn(RATES, date, false));

  expect(rates).toEqual([40_00, 46_48]);
});

test("a trip abroad takes the rate for abroad", () => {
  expect(allowanceRateOn(RATES, "2027-03-02", true)).toBe(77_47);
});

test("nothing is paid before the first rate", () => {
  expect(allowanceRateOn(RATES, "2025-12-31", false)).toBe(0);
});

test("a day that is named twice is paid once", () => {
  const day = { date: "2027-03-01", cover: "nothing" };

  expect(priceAllowances([day, day], [{ date: "2027-03-01", fullRate: 46_48 }])).toHaveLength(1);
});

test("a day that cannot be claimed is refused by name", () => {
  const claim = () => priceAllowances([{ date: "2027-03-01", cover: "meals" }], []);

  expect(refusalOf(claim)).toMatchObject({ code: "NO_ALLOWANCE_THAT_DAY", values: { day: "2027-03-01" } });
});
