import { weekOf, type CalendarDate } from "../calendar/dates.ts";
import { MINUTE_MS } from "../calendar/instants.ts";
import { Refusal } from "../refusals/refusal.ts";
import { roundToQuarterHour } from "./hours.ts";

export const MAX_RUNS_A_WEEK = 1000;

/** A timer that was started after midnight can be forgotten too. */
const LONGEST_LIKELY_SECONDS = 12 * 60 * 60;

/** One use of the timer, from its start to its stop. */
export interface TimerRun {
  id: string;
  /** The day on which it started, at the person's site. */
  date: CalendarDate;
  projectId: string | null;
  billable: boolean;
  startedAt: Date;
  /** Null while it runs. Zero if it was discarded, or if hours were typed in its place. */
  seconds: number | null;
}

/** The clock of the device that stops a run may be behind that of the one that started it. */
export function secondsRun({ startedAt }: TimerRun, until: Date): number {
  return Math.max(0, Math.round((until.getTime() - startedAt.getTime()) / 1000));
}

/** Such a run books nothing until the person has said how long they worked. */
export function wasLeftRunning(run: TimerRun, stop: { at: Date; date: CalendarDate }): boolean {
  return stop.date > run.date || secondsRun(run, stop.at) > LONGEST_LIKELY_SECONDS;
}

/** A locked week could not take the hours of a run that is stopped later. */
export function checkRunsAreBooked(weekStart: CalendarDate, runs: readonly TimerRun[]): void {
  if (runs.some(({ date, seconds }) => seconds === null && weekOf(date).start === weekStart)) {
    throw new Refusal("WEEK_HAS_RUNNING_TIMER");
  }
}

/** When the next run began, if one did without this one being stopped. A device that is offline can do that. */
export function overtakenAt(run: TimerRun, runs: readonly TimerRun[]): Date | null {
  const later = runs.filter(({ startedAt, seconds }) => startedAt > run.startedAt && seconds !== 0);
  return later.sort(byStart)[0]?.startedAt ?? null;
}

/**
 * What a stopped run adds to the timesheet. A day's runs on one project add up before they are rounded, billable
 * ones apart from the rest, so it is the rounded total with the run less the rounded total without it.
 */
export function minutesToBook(stopped: TimerRun, runs: readonly TimerRun[]): number {
  const { id, date, projectId, billable } = stopped;
  const others = runs.filter(
    (run) => run.id !== id && run.date === date && run.projectId === projectId && run.billable === billable,
  );
  return roundedMinutes([...others, stopped]) - roundedMinutes(others);
}

/** Time that two devices both measured counts once. */
function roundedMinutes(runs: TimerRun[]): number {
  let milliseconds = 0;
  let countedUntil = -Infinity;
  for (const { startedAt, seconds } of [...runs].sort(byStart)) {
    const end = startedAt.getTime() + (seconds ?? 0) * 1000;
    milliseconds += Math.max(0, end - Math.max(startedAt.getTime(), countedUntil));
    countedUntil = Math.max(countedUntil, end);
  }
  return roundToQuarterHour(milliseconds / MINUTE_MS);
}

function byStart(one: TimerRun, other: TimerRun): number {
  return one.startedAt.getTime() - other.startedAt.getTime();
}
