import type { CalendarDate } from "../calendar/dates.ts";
import { expectedMinutes } from "../schedules/work-calendar.ts";
import { completenessOf, isOver, type Completeness } from "./completeness.ts";
import {
  dueMinutes,
  leaveMinutes,
  type AttendanceRules,
  type DayFacts,
  type DayLeave,
  type Present,
} from "./day-facts.ts";
import { earnsVoucher } from "./meal-voucher.ts";
import { isLoneIn, type Punch } from "./punch.ts";
import { clockedMinutes, nightMinutes } from "./worked-time.ts";

export interface AttendanceDay {
  date: CalendarDate;
  siteId: string;
  employed: boolean;
  holiday: string | null;
  punches: Punch[];
  leave: DayLeave[];
  trip: boolean;
  smartWorking: boolean;
  /** By the work pattern, before leave. */
  expectedMinutes: number;
  /** What would be expected but for the holiday. */
  holidayMinutes: number;
  leaveMinutes: number;
  /** Expected, less leave. */
  dueMinutes: number;
  clockedMinutes: number;
  creditedMinutes: number;
  /** Clocked and credited together. */
  workedMinutes: number;
  /** Worked time up to what was due. Extra minutes within the tolerance are neither ordinary nor overtime. */
  ordinaryMinutes: number;
  /** Due and not worked, once the day is over. */
  unworkedMinutes: number;
  /** On a working day. */
  overtimeMinutes: number;
  /** On a rest day or holiday. */
  restDayOvertimeMinutes: number;
  /** Counted beside the others, never in addition to them. */
  nightMinutes: number;
  voucher: boolean;
  completeness: Completeness;
}

export function summariseDay(day: DayFacts, rules: AttendanceRules, present: Present): AttendanceDay {
  const { date, siteId, employed, holiday, punches, leave, trip, smartWorking } = day;
  const expected = expectedMinutes(day);
  const due = dueMinutes(day);
  const clocked = clockedMinutes(punches);
  const credited = isCredited(day, rules, present) ? Math.max(0, due - clocked) : 0;
  const worked = clocked + credited;
  const extra = Math.max(0, worked - due);
  const completeness = completenessOf(day, rules.clocksPerDay, present);

  return {
    date,
    siteId,
    employed,
    holiday,
    punches,
    leave,
    trip,
    smartWorking,
    expectedMinutes: expected,
    holidayMinutes: day.tracked ? day.holidayMinutes : 0,
    leaveMinutes: leaveMinutes(day),
    dueMinutes: due,
    clockedMinutes: clocked,
    creditedMinutes: credited,
    workedMinutes: worked,
    ordinaryMinutes: worked - extra,
    unworkedMinutes: worked < due && completeness !== "notTracked" && isOver(day, present) ? due - worked : 0,
    overtimeMinutes: expected > 0 && extra > rules.overtimeToleranceMinutes ? extra : 0,
    restDayOvertimeMinutes: expected === 0 ? extra : 0,
    nightMinutes: nightMinutes(punches),
    voucher: earnsVoucher({ workedMinutes: worked, smartWorking }, rules.voucherMinutes),
    completeness,
  };
}

function isCredited(day: DayFacts, { clocksPerDay }: AttendanceRules, { today }: Present): boolean {
  if (isLoneIn(day.punches, clocksPerDay)) return true;
  if (day.date > today) return false;
  return (day.trip && day.punches.length === 0) || (day.exemptFromClocking && day.tracked);
}
