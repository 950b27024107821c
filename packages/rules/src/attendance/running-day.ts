import { addMinutes, minutesBetween } from "../calendar/instants.ts";
import type { AttendanceRules, DayFacts, Present } from "./day-facts.ts";
import { earnsVoucher } from "./meal-voucher.ts";
import { isLoneIn, isOnBreak, isOpenIn } from "./punch.ts";
import { summariseDay, type AttendanceDay } from "./work-day.ts";

export type DayPhase = "notIn" | "atWork" | "onBreak" | "complete" | "clockedOut" | "exempt";

export type VoucherOutlook =
  | { state: "earned" | "smartWorking" }
  | { state: "dueAt"; at: Date }
  | { state: "needsMore"; minutes: number };

/** A work day as its owner sees it while it runs. */
export interface RunningDay {
  phase: DayPhase;
  /** With the time since an open In. */
  workedMinutes: number;
  dueMinutes: number;
  /** Null where meal vouchers are switched off, or the day's credit is all there will be and earns none. */
  voucher: VoucherOutlook | null;
}

export function runningDay(facts: DayFacts, rules: AttendanceRules, present: Present): RunningDay {
  const { now } = present;
  const day = summariseDay(facts, rules, present);
  const last = day.punches.at(-1) ?? null;
  const openIn = isOpenIn(last, now) && !isLoneIn(day.punches, rules.clocksPerDay) ? last : null;
  const clockedMinutes = day.clockedMinutes + (openIn ? minutesBetween(openIn.at, now) : 0);
  const workedMinutes = Math.max(day.workedMinutes, clockedMinutes);
  const phase = openIn ? "atWork" : phaseAtRest(facts, day, now);

  function voucher(): VoucherOutlook | null {
    if (rules.voucherMinutes === null) return null;
    if (day.smartWorking) return { state: "smartWorking" };
    if (earnsVoucher({ ...day, workedMinutes }, rules.voucherMinutes)) return { state: "earned" };
    if (openIn) return { state: "dueAt", at: addMinutes(now, rules.voucherMinutes - clockedMinutes) };
    return phase === "exempt" ? null : { state: "needsMore", minutes: rules.voucherMinutes - workedMinutes };
  }

  return { phase, workedMinutes, dueMinutes: day.dueMinutes, voucher: voucher() };
}

function phaseAtRest({ punches, exemptFromClocking }: DayFacts, { completeness }: AttendanceDay, now: Date): DayPhase {
  if (completeness === "complete") return "complete";
  if (punches.length === 0) return exemptFromClocking ? "exempt" : "notIn";
  return completeness === "notOver" && isOnBreak(punches.at(-1) ?? null, now) ? "onBreak" : "clockedOut";
}
