import { expect, test } from "vitest";
import { expenseInput, SUGGESTED_FIELDS } from "./expense.ts";
import { withSuggestions } from "./suggestions.ts";

const RECEIPT = {
  total: "42.50",
  currency: "CHF",
  date: "2027-02-26",
  merchant: "Hotel Krone",
  categoryId: "lodging",
  vat: "1.56",
  vatNumber: "DE136695976",
  paymentMethod: "cash",
};

function aDraft(typed = {}) {
  const untouched = SUGGESTED_FIELDS.filter((field) => !(field in typed));
  const id = "00000000-0000-0000-0000-000000000001";
  return expenseInput.parse({ id, date: "2027-03-01", currency: "EUR", untouched, ...typed });
}

test("a draft that nobody has typed in takes all that its receipt says", () => {
  expect(withSuggestions(aDraft(), RECEIPT)).toMatchObject({
    amount: 42_50,
    currency: "CHF",
    date: "2027-02-26",
    merchant: "Hotel Krone",
    categoryId: "lodging",
    vat: 1_56,
    vatCountry: "DE",
    paymentMethod: "cash",
  });
});

test("VAT is left out if no VAT number says of which country it is", () => {
  expect(withSuggestions(aDraft(), { ...RECEIPT, vatNumber: null }).vat).toBeNull();
});

test("a typed date and merchant stay", () => {
  const typed = { date: "2027-03-01", merchant: "Krone" };

  expect(withSuggestions(aDraft(typed), RECEIPT)).toMatchObject({ ...typed, amount: 42_50 });
});

test("a typed amount keeps its currency", () => {
  expect(withSuggestions(aDraft({ amount: 44_10 }), RECEIPT)).toMatchObject({ amount: 44_10, currency: "EUR" });
});

test("a total is not put beside another currency than its own", () => {
  expect(withSuggestions(aDraft({ currency: "EUR" }), RECEIPT)).toMatchObject({ amount: null, currency: "EUR" });
});

test("a total below the typed VAT is left out", () => {
  expect(withSuggestions(aDraft({ vat: 50_00 }), { ...RECEIPT, currency: "EUR" }).amount).toBeNull();
});

test("mileage takes nothing from a receipt", () => {
  const mileage = aDraft({ journey: { from: "Milan", to: "Parma", km: 120, vehicle: "Car", roundTrip: true } });

  expect(withSuggestions(mileage, RECEIPT)).toMatchObject({ amount: null, date: "2027-03-01", merchant: "" });
});

test("the receipt's VAT goes when another amount is typed", () => {
  expect(withSuggestions({ ...aDraft({ amount: 20_00, currency: "CHF" }), vat: 1_56 }, RECEIPT).vat).toBeNull();
});

test("a typed VAT and payment method stay", () => {
  const typed = { vat: 3_00, paymentMethod: "card", currency: "CHF" };

  expect(withSuggestions(aDraft(typed), RECEIPT)).toMatchObject(typed);
});

test("a date from seven years ago is not filled in", () => {
  expect(withSuggestions(aDraft(), { ...RECEIPT, date: "2020-02-26" }).date).toBe("2027-03-01");
});
