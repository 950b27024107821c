import { sumOf } from "../sum.ts";
import type { AttendanceDay } from "./attendance-day.ts";
import type { ExtraTime } from "./extra-time.ts";

export interface AttendanceTotals {
  dueMinutes: number;
  clockedMinutes: number;
  workedMinutes: number;
  countedMinutes: number;
  ordinaryMinutes: number;
  shortMinutes: number;
  unexplainedMinutes: number;
  extraTime: ExtraTime;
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
    clockedMinutes: sumOf(days, (day) => day.clockedMinutes),
    workedMinutes: sumOf(days, (day) => day.workedMinutes),
    countedMinutes: sumOf(days, (day) => day.countedMinutes),
    ordinaryMinutes: sumOf(days, (day) => day.ordinaryMinutes),
    shortMinutes: sumOf(days, (day) => day.shortMinutes),
    unexplainedMinutes: sumOf(days, (day) => day.unexplainedMinutes),
    extraTime: {
      minutes: sumOf(days, (day) => day.extraTime.minutes),
      paidMinutes: sumOf(days, (day) => day.extraTime.paidMinutes),
      bankedMinutes: sumOf(days, (day) => day.extraTime.bankedMinutes),
      refusedMinutes: sumOf(days, (day) => day.extraTime.refusedMinutes),
      undecidedMinutes: sumOf(days, (day) => day.extraTime.undecidedMinutes),
    },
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
