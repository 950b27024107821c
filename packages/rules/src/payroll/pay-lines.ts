import type { AttendanceDay } from "../attendance/attendance-day.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import type { PayItem } from "../schedules/pay-items.ts";
import { sumOf } from "../sum.ts";

/** One person, day and pay code. Every screen and file of payroll is drawn from these. */
export interface PayLine {
  date: CalendarDate;
  siteId: string;
  key: PayItem["key"];
  /** Zero for an item that is counted in days. */
  minutes: number;
}

export interface PayTotal extends PayItem {
  minutes: number;
  days: number;
  lines: PayLine[];
}

/** Ordinary time, the holiday, leave and unworked time add up to the plan: for the day, or for a week that is counted as one. */
export function payLinesOf(day: AttendanceDay): PayLine[] {
  const lines: PayLine[] = [];
  function add(key: string, minutes = 0): void {
    lines.push({ date: day.date, siteId: day.siteId, key, minutes });
  }

  // A punched day that counts no time still shows, as zero.
  const punchedInVain = day.punches.length > 0 && day.countedMinutes === 0;
  const clocked = day.ordinaryMinutes - day.creditedMinutes;
  if (clocked > 0 || punchedInVain) add("ordinary", clocked);
  if (day.creditedMinutes > 0) add("credited", day.creditedMinutes);

  for (const { key, minutes } of day.paidExtra) add(key, minutes);
  if (day.extraTime.bankedMinutes > 0) add("banked", day.extraTime.bankedMinutes);
  if (day.extraTime.undecidedMinutes > 0) add("undecided", day.extraTime.undecidedMinutes);
  // Leave in a closed month is not recounted, so it keeps its hours on a day that becomes a holiday afterwards.
  if (day.holidayMinutes > day.leaveMinutes) add("holiday", day.holidayMinutes - day.leaveMinutes);
  for (const { categoryId, minutes } of day.leave) add(categoryId, minutes);
  if (day.unexplainedMinutes > 0) add("unexplained", day.unexplainedMinutes);
  if (day.shortMinutes > 0) add("shortfall", day.shortMinutes);
  for (const { key, minutes } of day.premiums) add(key, minutes);
  if (day.trip && day.employed) add("trip");
  if (day.smartWorking) add("smartWorking");
  if (day.voucher) add("voucher");
  return lines;
}

/** A total for each code that the lines use. It adds minutes, never rounded hours. */
export function payTotalsOf(lines: readonly PayLine[], codes: readonly PayItem[]): PayTotal[] {
  const byKey = groupBy(lines, ({ key }) => key);
  return codes.flatMap((code) => {
    const own = byKey.get(code.key);
    return own ? { ...code, minutes: sumOf(own, ({ minutes }) => minutes), days: own.length, lines: own } : [];
  });
}

export function payCodeOf({ key }: PayLine, codes: readonly PayItem[]): PayItem {
  const code = codes.find((candidate) => candidate.key === key);
  if (!code) throw new Error("Every line has a pay code.");
  return code;
}
