import { addDays } from "@hr/rules/calendar/dates";
import { dateAtOffset } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkBillable, isOrdinaryWork, isSameLine } from "@hr/rules/timesheets/time-entry";
import { isWeekOpen } from "@hr/rules/timesheets/week-lifecycle";
import { useState } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useDevice } from "../../../device/device-context.ts";
import { useMinute, useSiteOffset, useToday } from "../../../session/use-site-clock.ts";
import { useQueue, useWrites } from "../../../sync/queue-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { startTimerCommand } from "../commands.ts";
import { distinctLines, keyOf, lineOf, type Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import { useWeekHints } from "../use-week-hints.ts";
import { TIMESHEET_WEEK, useWeek, type OwnWeek } from "../use-week.ts";
import { takesHours, withQueuedWrites, type Week } from "../week.ts";
import { isTicking, unbookedRuns, type Run } from "./runs.ts";
import { useTimerText } from "./text.ts";
import { useEndRun } from "./use-end-run.ts";

const RECENT_LINES = 5;

/** A run that is not booked until its owner says how. */
export interface RunQuestion {
  run: Run;
  /** Why the week did not take it as it was measured. */
  refusal?: Refusal;
}

interface Timer {
  runs: Run[];
  ticking: Run | undefined;
  /** False while this week loads, and once it is submitted. */
  canStart: boolean;
  recentLines: Line[];
  question: RunQuestion | null;
  closeQuestion: () => void;
  /** Stops the run that is ticking first, unless it is on this very line. */
  start: (line: Line) => Promise<void>;
  stop: (run: Run) => Promise<void>;
  discard: (run: Run) => Promise<void>;
}

export function useTimer(): Timer {
  const t = useTimerText();
  const words = useTimesheetsText();
  const format = useFormat();
  const queue = useQueue();
  const { newId, haptics } = useDevice();
  const offsetOf = useSiteOffset();
  const today = useToday();
  const minute = useMinute();
  const { week, query } = useWeek(today);
  const { usualLines } = useWeekHints(today);
  const runs = useRuns(week);
  const endRun = useEndRun(week);
  const [asked, ask] = useState<RunQuestion | null>(null);
  // The question ends by itself if another device books the run.
  const askedRun = unbookedRuns(runs).find(({ id }) => id === asked?.run.id);

  const dateOf = (at: Date): string => dateAtOffset(at, offsetOf(at));
  const tickingAt = (at: Date): Run | undefined => runs.find((run) => isTicking(run, runs, { at, date: dateOf(at) }));

  /** Gives the refusal, if the week does not take the run. */
  async function book(run: Run, at: Date): Promise<Refusal | null> {
    try {
      const minutes = await endRun.stop(run, at);
      showToast(minutes > 0 ? words("added", { duration: format.duration(minutes) }) : t("addsUp"));
      return null;
    } catch (failure) {
      if (failure instanceof Refusal) return failure;
      throw failure;
    }
  }

  return {
    runs,
    ticking: tickingAt(minute),
    canStart: query.data !== undefined && isWeekOpen(week.status),
    recentLines: recentLines(week, usualLines.map(lineOf)),
    question: askedRun ? { ...asked, run: askedRun } : null,
    closeQuestion: () => ask(null),
    async start(line) {
      const at = new Date();
      const earlier = tickingAt(at);
      if (earlier && isSameLine(earlier, line)) return;
      checkBillable(line);
      // If the week does not take the earlier run, it stays in the list until its owner has time for it.
      if (earlier) await book(earlier, at);
      await queue.add(startTimerCommand, { ...line, id: newId(), date: dateOf(at), startedAt: at.toISOString() });
      haptics.confirm();
    },
    async stop(run) {
      const at = new Date();
      // A phone that has just woken may still show the run as it was the night before.
      if (tickingAt(at)?.id !== run.id) return ask({ run });
      const refusal = await book(run, at);
      return refusal ? ask({ run, refusal }) : haptics.confirm();
    },
    discard: endRun.discard,
  };
}

/** Offline in a new week, only last week's saved copy knows of a timer that is still running. */
function useRuns(week: OwnWeek): Run[] {
  const writes = useWrites();
  const lastWeek = useApiQuery(TIMESHEET_WEEK, { weekStart: addDays(week.weekStart, -7) }, { enabled: false }).data;
  return week.known || !lastWeek ? week.timerRuns : withQueuedWrites(lastWeek.timesheetWeek, writes).timerRuns;
}

/** The lines last worked on. They are in order of name, so that none moves when another is tapped. */
function recentLines(week: Week, usualLines: Line[]): Line[] {
  const thisWeek = [...week.entries, ...week.timerRuns].sort((a, b) => a.date.localeCompare(b.date));
  const latestFirst = [...usualLines, ...thisWeek.map(lineOf)]
    .filter((line) => line.projectId !== null && isOrdinaryWork(line) && takesHours(line, week))
    .reverse();
  const recentKeys = [...new Set(latestFirst.map(keyOf))].slice(0, RECENT_LINES);
  return distinctLines(latestFirst.filter((line) => recentKeys.includes(keyOf(line))));
}
