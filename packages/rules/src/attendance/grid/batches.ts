import { z } from "zod";
import { canFor, type Placement, type Rights } from "../../accounts/access.ts";
import type { Permission } from "../../accounts/permissions.ts";
import { monthOf } from "../../calendar/dates.ts";
import { dateField, idField, optionalText, requiredText } from "../../input/fields.ts";
import { leaveInput } from "../../leave/inputs.ts";
import { rosterEntry } from "../../schedules/roster/changes.ts";
import { correctionInput } from "../correction.ts";
import { EXTRA_TIME_OUTCOMES } from "../extra-time-decision.ts";

/** A batch is one action on some days of a month. It takes effect at once, and can be undone. */
export const BATCH_KINDS = ["punches", "leave", "shift", "extraTime", "acceptance"] as const;
export type BatchKind = (typeof BATCH_KINDS)[number];

export const MAX_BATCH_DAYS = 500;

const PERMISSIONS: Record<BatchKind, Permission> = {
  punches: "attendance.manage",
  leave: "leave.manage",
  shift: "roster.plan",
  extraTime: "extraTime.decide",
  acceptance: "attendance.manage",
};

/** Nobody changes their own figures without approval. Accepting a day changes none. */
export function allowedBatchKinds(member: Rights & { id: string }, person: Placement): BatchKind[] {
  return BATCH_KINDS.filter(
    (kind) => canFor(member, PERMISSIONS[kind], person) && (person.id !== member.id || kind === "acceptance"),
  );
}

/** A day as the member saw it. */
const seenDay = z.object({ memberId: idField, date: dateField, revision: optionalText(1000) });
export type SeenDay = z.output<typeof seenDay>;

function daysOfOneMonth<Day extends z.ZodType<SeenDay>>(day: Day): z.ZodArray<Day> {
  return z
    .array(day)
    .min(1)
    .max(MAX_BATCH_DAYS)
    .refine((days) => new Set(days.map(({ memberId, date }) => memberId + date)).size === days.length)
    .refine((days) => new Set(days.map(({ date }) => monthOf(date))).size === 1);
}

const days = daysOfOneMonth(seenDay);
const reason = requiredText(500);

export const correctDaysInput = z.object({
  days: daysOfOneMonth(seenDay.extend({ punches: correctionInput.shape.punches })),
  reason,
});
export type CorrectDaysInput = z.output<typeof correctDaysInput>;

export const leaveOnDaysInput = leaveInput.pick({ categoryId: true, certificate: true }).extend({ days });
export type LeaveOnDaysInput = z.output<typeof leaveOnDaysInput>;

export const shiftOnDaysInput = z.object({ days, entry: rosterEntry });
export type ShiftOnDaysInput = z.output<typeof shiftOnDaysInput>;

export const extraTimeOnDaysInput = z.object({ days, outcome: z.enum(EXTRA_TIME_OUTCOMES) });
export type ExtraTimeOnDaysInput = z.output<typeof extraTimeOnDaysInput>;

export const acceptDaysInput = z.object({ days, reason });
export type AcceptDaysInput = z.output<typeof acceptDaysInput>;
