import { dueIntervals } from "../attendance/counting/due-intervals.ts";
import type { DayFacts } from "../attendance/day-facts.ts";
import type { Punch, PunchKind } from "../attendance/punch.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { clockMinuteOf, instantOf, toEpochStretch } from "../calendar/site-clock.ts";
import { spanOf, type Stretch } from "../calendar/stretches.ts";

/** `HH:MM` on the site's clock, or null for no reminder. A timed shift has its own times. */
export type ReminderTimes = Record<PunchKind, string | null>;

interface ReminderFacts {
  days: Omit<DayFacts, "punches">[];
  /** In order of time. */
  punches: Punch[];
}

interface ClockReminder {
  kind: PunchKind;
  at: Date;
}

/** When a day's work starts and ends, and in how many parts it is done. */
interface DueWork extends Stretch {
  parts: number;
}

/** A reminder for each first In and last Out that is still to come. */
export function clockReminders(times: ReminderTimes, { days, punches }: ReminderFacts, now: Date): ClockReminder[] {
  return days
    .filter(({ trip, exemptFromClocking }) => !trip && !exemptFromClocking)
    .flatMap((day) => remindersOn({ ...day, punches: punches.filter(({ workDate }) => workDate === day.date) }, times))
    .filter(({ kind, at }) => times[kind] !== null && at > now);
}

function remindersOn(day: DayFacts, times: ReminderTimes): ClockReminder[] {
  const work = day.intervals.length > 0 ? timedWork(day) : flexibleWork(day, times);
  if (!work) return [];

  const { punches, rules } = day;
  const due = Math.min(rules.clocksPerDay, 2 * work.parts);
  const needsOut = due > 1 && (punches.length < due || punches.at(-1)?.kind === "in");

  const reminders: ClockReminder[] = [];
  if (punches.length === 0) reminders.push({ kind: "in", at: instantOf(work.start) });
  if (needsOut) reminders.push({ kind: "out", at: instantOf(work.end) });
  return reminders;
}

function timedWork(day: DayFacts): DueWork | null {
  const { stretches } = dueIntervals(day);
  const span = spanOf(stretches);
  return span && { ...span, parts: stretches.length };
}

/** Even an hour of leave moves the chosen times, so such a day is silent as a whole. */
function flexibleWork(day: DayFacts, times: ReminderTimes): DueWork | null {
  const parts = [day.expected.morning, day.expected.afternoon].filter((minutes) => minutes > 0).length;
  if (parts === 0 || day.leave.length > 0) return null;

  const start = clockMinuteOf(times.in ?? "00:00");
  const end = clockMinuteOf(times.out ?? "00:00");
  return { ...toEpochStretch(day, { start, end: end < start ? end + MINUTES_IN_A_DAY : end }), parts };
}
