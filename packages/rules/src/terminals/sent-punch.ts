import { z } from "zod";
import { PUNCH_KINDS, type PunchKind } from "../attendance/punch.ts";
import { IN_KNOWN_YEARS } from "../calendar/dates.ts";
import { idField, requiredText } from "../input/fields.ts";
import { parseInput } from "../input/parse-input.ts";
import { badgeKey } from "../people/badge-number.ts";
import { Refusal } from "../refusals/refusal.ts";
import { MAX_CODE_LENGTH, type FilePunchOutcome } from "./file-punch.ts";

export const MAX_SENT_PUNCHES = 500;

export const SENT_PUNCH_STATUSES = ["recorded", "repeated", "waiting", "refused"] as const;

export interface SentPunch {
  namedBy: "badgeNumber" | "payrollNumber" | "memberId";
  code: string;
  at: Date;
  pressed: PunchKind | null;
}

export interface SentPunchResult {
  status: (typeof SENT_PUNCH_STATUSES)[number];
  reason: string | null;
  field: string | null;
}

const sentPunchInput = z.object({
  badgeNumber: requiredText(MAX_CODE_LENGTH).transform(badgeKey).nullish(),
  payrollNumber: requiredText(MAX_CODE_LENGTH).nullish(),
  memberId: idField.toLowerCase().nullish(),
  at: z.iso.datetime({ offset: true }).regex(IN_KNOWN_YEARS),
  kind: z.enum(PUNCH_KINDS).nullish(),
});

/** Reads one punch as a program has sent it. Like a file's, it is kept to the second. */
export function readSentPunch(input: unknown): SentPunch {
  const { at, kind, ...person } = parseInput(sentPunchInput, input);
  const [name, second] = (["badgeNumber", "payrollNumber", "memberId"] as const).flatMap((namedBy) => {
    const code = person[namedBy];
    return code ? { namedBy, code } : [];
  });
  if (!name || second) throw new Refusal("PUNCH_NEEDS_ONE_PERSON");
  return { ...name, at: new Date(at.replace(/\.\d+/, "")), pressed: kind ?? null };
}

/** What the sender of a new punch is told. */
export function resultOfOutcome(outcome: FilePunchOutcome): SentPunchResult {
  if (outcome === "recorded") return { status: "recorded", reason: null, field: null };
  if (outcome === "reversed") return { status: "recorded", reason: outcome, field: null };
  return { status: outcome === "doubleTap" ? "repeated" : "waiting", reason: outcome, field: null };
}
