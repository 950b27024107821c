// For the server only, as it reads time zones.
import type { CalendarDate } from "../calendar/dates.ts";
import { minutesBetween } from "../calendar/instants.ts";
import type { Stretch } from "../calendar/stretches.ts";
import { instantsShowing, offsetInZone } from "../calendar/zones.ts";
import { Refusal } from "../refusals/refusal.ts";
import { datesOfTypedPunches, type CorrectionInput, type TypedPunch } from "./correction.ts";
import type { Punch, Tap } from "./punch.ts";
import { alternates } from "./request.ts";
import { countsIfApproved, isRecorded, isRequested, type StoredPunch } from "./stored-punch.ts";

type TypedDay = Pick<CorrectionInput, "date" | "punches" | "replacesIds">;

interface CorrectionFacts {
  /** Of the day and of the days beside it, in order of time. */
  punches: StoredPunch[];
  /** Of the day's shift, in clock minutes. */
  intervals: Stretch[];
  timeZone: string;
  now: Date;
}

interface CorrectionPlan {
  added: Punch[];
  removedIds: string[];
}

/** Works out what to add and what to void so that a day reads as typed. A moved punch is one of each. */
export function planCorrection(input: TypedDay, facts: CorrectionFacts): CorrectionPlan {
  const current = facts.punches.filter(
    (punch) => punch.workDate === input.date && (isRecorded(punch) || isRequested(punch)),
  );
  const replaced = current.filter(({ id, toBeVoided }) => toBeVoided || input.replacesIds.includes(id));
  const { added, removed } = compareWithTyped(replaced, input, facts);

  const kept = current.filter((punch) => !removed.includes(punch));
  if (added.length === 0 && !removed.some(isRecorded) && !kept.some(isRequested))
    throw new Refusal("PUNCHES_UNCHANGED");

  const day = [...kept, ...added].sort((one, other) => one.at.getTime() - other.at.getTime());
  if (!alternates(day)) throw new Refusal("PUNCHES_DO_NOT_ALTERNATE");
  const other = overlappedDate(day, input.date, facts.punches.filter(countsIfApproved));
  if (other) throw new Refusal("PUNCHES_OVERLAP_OTHER_DAY", { values: { day: other } });

  return { added, removedIds: removed.map(({ id }) => id) };
}

/** The other work day that this one would run into, if any. The same hour must not count on two days. */
export function overlappedDate(day: Tap[], date: CalendarDate, around: Punch[]): CalendarDate | undefined {
  const [first, last] = [day[0], day.at(-1)];
  if (!first || !last) return undefined;
  return around.find(({ workDate, at }) => (workDate < date && at > first.at) || (workDate > date && at < last.at))
    ?.workDate;
}

function compareWithTyped(
  replaced: StoredPunch[],
  { date: workDate, punches }: TypedDay,
  { intervals, timeZone, now }: CorrectionFacts,
): { added: Punch[]; removed: StoredPunch[] } {
  const dates = datesOfTypedPunches({ date: workDate, intervals, punches: replaced }, punches);
  const added: Punch[] = [];
  let removed = replaced;

  for (const [index, typed] of punches.entries()) {
    if (typed.time === "") continue;
    const instants = instantsMeant(typed, dates[index] ?? workDate, timeZone);
    const unchanged = removed.find(
      ({ kind, at }) => kind === typed.kind && instants.some((instant) => minutesBetween(at, instant) === 0),
    );
    if (unchanged) {
      removed = removed.filter((punch) => punch !== unchanged);
      continue;
    }

    const details = { field: `punches[${index}].time`, values: { time: typed.time } };
    const [at] = instants;
    if (!at) throw new Refusal("PUNCH_TIME_SKIPPED", details);
    if (instants.length > 1) throw new Refusal("PUNCH_TIME_REPEATED", details);
    if (at > now) throw new Refusal("PUNCH_IN_FUTURE", details);
    added.push({ kind: typed.kind, at, offsetMinutes: offsetInZone(at, timeZone), workDate });
  }
  return { added, removed };
}

function instantsMeant({ time, occurrence }: TypedPunch, date: CalendarDate, timeZone: string): Date[] {
  const instants = instantsShowing(date, time, timeZone);
  if (!occurrence) return instants;
  return occurrence === "first" ? instants.slice(0, 1) : instants.slice(-1);
}
