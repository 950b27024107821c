import type { CalendarDate } from "../calendar/dates.ts";
import { minutesIn } from "../calendar/stretches.ts";
import { band, NIGHT } from "../schedules/contract.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";
import { sumOf } from "../sum.ts";
import type { Completeness } from "./completeness.ts";
import { applyBands } from "./counting/bands.ts";
import { minutesToVoucher, trackedDueMinutes, workedOn, type CountedDay } from "./counting/count-day.ts";
import type { DayPay } from "./counting/day-pay.ts";
import type { ExplanationLine } from "./counting/explanation.ts";
import { leaveMinutes, type DayLeave } from "./day-facts.ts";
import type { Finding } from "./findings.ts";
import type { Punch } from "./punch.ts";

/** A work day with all its figures, as screens, reports and payroll read it. */
export interface AttendanceDay extends DayPay {
  date: CalendarDate;
  siteId: string;
  employed: boolean;
  holiday: string | null;
  plan: PlannedDay;
  punches: Punch[];
  leave: DayLeave[];
  trip: boolean;
  smartWorking: boolean;
  /** By the plan, before leave. */
  expectedMinutes: number;
  /** What would be expected but for the holiday. */
  holidayMinutes: number;
  leaveMinutes: number;
  /** Expected, less leave. None on a day that is not tracked. */
  dueMinutes: number;
  /** The sum of the pairs. */
  clockedMinutes: number;
  creditedMinutes: number;
  /** Clocked and credited together. */
  workedMinutes: number;
  /** What grace, rounding, breaks and edges leave of that. Each of these minutes is ordinary or extra. */
  countedMinutes: number;
  /** With the credited time. */
  ordinaryMinutes: number;
  /** A flexible day's minutes within the overtime tolerance: worked, but not counted. */
  toleratedMinutes: number;
  shortMinutes: number;
  unexplainedMinutes: number;
  /** Extra time on a working day, whatever becomes of it. */
  overtimeMinutes: number;
  /** The same on a day off. */
  restDayOvertimeMinutes: number;
  /** From 22:00 to 06:00, whatever the contract pays as night. */
  nightMinutes: number;
  voucher: boolean;
  completeness: Completeness;
  explanation: ExplanationLine[];
  findings: Finding[];
}

const NIGHT_BANDS = [band("ordinary", "night", { clock: NIGHT })];
const NO_HOLIDAYS = { holidays: new Map() };

export function summariseDay(day: CountedDay, pay: DayPay, findings: Finding[]): AttendanceDay {
  const { facts, clockedMinutes, creditedMinutes, extra } = day;
  const onDaysOff = minutesIn(extra.filter((stretch) => expectedMinutes(stretch.day) === 0));
  const atWork = [...workedOn(facts, [...day.ordinary, ...day.credited, ...day.tolerated]), ...extra];

  return {
    date: facts.date,
    siteId: facts.siteId,
    employed: facts.employed,
    holiday: facts.holiday,
    plan: facts,
    punches: facts.punches,
    leave: facts.leave,
    trip: facts.trip,
    smartWorking: facts.smartWorking,
    expectedMinutes: expectedMinutes(facts),
    holidayMinutes: facts.tracked ? facts.holidayMinutes : 0,
    leaveMinutes: leaveMinutes(facts),
    dueMinutes: trackedDueMinutes(day),
    clockedMinutes,
    creditedMinutes,
    workedMinutes: clockedMinutes + creditedMinutes,
    countedMinutes: day.countedMinutes,
    ordinaryMinutes: minutesIn(day.ordinary) + creditedMinutes,
    toleratedMinutes: minutesIn(day.tolerated),
    shortMinutes: day.shortMinutes,
    unexplainedMinutes: day.unexplainedMinutes,
    overtimeMinutes: minutesIn(extra) - onDaysOff,
    restDayOvertimeMinutes: onDaysOff,
    nightMinutes: sumOf(applyBands(atWork, NIGHT_BANDS, NO_HOLIDAYS), ({ minutes }) => minutes),
    extraTime: pay.extraTime,
    supplementaryMinutes: pay.supplementaryMinutes,
    paidExtra: pay.paidExtra,
    premiums: pay.premiums,
    voucher: minutesToVoucher(day) === 0,
    completeness: day.completeness,
    explanation: day.explanation,
    findings,
  };
}
