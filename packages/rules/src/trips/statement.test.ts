import { expect, test } from "vitest";
import { tripAccount } from "./statement.ts";

function aCost(amountBase, cost = {}) {
  return { amountBase, paidBy: "employee", status: "approved", ...cost };
}

test("a prepaid hotel is spent, but not owed to the traveller", () => {
  const costs = [aCost(420_00, { paidBy: "prepaid" }), aCost(38_50), aCost(61_20)];

  expect(tripAccount(costs, 0)).toMatchObject({ spent: 519_70, prepaid: 420_00, balance: 99_70 });
});

test("a hotel on a company card is spent, but neither prepaid nor owed", () => {
  const costs = [aCost(440_00, { paidBy: "companyCard" }), aCost(38_50)];

  expect(tripAccount(costs, 0)).toMatchObject({ spent: 478_50, companyCard: 440_00, prepaid: 0, balance: 38_50 });
});

test("an advance is deducted from the balance, and is not spent", () => {
  expect(tripAccount([aCost(878_00)], 500_00)).toMatchObject({ spent: 878_00, balance: 378_00 });
});

test("an advance above the costs leaves the traveller owing", () => {
  expect(tripAccount([aCost(878_00)], 1000_00).balance).toBe(-122_00);
});

test("drafts and submitted expenses are told from approved ones", () => {
  const costs = [aCost(10_00, { status: "draft" }), aCost(20_00, { status: "submitted" }), aCost(40_00)];

  expect(tripAccount(costs, 0)).toMatchObject({ balance: 70_00, notYetApproved: 30_00 });
});

test("a rejected expense is neither spent nor owed", () => {
  expect(tripAccount([aCost(40_00, { status: "rejected" })], 0)).toMatchObject({ spent: 0, balance: 0 });
});

test("an expense without a rate is counted apart", () => {
  expect(tripAccount([aCost(null), aCost(40_00)], 0)).toMatchObject({ spent: 40_00, unpriced: 1 });
});

test("a trip is reimbursed once all that the traveller paid is", () => {
  const costs = [aCost(420_00, { paidBy: "prepaid" }), aCost(38_50, { status: "reimbursed" })];

  expect(tripAccount(costs, 0, 38_50).reimbursed).toBe(true);
});
