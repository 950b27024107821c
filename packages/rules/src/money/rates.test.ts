import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { formatRate, parseTypedRate, rateOn } from "./rates.ts";

const fromHr = (date, rate) => ({ currency: "USD", source: "hr", date, rate });
const fromBank = (date, rate) => ({ currency: "USD", source: "centralBank", date, rate });

test("the newest rate on or before the date applies", () => {
  const rates = [fromHr("2027-03-01", "0.91"), fromHr("2027-03-10", "0.92"), fromHr("2027-03-11", "0.93")];

  expect(rateOn(rates, "USD", "2027-03-10")).toBe("0.92");
});

test("HR's rate wins over the bank's for 31 days", () => {
  const rates = [fromHr("2027-03-01", "0.92"), fromBank("2027-04-01", "0.95")];

  expect(rateOn(rates, "USD", "2027-04-01")).toBe("0.92");
  expect(rateOn(rates, "USD", "2027-04-02")).toBe("0.95");
});

test("the bank's rate counts for seven days only", () => {
  const rates = [fromBank("2027-03-01", "0.95")];

  expect(rateOn(rates, "USD", "2027-03-08")).toBe("0.95");
  expect(rateOn(rates, "USD", "2027-03-09")).toBeNull();
});

test("HR's rate goes on applying where the bank has none", () => {
  expect(rateOn([fromHr("2025-01-01", "0.92")], "USD", "2027-03-09")).toBe("0.92");
});

test("a rate of zero is refused", () => {
  expect(refusalOf(() => parseTypedRate("0", { field: "rate", locale: "en-GB" })).code).toBe("MUST_BE_ABOVE_ZERO");
});

test.for([
  ["0.4", "0,40"],
  ["0.93501636278634876111", "0,935016"],
  ["0.00003417", "0,00003417"],
])("the rate %s is shown as %s", ([rate, shown]) => {
  expect(formatRate(rate, "it-IT")).toBe(shown);
});
