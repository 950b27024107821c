import { wholeDays } from "../src/leave/span.ts";
import { usualWeeksOf } from "../src/leave/usual-week.ts";
import { aCalendar } from "./working-time.ts";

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
  return {
    id: "category",
    kind: "paid",
    unit: "days",
    deducts: true,
    active: true,
    countsCalendarDays: false,
    byTheHour: false,
    followsTermsFrom: 0,
    policies: [aPolicy()],
    ...category,
  };
}

/** The account of someone who was added in 2027. `taken` lists the whole days of one approved request. */
export function anAccount({ policy = {}, opening = 0, taken = [], calendar = aCalendar(), ...account } = {}) {
  return {
    category: aCategory({ policies: [aPolicy(policy)] }),
    addedOn: "2027-01-01",
    employments: [{ hireDate: "2020-01-01", leavingDate: null }],
    allowances: [],
    weeks: usualWeeksOf(calendar),
    unpaidDates: [],
    opening: { date: "2027-01-01", amount: opening, taken: 0, earnsFrom: "2027-01-01" },
    adjustments: [],
    booked: daysOn(...taken).map((day) => ({ ...day, request: "approved request", pending: false })),
    ...account,
  };
}

export function daysOn(...dates) {
  return dates.map((date) => ({ date, amount: 1, minutes: 480 }));
}
