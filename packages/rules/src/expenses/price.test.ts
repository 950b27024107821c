import { expect, test } from "vitest";
import { aLine, JOURNEY } from "../../test/expense-line.ts";
import { refusalOf } from "../../test/refusal-of.ts";
import { parseTypedNumber } from "../input/typed-number.ts";
import { parseTypedRate } from "../money/rates.ts";
import { checkExpense } from "./expense.ts";
import { isIncrease, priceOf, ratesFor, totalsOf } from "./price.ts";

function mileage(journey, perKm) {
  return priceOf(aLine({ journey: { ...JOURNEY, ...journey } }), { perKm, tableRate: null }, "EUR").amountBase;
}

test("mileage is rounded once, after doubling", () => {
  expect(mileage({ km: 137, roundTrip: true }, "0.4253")).toBe(116_53);
});

test.for([
  ["0,42", "12,5"],
  ["0.42", "12.5"],
])("on an Italian phone, a rate of %s and %s km give 5.25", ([rate, km]) => {
  const field = { field: "", locale: "it-IT", maxDecimals: 2 };

  expect(mileage({ km: Number(parseTypedNumber(km, field)), roundTrip: false }, parseTypedRate(rate, field))).toBe(
    5_25,
  );
});

test("mileage takes its vehicle's rate that is valid on the date", () => {
  const mileageRates = [
    { vehicle: "Car", perKm: "0.38", validFrom: "2026-01-01" },
    { vehicle: "Car", perKm: "0.40", validFrom: "2027-01-01" },
    { vehicle: "Motorbike", perKm: "0.20", validFrom: "2027-02-01" },
    { vehicle: "Car", perKm: "0.42", validFrom: "2027-04-01" },
  ];

  expect(ratesFor(aLine({ journey: JOURNEY }), { mileageRates, currencyRates: [] }).perKm).toBe("0.40");
});

test.for([0, 2001])("%i km are refused", (km) => {
  expect(refusalOf(() => checkExpense(aLine({ journey: { ...JOURNEY, km } }))).code).toBe("KM_OUT_OF_RANGE");
});

test("the limit of 2,000 km applies before doubling", () => {
  expect(() => checkExpense(aLine({ journey: { ...JOURNEY, km: 2000, roundTrip: true } }))).not.toThrow();
});

test("VAT above the amount is refused", () => {
  expect(refusalOf(() => checkExpense(aLine({ amount: 1000, vat: 1001 }))).code).toBe("VAT_ABOVE_AMOUNT");
});

test("an overridden rate wins, and the table's is kept beside it", () => {
  const line = aLine({ amount: 50_00, currency: "USD", rateOverride: "0.95" });

  expect(priceOf(line, { tableRate: "0.92", perKm: null }, "EUR")).toMatchObject({
    amountBase: 47_50,
    tableRate: "0.92",
  });
});

test("a prepaid line counts in the total but is not due", () => {
  const lines = [aLine({ amount: 420_00, paidBy: "prepaid" }), aLine({ amount: 38_50 }), aLine({ amount: 61_20 })];

  expect(totalsOf(lines)).toEqual({ total: 519_70, due: 99_70 });
});

test("a line that is no longer prepaid is an increase", () => {
  expect(isIncrease(aLine({ paidBy: "prepaid" }), aLine({ paidBy: "employee" }))).toBe(true);
});
