import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { parseTypedNumber } from "./typed-number.ts";

const ITALIAN = { field: "amount", locale: "it-IT", maxDecimals: 2 };

test.for([
  ["0,42", "0.42"],
  ["0.42", "0.42"],
  [",5", "0.5"],
  ["12,", "12"],
  ["1.234,56", "1234.56"],
  ["1,234.56", "1234.56"],
  ["1 234,50", "1234.5"],
  ["4.850.000", "4850000"],
  ["-2,5", "-2.5"],
])("%s is read as %s", ([typed, expected]) => {
  expect(parseTypedNumber(typed, ITALIAN)).toBe(expected);
});

test("1.234 gets a question, not a guess", () => {
  const refusal = refusalOf(() => parseTypedNumber("1.234", ITALIAN));

  expect(refusal).toMatchObject({ code: "AMBIGUOUS_NUMBER", values: { large: "1234", small: "1,23" } });
});

test("three decimals after the locale's own mark are taken where the field has room for them", () => {
  expect(parseTypedNumber("1,069", { ...ITALIAN, maxDecimals: 10 })).toBe("1.069");
});

test.for(["abc", "1e3", "1.2.3", "12,34.5", "."])("%s is not a number", (typed) => {
  expect(refusalOf(() => parseTypedNumber(typed, ITALIAN)).code).toBe("NOT_A_NUMBER");
});

test("more decimals than the field takes are refused", () => {
  expect(refusalOf(() => parseTypedNumber("0,125", ITALIAN))).toMatchObject({
    code: "TOO_MANY_DECIMALS",
    field: "amount",
  });
});
