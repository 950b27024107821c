import { expect, test } from "vitest";
import { aCategory, anAccount, aPolicy } from "../../test/leave.ts";
import { balanceOn, statementOf } from "./balance.ts";

const EASTER_WEEK = ["2027-03-30", "2027-03-31", "2027-04-01", "2027-04-02"];

test("leave later in the year counts as soon as it is booked", () => {
  expect(balanceOn(anAccount({ taken: ["2027-08-09"] }), "2027-03-01").left).toBe(25);
});

test("carried days are spent first, and the rest expire in a line of their own", () => {
  const account = anAccount({ opening: 5, policy: { expiryMonth: 3 }, taken: EASTER_WEEK });

  const { lines, balance } = statementOf(account, 2027, "2027-04-05");

  expect(lines).toMatchObject([
    { kind: "opening", amount: 5 },
    { kind: "grant", amount: 26 },
    { kind: "taken", amount: -2, date: "2027-03-30", end: "2027-03-31" },
    { kind: "expiry", amount: -3, date: "2027-03-31" },
    { kind: "taken", amount: -2, date: "2027-04-01", end: "2027-04-02" },
  ]);
  expect(balance.left).toBe(24);
});

test("carried days can still be used on the day that they expire", () => {
  const balance = balanceOn(anAccount({ opening: 5, policy: { expiryMonth: 3 } }), "2027-03-31");

  expect(balance).toMatchObject({ left: 31, forecast: 26, nextExpiry: { date: "2027-03-31", amount: 5 } });
});

test("what is left carries over, and does not expire by itself", () => {
  expect(balanceOn(anAccount({ taken: EASTER_WEEK }), "2028-12-31")).toMatchObject({ carried: 22, forecast: 48 });
});

test("no more than the limit carries over", () => {
  expect(balanceOn(anAccount({ policy: { carryOverLimit: 5 } }), "2028-01-01").carried).toBe(5);
});

test.for([
  ["2027-07-08", 0],
  ["2027-08-01", 2.17],
  ["2028-01-01", 13],
])("someone hired on 1 July who earns 26 days by the month has, on %s, %s days", ([date, left]) => {
  const account = anAccount({
    employments: [{ hireDate: "2027-07-01", leavingDate: null }],
    policy: { accrual: "earnedMonthly" },
  });

  expect(balanceOn(account, date).left).toBe(left);
});

test("the forecast includes what is still to be earned", () => {
  expect(balanceOn(anAccount({ policy: { accrual: "earnedMonthly" } }), "2027-03-01")).toMatchObject({
    left: 4.33,
    forecast: 26,
  });
});

test("the allowance is prorated in the year of hire", () => {
  expect(
    balanceOn(anAccount({ employments: [{ hireDate: "2027-11-16", leavingDate: null }] }), "2027-12-01").left,
  ).toBe(3.25);
});

test("the allowance is prorated in the year of leaving", () => {
  expect(
    balanceOn(anAccount({ employments: [{ hireDate: "2020-01-01", leavingDate: "2027-03-31" }] }), "2027-03-01").left,
  ).toBe(6.5);
});

test("an allowance that lapses monthly starts afresh each month", () => {
  const account = anAccount({
    policy: { accrual: "lapsesMonthly", allowance: 3 },
    taken: ["2027-02-10", "2027-03-10", "2027-04-12"],
  });

  expect(balanceOn(account, "2027-03-01").left).toBe(2);
});

test("a personal allowance holds from its year on", () => {
  const account = anAccount({ allowances: [{ year: 2028, allowance: 30 }] });

  expect(balanceOn(account, "2029-01-01")).toMatchObject({ carried: 56, granted: 30 });
});

test("years before the person was added leave no trace", () => {
  expect(balanceOn({ ...anAccount({ taken: ["2026-12-28"] }), opening: null }, "2027-03-01")).toMatchObject({
    carried: 0,
    left: 26,
  });
});

test("leave from before a category kept a balance is not a debt", () => {
  const policies = [aPolicy({ deducts: false, allowance: 0 }), aPolicy({ year: 2028, allowance: 10 })];
  const account = anAccount({ category: aCategory({ policies }), taken: EASTER_WEEK });

  expect(balanceOn(account, "2028-03-01").left).toBe(10);
});

test("hours are exact to the minute", () => {
  const booked = ["2027-03-01", "2027-03-02", "2027-03-03"].map((date) => ({ date, amount: 20 / 60 }));

  expect(balanceOn(anAccount({ category: aCategory({ unit: "hours" }), booked }), "2027-03-04").left).toBe(25);
});

test("two employments in one year each earn their months", () => {
  const employments = [
    { hireDate: "2020-01-01", leavingDate: "2027-03-31" },
    { hireDate: "2027-10-01", leavingDate: null },
  ];

  expect(balanceOn(anAccount({ employments }), "2027-12-01").left).toBe(13);
});

test("24 single hours use up exactly three days", () => {
  const booked = Array.from({ length: 24 }, () => ({ date: "2027-03-10", amount: 1 / 8 }));
  const account = anAccount({ policy: { accrual: "lapsesMonthly", allowance: 3 }, booked });

  expect(balanceOn(account, "2027-03-01").left).toBe(0);
});

const TWELVE_IN_JULY = { date: "2027-07-01", amount: 12, taken: 0, earnsFrom: "2027-07-01" };

test("leave from before the opening balance is not charged again", () => {
  const account = { ...anAccount({ taken: ["2027-06-30", "2027-07-01"] }), opening: TWELVE_IN_JULY };

  expect(balanceOn(account, "2027-07-01").left).toBe(24);
});

test("of a balance from the middle of the year, only what exceeds this year's part expires", () => {
  const account = { ...anAccount({ policy: { expiryMonth: 9 } }), opening: { ...TWELVE_IN_JULY, amount: 15 } };

  expect(balanceOn(account, "2027-07-01").nextExpiry).toEqual({ date: "2027-09-30", amount: 2 });
});

test("an adjustment and its opposite save nothing from expiry", () => {
  const adjustments = [-2, 2].map((amount) => ({ kind: "adjustment", date: "2027-02-01", amount }));

  expect(balanceOn(anAccount({ opening: 5, policy: { expiryMonth: 3 }, adjustments }), "2027-04-01").left).toBe(26);
});
