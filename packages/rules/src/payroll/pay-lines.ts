import type { AttendanceDay } from "../attendance/work-day.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import { sumOf } from "../sum.ts";
import type { PayCode } from "./pay-codes.ts";

/** One person, day and pay code. Every screen and file of payroll is drawn from these. */
export interface PayLine {
  date: CalendarDate;
  siteId: string;
  key: PayCode["key"];
  /** Zero for an item that is counted in days. */
  minutes: number;
}

export interface PayTotal extends PayCode {
  minutes: number;
  days: number;
  lines: PayLine[];
}

/** Ordinary time, the holiday, leave and unworked time add up to the work pattern's minutes for the day. */
export function payLinesOf(day: AttendanceDay): PayLine[] {
  const lines: PayLine[] = [];
  function add(key: string, minutes = 0): void {
    lines.push({ date: day.date, siteId: day.siteId, key, minutes });
  }

  // A punched day that counts no time still shows, as zero.
  const punchedInVain = day.punches.length > 0 && day.workedMinutes === 0;
  const clocked = day.ordinaryMinutes - day.creditedMinutes;
  if (clocked > 0 || punchedInVain) add("ordinary", clocked);
  if (day.creditedMinutes > 0) add("credited", day.creditedMinutes);

  if (day.overtimeMinutes > 0) add("overtime", day.overtimeMinutes);
  if (day.restDayOvertimeMinutes > 0) add("restDayOvertime", day.restDayOvertimeMinutes);
  // Leave in a closed month is not recounted, so it keeps its hours on a day that becomes a holiday afterwards.
  if (day.holidayMinutes > day.leaveMinutes) add("holiday", day.holidayMinutes - day.leaveMinutes);
  for (const { categoryId, minutes } of day.leave) add(categoryId, minutes);
  if (day.unworkedMinutes > 0) {
    add(day.completeness === "missingPunches" ? "unexplained" : "shortfall", day.unworkedMinutes);
  }
  if (day.nightMinutes > 0) add("night", day.nightMinutes);
  if (day.trip && day.employed) add("trip");
  if (day.smartWorking) add("smartWorking");
  if (day.voucher) add("voucher");
  return lines;
}

/** A total for each code that the lines use. It adds minutes, never rounded hours. */
export function payTotalsOf(lines: readonly PayLine[], codes: readonly PayCode[]): PayTotal[] {
  const byKey = groupBy(lines, ({ key }) => key);
  return codes.flatMap((code) => {
    const own = byKey.get(code.key);
    return own ? { ...code, minutes: sumOf(own, ({ minutes }) => minutes), days: own.length, lines: own } : [];
  });
}

export function payCodeOf({ key }: PayLine, codes: readonly PayCode[]): PayCode {
  const code = codes.find((candidate) => candidate.key === key);
  if (!code) throw new Error("Every line has a pay code.");
  return code;
}
