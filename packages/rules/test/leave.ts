import { wholeDays } from "../src/leave/span.ts";

export function aSpan({ start, end = start, ...parts }) {
  return { ...wholeDays({ start, end }), ...parts };
}

/** By default 26 days, granted for each year from 2020. */
export function aPolicy(policy = {}) {
  return {
    year: 2020,
    deducts: true,
    accrual: "grantedYearly",
    allowance: 26,
    carryOverLimit: null,
    expiryMonth: null,
    ...policy,
  };
}

export function aCategory(category = {}) {
  return { unit: "days", deducts: true, active: true, countsCalendarDays: false, policies: [aPolicy()], ...category };
}

/** The account of someone who was added in 2027. `taken` lists the whole days of one approved request. */
export function anAccount({ policy = {}, opening = 0, taken = [], ...account } = {}) {
  return {
    category: aCategory({ policies: [aPolicy(policy)] }),
    addedOn: "2027-01-01",
    employments: [{ hireDate: "2020-01-01", leavingDate: null }],
    allowances: [],
    adjustments: [{ kind: "opening", date: "2027-01-01", amount: opening }],
    booked: daysOn(...taken).map((day) => ({ ...day, request: "approved request", pending: false })),
    ...account,
  };
}

export function daysOn(...dates) {
  return dates.map((date) => ({ date, amount: 1, minutes: 480 }));
}
