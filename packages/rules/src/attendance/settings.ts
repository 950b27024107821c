import { z } from "zod";
import { dateField, idField, monthField } from "../input/fields.ts";

const daysInMonth = z.int().min(0).max(31);

export const attendanceSettingsInput = z.object({
  voucherHours: z.number().min(0.25).max(24),
  overtimeToleranceMinutes: z.int().min(0).max(240),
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

export const smartWorkingAllowanceInput = z.object({ memberId: idField, fromMonth: monthField, days: daysInMonth });
export type SmartWorkingAllowance = z.output<typeof smartWorkingAllowanceInput>;
