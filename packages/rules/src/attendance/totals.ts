import { sumOf } from "../sum.ts";
import type { AttendanceDay } from "./work-day.ts";

export interface AttendanceTotals {
  dueMinutes: number;
  workedMinutes: number;
  creditedMinutes: number;
  leaveMinutes: number;
  overtimeMinutes: number;
  restDayOvertimeMinutes: number;
  nightMinutes: number;
  vouchers: number;
  smartWorkingDays: number;
  daysToCorrect: number;
}

export function totalsOf(days: readonly AttendanceDay[]): AttendanceTotals {
  return {
    dueMinutes: sumOf(days, (day) => day.dueMinutes),
    workedMinutes: sumOf(days, (day) => day.workedMinutes),
    creditedMinutes: sumOf(days, (day) => day.creditedMinutes),
    leaveMinutes: sumOf(days, (day) => day.leaveMinutes),
    overtimeMinutes: sumOf(days, (day) => day.overtimeMinutes),
    restDayOvertimeMinutes: sumOf(days, (day) => day.restDayOvertimeMinutes),
    nightMinutes: sumOf(days, (day) => day.nightMinutes),
    vouchers: days.filter((day) => day.voucher).length,
    smartWorkingDays: days.filter((day) => day.smartWorking).length,
    daysToCorrect: days.filter((day) => day.completeness === "missingPunches").length,
  };
}
