import type { CalendarDate } from "../../calendar/dates.ts";
import type { Stretch } from "../../calendar/stretches.ts";

/** Clocked time and the minutes of these lines add up to counted time. */
const COUNTING_KINDS = [
  // The punch at `from` is counted as if made at `to`.
  "graceIn",
  "graceOut",
  "roundedIn",
  "roundedOut",
  "edgeIn",
  "edgeOut",
  // The break runs from `from` to `to`.
  "unpaidBreak",
  "paidBreak",
  "tolerance",
  // On a timed shift, the credit runs from `from` to `to`.
  "loneInCredit",
  "tripCredit",
  "smartWorkingCredit",
  "exemptCredit",
] as const;

export const EXPLANATION_KINDS = [
  ...COUNTING_KINDS,
  // The plan runs from `from` to `to`.
  "entryWindow",
  "clockChange",
  // The In at `from` has no Out.
  "openIn",
  // Counting by the week: the day is longer than planned and still ordinary, is made up, or ends the week.
  "weekOrdinary",
  "weekMadeUp",
  "weekExtra",
  // The minutes pass to `date`, or come from it.
  "extraMoved",
  "shortMoved",
] as const;
export type ExplanationKind = (typeof EXPLANATION_KINDS)[number];

export function changesCountedTime({ kind }: { kind: ExplanationKind }): boolean {
  return COUNTING_KINDS.some((counting) => counting === kind);
}

/** What one step did to a day. */
export interface ExplanationLine {
  kind: ExplanationKind;
  /** Below zero for time that is taken off. */
  minutes: number;
  /** Epoch minutes. */
  from?: number;
  to?: number;
  date?: CalendarDate;
}

/** The time that counts so far, as it passes from step to step. */
export interface Count {
  stretches: Stretch[];
  explanation: ExplanationLine[];
}
