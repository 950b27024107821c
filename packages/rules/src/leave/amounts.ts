import { sumOf } from "../sum.ts";

export const LEAVE_UNITS = ["days", "hours"] as const;
export type LeaveUnit = (typeof LEAVE_UNITS)[number];

const STEPS: Record<LeaveUnit, number> = { days: 100, hours: 60 };

/** Days are exact to the hundredth, and hours to the minute. */
export function roundAmount(amount: number, unit: LeaveUnit): number {
  const steps = Math.round(amount * STEPS[unit]);
  // Minus zero would be shown with its sign.
  return steps === 0 ? 0 : steps / STEPS[unit];
}

export function totalOf(items: readonly { amount: number }[], unit: LeaveUnit): number {
  return roundAmount(
    sumOf(items, ({ amount }) => amount),
    unit,
  );
}
