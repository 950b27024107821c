import { expect, test } from "vitest";
import { aLine, BOOKS, JOURNEY, MEALS, MILEAGE } from "../../test/expense-line.ts";
import { blockerOf, warningsOf } from "./review.ts";

function policyFacts(policies = [], expenses = []) {
  const open = {
    profileId: null,
    categoryId: null,
    itemLimit: null,
    dailyLimit: null,
    monthlyCap: null,
    receiptRequiredAbove: null,
  };
  return {
    accountingCurrency: "EUR",
    today: "2027-03-10",
    trips: [],
    policies: policies.map((policy) => ({ ...open, ...policy })),
    expenses,
  };
}

const another = (line) => aLine({ id: "other", date: "2027-03-02", status: "approved", ...line });
const kindsOf = (line, policies, expenses) => warningsOf(line, policyFacts(policies, expenses)).map(({ kind }) => kind);

test("an amount exactly at the limit is not above it", () => {
  expect(kindsOf(aLine({ amount: 50_00 }), [{ itemLimit: 50_00 }])).toEqual([]);
  expect(kindsOf(aLine({ amount: 50_01 }), [{ itemLimit: 50_00 }])).toEqual(["overItemLimit"]);
});

test("limits measure the amount in the accounting currency", () => {
  expect(kindsOf(aLine({ amount: 52_00, currency: "USD", amountBase: 47_84 }), [{ itemLimit: 50_00 }])).toEqual([]);
});

test("meals that are each within a daily limit pass it together", () => {
  const earlier = [24_00, 23_00].map((amount) => another({ date: "2027-03-10", amount }));

  expect(kindsOf(aLine({ amount: 22_00 }), [{ categoryId: "meals", dailyLimit: 30_00 }], earlier)).toEqual([
    "overCategoryDailyLimit",
  ]);
});

test("a category's daily limit counts no other day and no other category", () => {
  const others = [another({ amount: 24_00 }), another({ date: "2027-03-10", amount: 23_00, category: BOOKS })];

  expect(kindsOf(aLine({ amount: 22_00 }), [{ categoryId: "meals", dailyLimit: 30_00 }], others)).toEqual([]);
});

test("a category's item limit wins over a general one", () => {
  expect(kindsOf(aLine({ amount: 80_00 }), [{ itemLimit: 50_00 }, { categoryId: "meals", itemLimit: 90_00 }])).toEqual(
    [],
  );
});

test("a profile's limit wins over everyone's", () => {
  expect(kindsOf(aLine({ amount: 80_00 }), [{ itemLimit: 50_00 }, { profileId: "sales", itemLimit: 90_00 }])).toEqual(
    [],
  );
});

test("both monthly caps apply", () => {
  const policies = [{ monthlyCap: 100_00 }, { categoryId: "meals", monthlyCap: 30_00 }];

  const kinds = kindsOf(aLine({ amount: 40_00 }), policies, [another({ amount: 70_00, category: BOOKS })]);

  expect(kinds).toEqual(["overCategoryCap", "overMonthlyCap"]);
});

test.for([
  { other: { status: "submitted" }, kinds: ["overMonthlyCap"] },
  { other: { status: "reimbursed" }, kinds: ["overMonthlyCap"] },
  { other: { status: "draft", reportId: "march" }, kinds: ["overMonthlyCap"] },
  { other: { status: "draft" }, kinds: [] },
  { other: { status: "rejected", reportId: "old" }, kinds: [] },
  { other: { date: "2027-02-28" }, kinds: [] },
])("beside an expense with $other, a cap gives $kinds", ({ other, kinds }) => {
  const line = aLine({ amount: 40_00, reportId: "march" });

  expect(kindsOf(line, [{ monthlyCap: 100_00 }], [another({ amount: 70_00, ...other })])).toEqual(kinds);
});

test("an expense over a limit needs a note", () => {
  const limits = policyFacts([{ itemLimit: 10_00 }]);

  expect(blockerOf(aLine(), limits)).toMatchObject({ code: "POLICY_NOTE_REQUIRED", field: "note" });
  expect(blockerOf(aLine({ note: "Two guests" }), limits)).toBeNull();
});

test("the same amount on the same day is a likely duplicate, and can be submitted", () => {
  const twin = another({ date: "2027-03-10" });

  expect(kindsOf(aLine(), [], [twin])).toEqual(["likelyDuplicate"]);
  expect(blockerOf(aLine(), policyFacts([], [twin]))).toBeNull();
});

test("cash is warned of at home, where the category needs a traceable payment", () => {
  expect(kindsOf(aLine({ paymentMethod: "cash" }))).toEqual(["paidInCash"]);
  expect(kindsOf(aLine({ paymentMethod: "cash", category: BOOKS }))).toEqual([]);
  expect(kindsOf(aLine({ paymentMethod: "cash", trip: { abroad: true } }))).toEqual([]);
});

test("a receipt is required only above the threshold", () => {
  const limits = policyFacts([{ receiptRequiredAbove: 25_00 }]);

  expect(blockerOf(aLine({ amount: 25_00 }), limits)).toBeNull();
  expect(blockerOf(aLine({ amount: 25_01 }), limits).code).toBe("RECEIPT_REQUIRED");
});

test("a part that is split off needs the receipt that its category asks for", () => {
  const line = aLine({ amount: 100_00, category: BOOKS, splits: [{ amount: 90_00, category: MEALS }] });

  expect(blockerOf(line, policyFacts([{ categoryId: "meals", receiptRequiredAbove: 25_00 }])).code).toBe(
    "RECEIPT_REQUIRED",
  );
});

test("mileage and what a trip has set need no receipt", () => {
  const limits = policyFacts([{ receiptRequiredAbove: 0 }]);

  expect(blockerOf(aLine({ category: MILEAGE, journey: JOURNEY }), limits)).toBeNull();
  expect(blockerOf(aLine({ setByTrip: true }), limits)).toBeNull();
});

test("a rechargeable line needs a customer", () => {
  expect(blockerOf(aLine({ rechargeable: true }), policyFacts()).code).toBe("RECHARGE_NEEDS_CUSTOMER");
});

test("an expense of 2072 cannot be submitted", () => {
  expect(blockerOf(aLine({ date: "2072-03-10" }), policyFacts())).toMatchObject({
    code: "EXPENSE_TOO_FAR_AHEAD",
    field: "date",
  });
});
