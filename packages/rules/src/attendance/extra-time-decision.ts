import { z } from "zod";
import { formatDuration } from "../calendar/format-dates.ts";
import { dateField, idField, optionalText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { ContractRules } from "../schedules/contract.ts";
import { NO_DECISION, type ExtraTime, type ExtraTimeDecision } from "./extra-time.ts";

export const EXTRA_TIME_OUTCOMES = ["paid", "banked", "refused"] as const;
export type ExtraTimeOutcome = (typeof EXTRA_TIME_OUTCOMES)[number];

/** The screens and the audit log use the same words. */
export const OUTCOME_NAMES = {
  paid: { en: "Paid", it: "Pagate" },
  banked: { en: "Banked", it: "In banca ore" },
  refused: { en: "Not authorised", it: "Non autorizzate" },
};

/** What a contract makes of the minutes that nobody decides. */
export const POLICY_OUTCOMES: Record<ContractRules["extraTime"], ExtraTimeOutcome | null> = {
  wait: null,
  pay: "paid",
  bank: "banked",
  refuse: "refused",
};

export const MAX_DECISIONS = 200;

const minutesField = z.int().min(0);

/** With no minutes at all, it takes the day's decision back. */
const dayDecision = z.object({
  memberId: idField,
  date: dateField,
  paidMinutes: minutesField,
  bankedMinutes: minutesField,
  refusedMinutes: minutesField,
  /** The decision that the form showed. */
  replacesId: idField.nullable().default(null),
});
export type DayDecision = z.output<typeof dayDecision>;

export const extraTimeDecisionsInput = z.object({
  decisions: z
    .array(dayDecision)
    .min(1)
    .max(MAX_DECISIONS)
    .refine((days) => new Set(days.map(({ memberId, date }) => memberId + date)).size === days.length),
});

export const extraTimeReasonInput = z.object({ date: dateField, reason: optionalText(500) });
export type ExtraTimeReasonInput = z.output<typeof extraTimeReasonInput>;

export function decidedMinutes({ paidMinutes, bankedMinutes, refusedMinutes }: ExtraTimeDecision): number {
  return paidMinutes + bankedMinutes + refusedMinutes;
}

export function isSameDecision(one: ExtraTimeDecision, other: ExtraTimeDecision): boolean {
  return EXTRA_TIME_OUTCOMES.every((outcome) => one[`${outcome}Minutes`] === other[`${outcome}Minutes`]);
}

export function checkWithinExtraTime(decision: DayDecision, { minutes }: ExtraTime, name: string): void {
  if (decidedMinutes(decision) <= minutes) return;
  throw new Refusal("EXTRA_TIME_EXCEEDED", { values: { name, day: decision.date, duration: formatDuration(minutes) } });
}

export function withAllAs(outcome: ExtraTimeOutcome, { minutes }: ExtraTime): ExtraTimeDecision {
  return { ...NO_DECISION, [`${outcome}Minutes`]: minutes };
}

/** Decides the minutes that wait, and leaves the others as they are. */
export function withRestAs(outcome: ExtraTimeOutcome, extraTime: ExtraTime): ExtraTimeDecision {
  const { paidMinutes, bankedMinutes, refusedMinutes, undecidedMinutes } = extraTime;
  const decision = { paidMinutes, bankedMinutes, refusedMinutes };
  decision[`${outcome}Minutes`] += undecidedMinutes;
  return decision;
}

/** The minutes that nobody decided, and that do not wait. */
export function minutesByContract({ minutes, undecidedMinutes }: ExtraTime, decision = NO_DECISION): number {
  return Math.max(0, minutes - undecidedMinutes - decidedMinutes(decision));
}
