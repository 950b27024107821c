import { addMinutes } from "../calendar/instants.ts";
import { countDay, minutesToVoucher, trackedDueMinutes, type CountedDay } from "./counting/count-day.ts";
import type { DayFacts, Present } from "./day-facts.ts";
import { isLoneIn, isOnBreak, isOpenIn, type Punch } from "./punch.ts";

export type DayPhase = "notIn" | "atWork" | "onBreak" | "complete" | "clockedOut" | "exempt";

export type VoucherOutlook =
  | { state: "earned" | "smartWorking" }
  | { state: "dueAt"; at: Date }
  | { state: "needsMore"; minutes: number };

/** A work day as its owner sees it while it runs: as if they clocked out now. */
export interface RunningDay {
  phase: DayPhase;
  clockedMinutes: number;
  countedMinutes: number;
  dueMinutes: number;
  /** Null where meal vouchers are switched off, or the day's credit is all there will be and earns none. */
  voucher: VoucherOutlook | null;
}

export function runningDay(facts: DayFacts, present: Present): RunningDay {
  const { punches, rules } = facts;
  const last = punches.at(-1) ?? null;
  const openIn = isOpenIn(last, present.now) && !isLoneIn(punches, rules.clocksPerDay) ? last : null;
  const day = countDay(openIn ? withOut(facts, openIn, present.now) : facts, present);
  const phase = openIn ? "atWork" : phaseAtRest(day, present.now);

  function voucher(): VoucherOutlook | null {
    const minutes = minutesToVoucher(day);
    if (minutes === null) return rules.voucherMinutes === null ? null : { state: "smartWorking" };
    if (minutes === 0) return { state: "earned" };
    if (openIn) return { state: "dueAt", at: voucherTime(facts, openIn, present) };
    return phase === "exempt" ? null : { state: "needsMore", minutes };
  }

  const { clockedMinutes, countedMinutes } = day;
  return { phase, clockedMinutes, countedMinutes, dueMinutes: trackedDueMinutes(day), voucher: voucher() };
}

function withOut(facts: DayFacts, openIn: Punch, at: Date): DayFacts {
  return { ...facts, punches: [...facts.punches, { ...openIn, kind: "out", at: at > openIn.at ? at : openIn.at }] };
}

/** A break may lie ahead, so the time that is missing now can take longer than that to work. */
function voucherTime(facts: DayFacts, openIn: Punch, present: Present): Date {
  const missing = minutesToVoucher(countDay(withOut(facts, openIn, present.now), present));
  return missing ? voucherTime(facts, openIn, { ...present, now: addMinutes(present.now, missing) }) : present.now;
}

function phaseAtRest({ facts: { punches, exemptFromClocking }, completeness }: CountedDay, now: Date): DayPhase {
  if (punches.length === 0 && exemptFromClocking) return "exempt";
  if (completeness === "complete") return "complete";
  if (punches.length === 0) return "notIn";
  return completeness === "notOver" && isOnBreak(punches.at(-1) ?? null, now) ? "onBreak" : "clockedOut";
}
