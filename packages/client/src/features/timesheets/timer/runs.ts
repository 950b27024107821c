import type { CalendarDate } from "@hr/rules/calendar/dates";
import { overtakenAt, secondsRun, wasLeftRunning, type TimerRun } from "@hr/rules/timesheets/timer";
import { isWriteOf, type QueuedWrite } from "../../../sync/queued-write.ts";
import { startTimerCommand, stopTimerCommand, type TimerStop } from "../commands.ts";

export interface Run extends TimerRun {
  projectName: string | null;
  taskId: string | null;
  taskName: string | null;
  refusedStop?: QueuedWrite<TimerStop>;
}

type StoredRun = Omit<Run, "startedAt"> & { startedAt: string };

/** The runs as they will be once the queue has been sent. One whose stop was refused has not ended. */
export function withQueuedRuns(stored: StoredRun[], writes: QueuedWrite[]): Run[] {
  const started = writes
    .filter((write) => isWriteOf(startTimerCommand, write))
    .map(({ payload }) => ({ ...payload, seconds: null }))
    .filter(({ id }) => !stored.some((run) => run.id === id));
  const stops = writes.filter((write) => isWriteOf(stopTimerCommand, write));

  return [...stored, ...started].map((known) => {
    const run = { ...known, startedAt: new Date(known.startedAt) };
    const stop = stops.find(({ payload }) => payload.id === run.id);
    if (!stop || run.seconds !== null) return run;
    if (stop.state === "refused") return { ...run, refusedStop: stop };
    const { typed, discarded, stoppedAt } = stop.payload;
    return { ...run, seconds: typed || discarded ? 0 : secondsRun(run, new Date(stoppedAt)) };
  });
}

export function unbookedRuns(runs: Run[]): Run[] {
  return runs.filter(({ seconds }) => seconds === null);
}

/** Whether stopping the run now would simply book it. Any other that is not booked waits for its owner's word. */
export function isTicking(run: Run, runs: Run[], now: { at: Date; date: CalendarDate }): boolean {
  return run.seconds === null && !run.refusedStop && !overtakenAt(run, runs) && !wasLeftRunning(run, now);
}
