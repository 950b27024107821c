import { weekOf } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import type { QueuedWrite } from "../../sync/queued-write.ts";
import type { EntryChange } from "./commands.ts";

export const WEEK = graphql(`
  fragment Week on TimesheetWeek {
    id
    weekStart
    status
    everSubmitted
    returnReason
    archivedProjectIds
    entries {
      id
      revision
      date
      projectId
      projectName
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
  write?: QueuedWrite<EntryChange>;
};

export type Week = Omit<StoredWeek, "entries"> & { entries: Entry[] };

export function takesHours({ projectId }: Pick<Entry, "projectId">, { archivedProjectIds }: Week): boolean {
  return projectId === null || !archivedProjectIds.includes(projectId);
}

/** The week as it will be once the queue has been sent. */
export function withQueuedWrites(stored: StoredWeek, writes: QueuedWrite<EntryChange>[]): Week {
  const entries = new Map<string, Entry>(stored.entries.map((entry) => [entry.id, entry]));
  for (const write of writes) {
    const { id, date, removed } = write.payload;
    if (weekOf(date).start !== stored.weekStart) continue;

    const refused = writes.find(({ payload, state }) => payload.id === id && state === "refused");
    if (!removed) entries.set(id, { ...write.payload, revision: write.id, source: "manual", write: refused ?? write });
    else if (!refused) entries.delete(id);
  }
  return { ...stored, entries: [...entries.values()] };
}
