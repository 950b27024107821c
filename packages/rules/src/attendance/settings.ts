import { z } from "zod";
import { idField, monthField } from "../input/fields.ts";

const daysInMonth = z.int().min(0).max(31);

export const attendanceSettingsInput = z.object({
  voucherMinutes: z
    .int()
    .min(1)
    .max(24 * 60),
  overtimeToleranceMinutes: z.int().min(0).max(240),
  smartWorkingDays: daysInMonth,
});
export type AttendanceSettings = z.output<typeof attendanceSettingsInput>;

export const DEFAULT_SETTINGS: AttendanceSettings = {
  voucherMinutes: 6 * 60,
  overtimeToleranceMinutes: 15,
  smartWorkingDays: 8,
};

export const allowanceInput = z.object({ memberId: idField, fromMonth: monthField, days: daysInMonth });
export type AllowanceInput = z.output<typeof allowanceInput>;
