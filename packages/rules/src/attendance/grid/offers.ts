import type { AttendanceDay } from "../attendance-day.ts";
import type { DayFacts } from "../day-facts.ts";
import type { BatchKind } from "./batches.ts";
import type { ProblemKind } from "./problems.ts";
import { suggestedPunches } from "./suggested-punches.ts";

/** Problems that are alike enough to be fixed together. */
export const OFFER_KINDS = ["missingOut", "missingBreak", "absence", "extraTime"] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

const OFFERS: Record<OfferKind, { problem: ProblemKind; batch: BatchKind }> = {
  missingOut: { problem: "missingPunch", batch: "punches" },
  missingBreak: { problem: "missingPunch", batch: "punches" },
  absence: { problem: "absence", batch: "leave" },
  extraTime: { problem: "extraTime", batch: "extraTime" },
};

/** The offers that a day is suited to. */
export function fittingOffers(day: AttendanceDay, facts: DayFacts): OfferKind[] {
  const last = day.punches.at(-1);
  const lacksPunches = day.completeness === "missingPunches";
  const hasSuggestion = lacksPunches && suggestedPunches(facts).length > 0;
  const fits: Record<OfferKind, boolean> = {
    missingOut: hasSuggestion && last?.kind === "in",
    missingBreak: hasSuggestion && last?.kind === "out",
    absence: lacksPunches && !last && day.leave.length === 0,
    extraTime: day.extraTime.undecidedMinutes > 0,
  };
  return OFFER_KINDS.filter((kind) => fits[kind]);
}

/** Those of them whose problem is still open, and whose batch the member may make. */
export function openOffers(fitting: OfferKind[], problems: ProblemKind[], allowed: BatchKind[]): OfferKind[] {
  return fitting.filter((kind) => problems.includes(OFFERS[kind].problem) && allowed.includes(OFFERS[kind].batch));
}
