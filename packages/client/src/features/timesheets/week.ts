import { weekOf } from "@hr/rules/calendar/dates";
import type { Barriers } from "@hr/rules/timesheets/bookable";
import { keepsTask } from "@hr/rules/timesheets/time-entry";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { isWriteOf, type QueuedWrite } from "../../sync/queued-write.ts";
import { entryCommand, stopTimerCommand, type EntryChange } from "./commands.ts";
import { withQueuedRuns, type Run } from "./timer/runs.ts";

export const WEEK = graphql(`
  fragment Week on TimesheetWeek {
    id
    weekStart
    status
    everSubmitted
    returnReason
    archivedProjectIds
    othersProjectIds
    archivedTaskIds
    timerRuns {
      id
      date
      projectId
      projectName
      taskId
      taskName
      billable
      startedAt
      seconds
    }
    entries {
      id
      revision
      date
      projectId
      projectName
      taskId
      taskName
      tripId
      tripDestination
      minutes
      billable
      kind
      note
      source
    }
  }
`);

export const TIMESHEET_DAY = graphql(`
  fragment TimesheetDay on TimesheetDay {
    date
    holiday
    expectedMinutes
    leaveMinutes
    countedMinutes
    creditedMinutes
  }
`);

export type StoredWeek = ResultOf<typeof WEEK>;

export type Entry = StoredWeek["entries"][number] & {
  /** The write that has yet to bring the entry to the server, or that was refused. */
  write?: QueuedWrite;
};

export type Week = Omit<StoredWeek, "entries" | "timerRuns"> & { entries: Entry[]; timerRuns: Run[] };

type Target = Pick<Entry, "projectId" | "taskId">;

/** The week knows these only of what it has hours on. The pickers offer nothing else that is barred. */
export function barriersOf({ projectId, taskId }: Target, week: Week): Barriers {
  return {
    isProjectArchived: projectId !== null && week.archivedProjectIds.includes(projectId),
    isForOthersOnly: projectId !== null && week.othersProjectIds.includes(projectId),
    isTaskArchived: taskId !== null && week.archivedTaskIds.includes(taskId),
  };
}

export function takesHours(target: Target, week: Week): boolean {
  return !Object.values(barriersOf(target, week)).includes(true);
}

/** The week as it will be once the queue has been sent. */
export function withQueuedWrites(stored: StoredWeek, writes: QueuedWrite[]): Week {
  const entries = new Map<string, Entry>(stored.entries.map((entry) => [entry.id, entry]));
  for (const write of writes) {
    const change = entryChangeOf(write);
    if (!change || weekOf(change.date).start !== stored.weekStart) continue;

    const { id, removed } = change;
    const refused = writes.find((other) => other.state === "refused" && entryChangeOf(other)?.id === id);
    const before = entries.get(id);
    const { taskId = null, taskName = null } = before && keepsTask(change, before) ? before : change;
    const entry = { ...change, taskId, taskName, revision: write.id, write: refused ?? write };
    if (!removed) entries.set(id, { ...entry, source: "manual" });
    else if (!refused) entries.delete(id);
  }
  return { ...stored, entries: [...entries.values()], timerRuns: withQueuedRuns(stored.timerRuns, writes) };
}

/** A refused stop is shown at the timer, where it can be fixed, and not as an entry. */
function entryChangeOf(write: QueuedWrite): EntryChange | null {
  if (isWriteOf(entryCommand, write)) return write.payload;
  return isWriteOf(stopTimerCommand, write) && write.state !== "refused" ? write.payload.entry : null;
}
