import { z } from "zod";
import { dateField, idField, monthField } from "../input/fields.ts";
import { parseDuration } from "../input/typed-duration.ts";
import { Refusal } from "../refusals/refusal.ts";

const LONGEST_TOLERANCE_HOURS = 4;

const daysInMonth = z.int().min(0).max(31);

export const attendanceSettingsInput = z.object({
  voucherHours: z.number().min(0.25).max(24),
  /** Left out, it stays as it is. */
  tripsEarnVouchers: z.boolean().optional(),
  overtimeToleranceMinutes: z
    .int()
    .min(0)
    .max(LONGEST_TOLERANCE_HOURS * 60),
  smartWorkingDays: daysInMonth,
  /** Null tracks each person from the day on which they were added. Left out, it stays as it is. */
  trackedFrom: dateField.nullish(),
});
export type AttendanceSettings = z.output<typeof attendanceSettingsInput>;

export const DEFAULT_SETTINGS: AttendanceSettings = {
  voucherHours: 6,
  overtimeToleranceMinutes: 15,
  smartWorkingDays: 8,
};

/** A bare number is hours, so whoever types `15` is told how to write minutes. */
export function parseTolerance(typed: string): number {
  const field = "overtimeToleranceMinutes";
  const minutes = parseDuration(typed, field);
  if (minutes > LONGEST_TOLERANCE_HOURS * 60) {
    throw new Refusal("TOLERANCE_TOO_LONG", { field, values: { limit: LONGEST_TOLERANCE_HOURS } });
  }
  return minutes;
}

export const smartWorkingAllowanceInput = z.object({ memberId: idField, fromMonth: monthField, days: daysInMonth });
export type SmartWorkingAllowance = z.output<typeof smartWorkingAllowanceInput>;
