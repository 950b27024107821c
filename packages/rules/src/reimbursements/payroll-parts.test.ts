import { expect, test } from "vitest";
import { payrollPartsOf } from "./payroll-parts.ts";
import { builtInLimitOf, treatmentOf } from "./treatment.ts";

const ITALY = [builtInLimitOf({ country: "IT", currency: "EUR" })];
const ALLOWANCE = { date: "2027-03-01", category: { kind: "allowance" }, trip: { abroad: false }, cover: "nothing" };
const CASH_MEAL = {
  category: { kind: "purchase" },
  parts: [{ amountBase: 30_00, needsTraceablePayment: true }],
  currency: "EUR",
  paymentMethod: "cash",
};

function anAllowanceLine(amount, kind = "expense") {
  return { kind, amount, claimKind: "allowanceHome", taxFreeLimit: 46_48 };
}

test.for([
  [false, "nothing", 46_48],
  [false, "meals", 30_99],
  [false, "both", 15_49],
  [true, "lodging", 51_65],
  [true, "both", 25_82],
])("in Italy, with abroad %s and %s provided, the limit is %i", ([abroad, cover, limit]) => {
  expect(treatmentOf({ ...ALLOWANCE, trip: { abroad }, cover }, ITALY, "EUR").taxFreeLimit).toBe(limit);
});

test("an allowance keeps the limit of its own day", () => {
  const limits = [...ITALY, { validFrom: "2027-03-02", home: 60_00, abroad: 90_00 }];

  expect(treatmentOf(ALLOWANCE, limits, "EUR").taxFreeLimit).toBe(46_48);
});

test("a meal paid in cash is taxable only at home", () => {
  const kinds = [false, true].map((abroad) => treatmentOf({ ...CASH_MEAL, trip: { abroad } }, ITALY, "EUR").claimKind);

  expect(kinds).toEqual(["untraceable", "expenses"]);
});

test("of a split expense paid in cash, only the meal is taxable", () => {
  const parts = [{ amountBase: 20_00, needsTraceablePayment: false }, ...CASH_MEAL.parts];
  const line = { kind: "expense", amount: 50_00, ...treatmentOf({ ...CASH_MEAL, parts }, ITALY, "EUR") };

  expect(payrollPartsOf(50_00, [line])).toEqual([
    { part: "expenses", amount: 20_00 },
    { part: "untraceable", amount: 30_00 },
  ]);
});

test("a day under the limit does not make up for a day above it", () => {
  expect(payrollPartsOf(90_00, [anAllowanceLine(60_00), anAllowanceLine(30_00)])).toEqual([
    { part: "allowanceHome", amount: 76_48 },
    { part: "aboveLimit", amount: 13_52 },
  ]);
});

test("an advance that covers everything hides nothing that is taxable", () => {
  const lines = [anAllowanceLine(60_00), { kind: "advance", amount: -500_00, claimKind: "expenses" }];

  expect(payrollPartsOf(0, lines)).toEqual([
    { part: "allowanceHome", amount: 46_48 },
    { part: "aboveLimit", amount: 13_52 },
    { part: "offsets", amount: -60_00 },
  ]);
});

test("an increase of an allowance that was already above the limit is all taxable", () => {
  const lines = [anAllowanceLine(-60_00, "reversal"), anAllowanceLine(70_00, "correction")];

  expect(payrollPartsOf(10_00, lines)).toEqual([{ part: "aboveLimit", amount: 10_00 }]);
});
