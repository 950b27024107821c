import { z } from "zod";
import type { PunchKind } from "../attendance/punch.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { dateAtOffset } from "../calendar/instants.ts";
import { dateField, idField, requiredText } from "../input/fields.ts";
import { CODE_KINDS } from "./punch-layout.ts";

export const MAX_PUNCH_LINES = 1_000_000;
export const MAX_CODE_LENGTH = 254;

/** What a terminal's clock showed, in milliseconds since it showed 1970. It belongs to no time zone. */
export type WallClock = number;

/** A punch as a file gives it. */
export interface FilePunch {
  shownAt: WallClock;
  /** That clock's UTC offset in minutes. Only a punch that a program has sent has one. */
  shownOffset?: number | null;
  /** Null if the file has no directions. */
  pressed: PunchKind | null;
}

export function shownDateOf({ shownAt }: Pick<FilePunch, "shownAt">): CalendarDate {
  return dateAtOffset(new Date(shownAt), 0);
}

/** The first two count. A reversed punch was pressed as In and counts as Out, or the other way round. */
export const SETTLED_OUTCOMES = ["recorded", "reversed", "doubleTap", "leftOut"] as const;

/** Why a punch waits. A matched one has just been given its person, and a job is about to settle it. */
export const WAITING_REASONS = [
  "unknownCode",
  "matched",
  "outsideEmployment",
  "outOfTurn",
  "dayCorrected",
  "clockChange",
  "future",
] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

export const FILE_PUNCH_OUTCOMES = [...SETTLED_OUTCOMES, ...WAITING_REASONS] as const;
export type FilePunchOutcome = (typeof FILE_PUNCH_OUTCOMES)[number];

export const punchImportInput = z.object({
  uploadId: idField,
  fileName: requiredText(255),
  layoutId: z.string(),
  /** Earlier punches are not read. */
  from: dateField.nullish(),
});
export type PunchImportInput = z.output<typeof punchImportInput>;

const codeField = requiredText(MAX_CODE_LENGTH);

export const codeMatchInput = z.object({
  codeKind: z.enum(CODE_KINDS),
  code: codeField,
  memberId: idField,
  /** False for a badge that was only lent. */
  keepsBadge: z.boolean(),
});
export type CodeMatchInput = z.output<typeof codeMatchInput>;

/** One line of the list of waiting punches, as it was shown. */
export const waitingPunchesInput = z.object({
  codeKind: z.enum(CODE_KINDS),
  code: codeField,
  memberId: idField.nullish(),
  reason: z.enum(WAITING_REASONS),
  start: dateField,
  end: dateField,
  count: z.int().min(1),
});
export type WaitingPunchesInput = z.output<typeof waitingPunchesInput>;
