import * as fc from "fast-check";
import { expect, test } from "vitest";
import { PAID_BY } from "../expenses/expense.ts";
import { sumOf } from "../sum.ts";
import { postingsOf } from "./journal.ts";
import { bookAmendment, bookCompanyPayment, bookExpense, settle } from "./payment.ts";

const HOME = { country: "IT", currency: "EUR" };
const MEAL = {
  categoryId: "meals",
  projectId: null,
  amount: 22_00,
  currency: "EUR",
  amountBase: 22_00,
  vat: 2_00,
  vatLines: [],
  splits: [],
  paidBy: "employee",
};

const book = (expense) => bookExpense(expense, HOME);

function journal(bookings, owedBefore = 0) {
  return postingsOf(settle(bookings, owedBefore), bookings, "bank").map(({ account, amount }) => [account, amount]);
}

function cash(kind: string, amount: number) {
  return { kind, amount, shares: [] };
}

test("VAT is booked apart from its expense", () => {
  expect(journal([book(MEAL)])).toEqual([
    ["meals", 20_00],
    ["vat", 2_00],
    ["bank", -22_00],
  ]);
});

test("VAT in another currency is the same share of the converted amount", () => {
  expect(journal([book({ ...MEAL, amountBase: 20_24 })])).toContainEqual(["vat", 1_84]);
});

test.each([
  ["that names another country", { vatCountry: "DE" }, "foreignVat"],
  ["on a trip abroad", { trip: { abroad: true } }, "foreignVat"],
  ["in another currency", { currency: "CHF" }, "foreignVat"],
  ["that names the home country on a trip abroad", { vatCountry: "IT", trip: { abroad: true } }, "vat"],
])("VAT %s has its account", (_, place, account) => {
  expect(journal([book({ ...MEAL, ...place })])).toContainEqual([account, 2_00]);
});

test("a split expense's cost is divided without its VAT", () => {
  expect(journal([book({ ...MEAL, splits: [{ categoryId: "taxi", amount: 5_50 }] })])).toEqual([
    ["meals", 15_00],
    ["taxi", 5_00],
    ["vat", 2_00],
    ["bank", -22_00],
  ]);
});

test("an advance above the expenses is booked as owed, and nothing leaves the bank", () => {
  const bookings = [book({ ...MEAL, vat: null }), cash("advance", -50_00)];

  expect(journal(bookings)).toEqual([
    ["meals", 22_00],
    ["advances", -50_00],
    ["owed", 28_00],
  ]);
});

test("a new category moves a paid expense between accounts", () => {
  const meal = { ...MEAL, vat: null };

  const bookings = bookAmendment(book({ ...meal, categoryId: "taxi" }), book(meal));

  expect(journal(bookings)).toEqual([
    ["meals", -22_00],
    ["taxi", 22_00],
  ]);
});

test("an amendment that changes nothing for accounting books nothing", () => {
  expect(bookAmendment(book({ ...MEAL, note: "With the customer" }), book(MEAL))).toEqual([]);
});

const anyAmount = fc.integer({ min: 1, max: 10_000_000 });
const anyExpense = fc
  .record({
    categoryId: fc.constantFrom("meals", "taxi"),
    amount: anyAmount,
    vat: anyAmount,
    amountBase: anyAmount,
    paidBy: fc.constantFrom(...PAID_BY),
  })
  .map((expense) => ({
    ...MEAL,
    ...expense,
    vat: expense.vat % (expense.amount + 1),
    splits: [{ categoryId: "other", amount: Math.floor(expense.amount / 3) }],
  }));
const anyBookings = fc.oneof(
  anyExpense.map((expense) => [book(expense)]),
  anyExpense.map((expense) => [bookCompanyPayment(expense, HOME)]),
  fc.tuple(anyExpense, anyExpense).map(([paid, amended]) => bookAmendment(book(amended), book(paid))),
  anyAmount.map((amount) => [cash("advance", -amount)]),
  anyAmount.map((amount) => [cash("repayment", amount)]),
);

test("any journal balances, in whole cents", async () => {
  const balances = fc.property(fc.array(anyBookings), fc.nat(10_000_000), (bookings, owedBefore) => {
    const amounts = journal(bookings.flat(), owedBefore).map(([, amount]) => amount);

    expect(amounts.every(Number.isInteger)).toBe(true);
    expect(sumOf(amounts, Number)).toBe(0);
  });

  await fc.assert(balances, { seed: 1, numRuns: 1000 });
});
