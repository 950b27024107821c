import { parseInput } from "@hr/rules/input/parse-input";
import { checkBookable } from "@hr/rules/timesheets/bookable";
import { begunEntry, checkTimeEntry, type DatedMinutes } from "@hr/rules/timesheets/time-entry";
import { minutesToBook, secondsRun } from "@hr/rules/timesheets/timer";
import { useQueue } from "../../../sync/queue-context.ts";
import { stopTimerCommand, type EntryChange, type TimerStop } from "../commands.ts";
import { lineOf, type Line } from "../lines.ts";
import { barriersOf, type Week } from "../week.ts";
import type { Run } from "./runs.ts";

type Hours = Line & DatedMinutes;

/** Each applies the server's rules at once, and resolves when the write is on the device's disk. */
interface EndRun {
  /** Books what the timer measured, and gives the minutes that this adds. */
  stop: (run: Run, at: Date) => Promise<number>;
  /** Books these hours in place of what it measured. */
  book: (run: Run, hours: Hours) => Promise<void>;
  discard: (run: Run) => Promise<void>;
}

/** The ways to end a run whose hours go to this week. */
export function useEndRun(week: Week): EndRun {
  const queue = useQueue();

  function entryWith(hours: Hours, run: Run): EntryChange {
    const begun = begunEntry(week.entries, hours);
    const entry = begun ? { ...begun, minutes: begun.minutes + hours.minutes } : { ...hours, id: run.id, note: "" };
    checkTimeEntry(entry, week);
    checkBookable(entry, undefined, barriersOf(entry, week));
    return { ...entry, editedFrom: begun?.revision ?? null, removed: false };
  }

  async function end({ id, date, refusedStop }: Run, details: Partial<TimerStop>): Promise<void> {
    const stop = {
      id,
      date,
      stoppedAt: new Date().toISOString(),
      typed: null,
      discarded: false,
      entry: null,
      ...details,
    };
    if (refusedStop) await queue.resend(refusedStop, parseInput(stopTimerCommand.payload, stop));
    else await queue.add(stopTimerCommand, stop);
  }

  return {
    async stop(run, at) {
      const minutes = minutesToBook({ ...run, seconds: secondsRun(run, at) }, week.timerRuns);
      const entry = minutes > 0 ? entryWith({ ...lineOf(run), date: run.date, minutes }, run) : null;
      await end(run, { stoppedAt: at.toISOString(), entry });
      return minutes;
    },
    async book(run, hours) {
      // By themselves too, or no hours at all would pass as an addition to those of an entry.
      checkTimeEntry({ ...hours, id: run.id }, week);
      await end(run, { date: hours.date, typed: hours, entry: entryWith(hours, run) });
    },
    discard: (run) => end(run, { discarded: true }),
  };
}
