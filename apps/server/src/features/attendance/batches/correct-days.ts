import { randomUUID } from "node:crypto";
import type { TypedPunch } from "@hr/rules/attendance/correction";
import type { CorrectDaysInput } from "@hr/rules/attendance/grid/batches";
import { overlappedDate, planCorrection } from "@hr/rules/attendance/plan-correction";
import { punchTimes } from "@hr/rules/attendance/punch-times";
import { isRecorded, isRequested, type StoredPunch } from "@hr/rules/attendance/stored-punch";
import { inForceOn } from "@hr/rules/calendar/dated";
import { periodOfDays, withNeighbours, type CalendarDate } from "@hr/rules/calendar/dates";
import { namingDay } from "@hr/rules/refusals/naming-day";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { reasonGiven } from "../../organisation/audit/audit.ts";
import { memberIdsOf } from "../punches.ts";
import { reassignWorkDays } from "../reassign-work-days.ts";
import { insertCorrections, loadPunchesOfPeople, savePunchStates } from "./batch-punches.ts";
import { recordBatch, type BatchedDay } from "./batch-records.ts";
import { lockDays, type LockedDay } from "./lock-days.ts";
import { auditDays, tellOfDays } from "./report-days.ts";

const PUNCHES = { en: "Punches", it: "Timbrature" };

interface PunchChange {
  addedIds: string[];
  removedIds: string[];
  /** The day's times. */
  before: string;
  after: string;
}

/** Corrects other people's punches at once: all of these days, or none. Gives the batch's id. */
export async function correctDays(context: MemberContext, input: CorrectDaysInput): Promise<string> {
  const { db, now } = context;
  const days = await lockDays(context, "punches", input.days);
  const punches = await loadPunchesOfPeople(db, days);

  // Each day is checked against its neighbours as this batch leaves them.
  const corrected: BatchedDay<PunchChange>[] = [];
  for (const day of days) {
    const { change, result } = namingDay(day, () => correctDay(day, punches.get(day.memberId) ?? [], now));
    punches.set(day.memberId, result);
    corrected.push({ ...day, change });
  }

  await insertCorrections(
    context,
    punches,
    corrected.flatMap(({ change }) => change.addedIds),
  );
  await savePunchStates(
    db,
    punches,
    corrected.flatMap(({ change }) => change.removedIds),
  );
  await reassignWorkDays(db, memberIdsOf(days), withNeighbours(periodOfDays(days)));

  const action = { en: "Corrected the punches", it: "Ha corretto le timbrature" };
  await auditDays(context, action, corrected, ({ before, after }) => [
    { label: PUNCHES, before, after },
    reasonGiven(input.reason),
  ]);
  await tellOfDays(context, { en: "corrected your punches", it: "ha corretto le tue timbrature" }, corrected);
  return recordBatch(context, { kind: "punches", reason: input.reason }, corrected);
}

function correctDay(
  { date, punches: typed, counted, calendar }: LockedDay & { punches: TypedPunch[] },
  punches: StoredPunch[],
  now: Date,
): { change: PunchChange; result: StoredPunch[] } {
  if (hasWaitingCorrection(punches, date)) throw new Refusal("DAY_HAS_REQUEST");
  if (!counted.employed && typed.some(({ time }) => time !== "")) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");

  const { timeZone } = inForceOn(calendar.terms, date);
  const replacesIds = recordedOn(punches, date).map(({ id }) => id);
  const plan = planCorrection(
    { date, punches: typed, replacesIds },
    { punches, intervals: counted.plan.hours.intervals, timeZone, now },
  );
  const added = plan.added.map((punch): StoredPunch => ({
    ...punch,
    id: randomUUID(),
    source: "correction",
    state: "recorded",
    toBeVoided: false,
  }));
  const result = [...withState(punches, plan.removedIds, "corrected"), ...added].toSorted(
    (one, other) => one.at.getTime() - other.at.getTime(),
  );

  const change = {
    addedIds: added.map(({ id }) => id),
    removedIds: plan.removedIds,
    before: punchTimes(recordedOn(punches, date)),
    after: punchTimes(recordedOn(result, date)),
  };
  return { change, result };
}

/** The punches that the batch added stay on their day as corrected ones. */
export async function undoCorrections(
  context: MemberContext,
  days: BatchedDay<PunchChange>[],
): Promise<BatchedDay<PunchChange>[]> {
  const { db } = context;
  const punches = await loadPunchesOfPeople(db, days);

  const undone: BatchedDay<PunchChange>[] = [];
  for (const day of days) {
    const result = restoreDay(day, punches.get(day.memberId) ?? []);
    if (!result) continue;
    punches.set(day.memberId, result);
    undone.push(day);
  }

  await savePunchStates(
    db,
    punches,
    undone.flatMap(({ change }) => [...change.addedIds, ...change.removedIds]),
  );
  await reassignWorkDays(db, memberIdsOf(days), withNeighbours(periodOfDays(days)));
  await context.runtime.effects.correctionsUndone(context, undone);

  const action = { en: "Undid the correction to the punches", it: "Ha annullato la correzione delle timbrature" };
  await auditDays(context, action, undone, ({ before, after }) => [{ label: PUNCHES, before: after, after: before }]);
  await tellOfDays(
    context,
    { en: "undid a correction to your punches", it: "ha annullato una correzione delle tue timbrature" },
    undone,
  );
  return undone;
}

/** Null if the day has changed again, or would now run into its neighbour. */
function restoreDay({ date, change }: BatchedDay<PunchChange>, punches: StoredPunch[]): StoredPunch[] | null {
  if (hasWaitingCorrection(punches, date) || punchTimes(recordedOn(punches, date)) !== change.after) return null;

  const result = withState(withState(punches, change.addedIds, "corrected"), change.removedIds, "recorded");
  const restored = recordedOn(result, date);
  return punchTimes(restored) === change.before && !overlappedDate(restored, date, result.filter(isRecorded))
    ? result
    : null;
}

function recordedOn(punches: StoredPunch[], date: CalendarDate): StoredPunch[] {
  return punches.filter((punch) => punch.workDate === date && isRecorded(punch));
}

function hasWaitingCorrection(punches: StoredPunch[], date: CalendarDate): boolean {
  return punches.some((punch) => punch.workDate === date && (isRequested(punch) || punch.toBeVoided));
}

function withState(punches: StoredPunch[], ids: string[], state: StoredPunch["state"]): StoredPunch[] {
  return punches.map((punch) => (ids.includes(punch.id) ? { ...punch, state } : punch));
}
