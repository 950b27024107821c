import { expect, test } from "vitest";
import { aCategory, anAccount, daysOn } from "../../test/leave.ts";
import { shortfallOf } from "./overdraft.ts";

const TODAY = "2027-03-01";
const A_DAY_A_MONTH = { accrual: "earnedMonthly", allowance: 12 };

test("the last day of a balance can be taken", () => {
  expect(shortfallOf(anAccount({ policy: { allowance: 1 } }), daysOn("2027-03-08"), TODAY)).toBe(0);
});

test("next year's allowance does not pay for this year's leave", () => {
  const days = daysOn("2027-12-30", "2027-12-31");

  expect(shortfallOf(anAccount({ policy: { allowance: 1 } }), days, TODAY)).toBe(1);
});

test("days that next year's booked leave relies on cannot be spent now", () => {
  const account = anAccount({ policy: { allowance: 1 }, taken: ["2028-01-03", "2028-01-04"] });

  expect(shortfallOf(account, daysOn("2027-03-08"), TODAY)).toBe(1);
});

test("leave may use what will have been earned by its dates", () => {
  expect(
    shortfallOf(anAccount({ policy: A_DAY_A_MONTH }), daysOn("2027-04-06", "2027-04-07", "2027-04-08"), TODAY),
  ).toBe(0);
});

test("leave may not use what is earned only after it", () => {
  expect(
    shortfallOf(anAccount({ policy: A_DAY_A_MONTH }), daysOn("2027-03-08", "2027-03-09", "2027-03-10"), TODAY),
  ).toBe(1);
});

test("days that will have expired do not pay for later leave", () => {
  const account = anAccount({ opening: 5, policy: { allowance: 0, expiryMonth: 3 } });

  expect(shortfallOf(account, daysOn("2027-04-06"), TODAY)).toBe(1);
});

test("a past day may use an adjustment made since", () => {
  const account = anAccount({
    policy: { allowance: 0 },
    adjustments: [{ kind: "adjustment", date: TODAY, amount: 1 }],
  });

  expect(shortfallOf(account, daysOn("2027-02-15"), TODAY)).toBe(0);
});

test("a past month cannot borrow from this one where the allowance lapses monthly", () => {
  const account = anAccount({ policy: { accrual: "lapsesMonthly", allowance: 1 } });

  expect(shortfallOf(account, daysOn("2027-02-15", "2027-02-16"), TODAY)).toBe(1);
});

test("a category that does not deduct is never overdrawn", () => {
  const account = anAccount({ category: aCategory({ deducts: false }), opening: -26 });

  expect(shortfallOf(account, daysOn("2027-03-08"), TODAY)).toBe(0);
});
