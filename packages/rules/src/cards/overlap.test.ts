import { expect, test } from "vitest";
import { findKnownCharges } from "./overlap.ts";

const TAXI = {
  lastFour: "0001",
  date: "2027-03-01",
  merchant: "Radio Taxi",
  amount: 18_00,
  currency: "EUR",
  reference: "",
  layout: "wise",
};

function countNew(lines, stored) {
  const taxis = (changes) => changes.map((change) => ({ ...TAXI, ...change }));
  return lines.length - findKnownCharges(taxis(lines), taxis(stored)).size;
}

test("of two equal lines, a stored charge stands for one", () => {
  expect(countNew([{}, {}], [{}])).toBe(1);
});

test("an equal line with another id is another charge", () => {
  expect(countNew([{ reference: "2" }], [{ reference: "1" }])).toBe(1);
});

test("a charge is known in another format, whose ids are its own", () => {
  expect(countNew([{ reference: "x", layout: "ofx", merchant: "RADIO TAXI 3570" }], [{ reference: "1" }])).toBe(0);
});

test("a fee that repeats its payment's id is a charge of its own", () => {
  expect(countNew([{ reference: "1" }, { reference: "1", amount: 50 }], [{ reference: "1" }])).toBe(1);
});

test("the same amount on the same day at another shop is another charge", () => {
  expect(countNew([{ merchant: "Bar Stazione" }], [{}])).toBe(1);
});
