import * as fc from "fast-check";
import { expect, test } from "vitest";
import { PAID_BY } from "../expenses/expense.ts";
import { sumOf } from "../sum.ts";
import { postingsOf } from "./journal.ts";
import { bookAmendment, bookCompanyPayment, bookExpense, settle } from "./payment.ts";

const MEAL = { categoryId: "meals", projectId: null, amount: 22_00, vat: 2_00, amountBase: 22_00, paidBy: "employee" };

function journal(bookings, owedBefore = 0) {
  return postingsOf(settle(bookings, owedBefore), bookings, "bank").map(({ account, amount }) => [account, amount]);
}

function cash(kind: string, amount: number) {
  return { kind, amount, shares: [] };
}

test("VAT is booked apart from its expense", () => {
  expect(journal([bookExpense(MEAL)])).toEqual([
    ["meals", 20_00],
    ["vat", 2_00],
    ["bank", -22_00],
  ]);
});

test("VAT in another currency is the same share of the converted amount", () => {
  expect(journal([bookExpense({ ...MEAL, amountBase: 20_24 })])).toContainEqual(["vat", 1_84]);
});

test("an advance above the expenses is booked as owed, and nothing leaves the bank", () => {
  const bookings = [bookExpense({ ...MEAL, vat: null }), cash("advance", -50_00)];

  expect(journal(bookings)).toEqual([
    ["meals", 22_00],
    ["advances", -50_00],
    ["owed", 28_00],
  ]);
});

test("a new category moves a paid expense between accounts", () => {
  const meal = { ...MEAL, vat: null };

  const bookings = bookAmendment(bookExpense({ ...meal, categoryId: "taxi" }), bookExpense(meal));

  expect(journal(bookings)).toEqual([
    ["meals", -22_00],
    ["taxi", 22_00],
  ]);
});

test("an amendment that changes nothing for accounting books nothing", () => {
  expect(bookAmendment(bookExpense({ ...MEAL, note: "With the customer" }), bookExpense(MEAL))).toEqual([]);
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
  .map((expense) => ({ ...expense, vat: expense.vat % (expense.amount + 1) }));
const anyBookings = fc.oneof(
  anyExpense.map((expense) => [bookExpense(expense)]),
  anyExpense.map((expense) => [bookCompanyPayment(expense)]),
  fc.tuple(anyExpense, anyExpense).map(([paid, amended]) => bookAmendment(bookExpense(amended), bookExpense(paid))),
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
