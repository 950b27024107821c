import * as fc from "fast-check";
import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { convert, crossRate } from "./convert.ts";
import { MAX_AMOUNT, parseTypedMoney, toTypedMoney } from "./typed-money.ts";

const FIELD = { field: "amount", locale: "en-GB" };

test.for([
  { amount: 5000, from: "USD", rate: "0.92", to: "EUR", expected: 4600 },
  { amount: 1005, from: "USD", rate: "0.9", to: "EUR", expected: 905 },
  { amount: 4_850_000, from: "VND", rate: "0.00003417", to: "EUR", expected: 16_572 },
  { amount: 1250, from: "JPY", rate: "0.0061", to: "EUR", expected: 763 },
  { amount: 1234, from: "USD", rate: "151.37", to: "JPY", expected: 1868 },
])("$amount minor units of $from at $rate are $expected of $to", ({ amount, expected, ...conversion }) => {
  expect(convert(amount, conversion)).toBe(expected);
});

test("a cross rate goes through the euro", () => {
  const rate = crossRate({ from: "1.1790", to: "0.88180" });

  expect(convert(5000, { from: "USD", to: "GBP", rate })).toBe(3740);
});

test("an exact half cent rounds up also when the rate never ends", () => {
  const rate = crossRate({ from: "1.2", to: "1" });

  expect(convert(3, { from: "USD", to: "EUR", rate })).toBe(3);
});

test("yen take no decimals", () => {
  expect(refusalOf(() => parseTypedMoney("1250.5", "JPY", FIELD)).code).toBe("NOT_A_WHOLE_NUMBER");
});

test("a negative amount is refused", () => {
  expect(refusalOf(() => parseTypedMoney("-5", "EUR", FIELD)).code).toBe("NUMBER_TOO_SMALL");
});

test("any amount put into a field reads back unchanged", async () => {
  const readsBack = fc.property(
    fc.bigInt(0n, BigInt(MAX_AMOUNT)).map(Number),
    fc.constantFrom("EUR", "JPY", "KWD"),
    fc.constantFrom("en-GB", "it-IT"),
    (amount, currency, locale) =>
      parseTypedMoney(toTypedMoney(amount, currency, locale), currency, { ...FIELD, locale }) === amount,
  );

  await fc.assert(readsBack, { seed: 1 });
});
