import { epochMinuteOf } from "../../calendar/site-clock.ts";
import { intersect, minutesIn, spanOf, splitAfter, type Stretch } from "../../calendar/stretches.ts";
import { type DayFacts, dueMinutes, type Present } from "../day-facts.ts";
import { isLoneIn, type Punch } from "../punch.ts";
import type { Count, ExplanationKind } from "./explanation.ts";
import { applyGraceAndRounding } from "./grace-and-rounding.ts";

/** Time that counts without being clocked. Only a lone In on a timed shift tells when it was. */
export interface Credit extends Count {
  minutes: number;
}

const NO_CREDIT: Credit = { minutes: 0, stretches: [], explanation: [] };

export function creditOf(
  day: DayFacts,
  { due, ordinary }: Record<"due" | "ordinary", Stretch[]>,
  present: Present,
): Credit {
  const minutes = dueMinutes(day) - minutesIn(ordinary);
  const kind = minutes > 0 ? reasonForCredit(day, present) : null;
  if (!kind) return NO_CREDIT;

  const [entry] = day.punches;
  const shift = spanOf(due);
  if (kind === "loneInCredit" && entry && shift) return creditUntil(shift.end, entry, day, due);
  return { minutes, stretches: [], explanation: [{ kind, minutes }] };
}

function reasonForCredit(day: DayFacts, { today }: Present): ExplanationKind | null {
  const { punches, counting } = day;
  if (day.date <= today) {
    if (day.trip && (punches.length === 0 || counting.creditsPunchedTrips)) return "tripCredit";
    if (day.exemptFromClocking && day.tracked) return "exemptCredit";
    if (isUnpunchedSmartWorking(day)) return "smartWorkingCredit";
  }
  return isLoneIn(punches, day.rules.clocksPerDay) ? "loneInCredit" : null;
}

export function isUnpunchedSmartWorking({ smartWorking, punches, counting }: DayFacts): boolean {
  return smartWorking && punches.length === 0 && counting.creditsSmartWorking;
}

function creditUntil(end: number, entry: Punch, day: DayFacts, due: Stretch[]): Credit {
  const stay = applyGraceAndRounding(
    { stretches: [{ start: epochMinuteOf(entry.at), end }], explanation: [] },
    day,
    due,
  );
  const [stretches] = splitAfter(intersect(stay.stretches, due), dueMinutes(day));
  const minutes = minutesIn(stretches);
  const span = spanOf(stretches);
  return { minutes, stretches, explanation: [{ kind: "loneInCredit", minutes, from: span?.start, to: span?.end }] };
}
