import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { checkBookable } from "@hr/rules/timesheets/bookable";
import { checkEntryMayChange, checkTimeEntry } from "@hr/rules/timesheets/time-entry";
import { graphql } from "../../api/graphql.ts";
import { Outage } from "../../api/outage.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { useQueue, useQueuedWrites, useWrites } from "../../sync/queue-context.ts";
import { entryCommand, type EntryChange } from "./commands.ts";
import { barriersOf, WEEK, withQueuedWrites, type Entry, type StoredWeek, type Week } from "./week.ts";

export const TIMESHEET_WEEK = graphql(
  `
    query TimesheetWeek($weekStart: Date!) {
      timesheetWeek(weekStart: $weekStart) {
        ...Week
      }
    }
  `,
  [WEEK],
);

export type EntryDraft = Omit<EntryChange, "editedFrom" | "removed"> & Pick<Entry, "taskId" | "taskName">;

export interface OwnWeek extends Week {
  /** False when the server is out of reach and this device has never seen the week. It takes hours all the same. */
  known: boolean;
  /** Both apply the server's rules at once, and resolve when the write is on the device's disk. */
  save: (entry: EntryDraft) => Promise<void>;
  remove: (entry: EntryDraft) => Promise<void>;
}

function emptyWeek(weekStart: CalendarDate): StoredWeek {
  return {
    id: null,
    weekStart,
    status: "draft",
    everSubmitted: false,
    returnReason: null,
    entries: [],
    archivedProjectIds: [],
    othersProjectIds: [],
    archivedTaskIds: [],
    timerRuns: [],
  };
}

/** The member's week that holds this date, with the writes that are still in the queue. It is empty while it loads. */
export function useWeek(date: CalendarDate): { week: OwnWeek; query: Loading<OwnWeek> } {
  const weekStart = weekOf(date).start;
  const queue = useQueue();
  const writes = useQueuedWrites(entryCommand);
  const query = useApiQuery(TIMESHEET_WEEK, { weekStart });
  const stored = query.data?.timesheetWeek ?? emptyWeek(weekStart);
  const week = withQueuedWrites(stored, useWrites());

  async function write(entry: EntryDraft, removed: boolean): Promise<void> {
    const storedRevision = stored.entries.find(({ id }) => id === entry.id)?.revision ?? null;
    const earlier = writes.filter(({ payload }) => payload.id === entry.id);
    const refused = earlier.find(({ state }) => state === "refused");
    if (!refused) {
      const editedFrom = week.entries.find(({ id }) => id === entry.id)?.revision ?? null;
      await queue.add(entryCommand, { ...entry, removed, editedFrom });
      return;
    }

    // This write takes the place of the refused one, and of those that waited behind it.
    const fixed = parseInput(entryCommand.payload, { ...entry, removed, editedFrom: storedRevision });
    const waiting = earlier[earlier.indexOf(refused) + 1];
    if (waiting) await queue.discard(waiting.id);
    await queue.resend(refused, fixed);
  }

  async function save(entry: EntryDraft): Promise<void> {
    checkTimeEntry(entry, week);
    checkBookable(
      entry,
      stored.entries.find(({ id }) => id === entry.id),
      barriersOf(entry, week),
    );
    await write(entry, false);
  }

  async function remove(entry: EntryDraft): Promise<void> {
    // Hours that never reached the server can be dropped from a locked week too.
    if (stored.entries.some(({ id }) => id === entry.id)) checkEntryMayChange(entry.id, week);
    await write(entry, true);
  }

  const known = query.data !== undefined;
  const usable = known || query.isPaused || query.error instanceof Outage;
  const ownWeek = { ...week, known, save, remove };
  return { week: ownWeek, query: { ...query, data: usable ? ownWeek : undefined } };
}
