import type { Access } from "../accounts/access.ts";
import type { CalendarDate, CalendarMonth } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

export interface SmartWorkingBalance {
  month: CalendarMonth;
  allowedDays: number;
  usedDays: number;
}

export function smartWorkingDaysLeft({ allowedDays, usedDays }: SmartWorkingBalance): number {
  return Math.max(0, allowedDays - usedDays);
}

export function checkSmartWorkingLeft(balance: SmartWorkingBalance): void {
  if (smartWorkingDaysLeft(balance) === 0)
    throw new Refusal("SMART_WORKING_USED_UP", { values: { month: balance.month } });
}

/** Taking back a past day would earn its voucher and free a day of the allowance, so only HR may. */
export function checkTakingBack(date: CalendarDate, today: CalendarDate, { permissions }: Access): void {
  if (date < today && !permissions.includes("attendance.manage")) throw new Refusal("SMART_WORKING_DAY_PASSED");
}
