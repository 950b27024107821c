import type { RoundStatus } from "../approvals/round-lifecycle.ts";

interface Amendment {
  /** How a raise of a paid expense stands. Null for an amendment that took effect at once. */
  approval: RoundStatus | null;
}

export function waitingRaiseOf<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept | undefined {
  return amendments.find(({ approval }) => approval === "waiting");
}

/** Leaves out the raises that still wait, or were not approved. */
export function amendmentsInForce<Kept extends Amendment>({ amendments }: { amendments: Kept[] }): Kept[] {
  return amendments.filter(({ approval }) => approval === null || approval === "approved");
}
