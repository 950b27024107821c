import { timeEntryInput } from "@hr/rules/timesheets/time-entry";
import { z } from "zod";
import { graphql } from "../../api/graphql.ts";
import { defineCommand } from "../../sync/command.ts";

const SAVE_TIME_ENTRY = graphql(`
  mutation SaveTimeEntry($write: WriteInput!, $input: TimeEntryInput!) {
    saveTimeEntry(write: $write, input: $input)
  }
`);

const REMOVE_TIME_ENTRY = graphql(`
  mutation RemoveTimeEntry($write: WriteInput!, $id: Id!, $date: Date!, $editedFrom: Id) {
    removeTimeEntry(write: $write, id: $id, date: $date, editedFrom: $editedFrom)
  }
`);

/** The names travel with the entry so that it can be shown before the server has it. */
const entryChange = timeEntryInput.extend({
  projectName: z.string().nullable(),
  tripDestination: z.string().nullable(),
  removed: z.boolean(),
});
export type EntryChange = z.output<typeof entryChange>;

/** Saving and removing are one command, so that a refused save can be fixed into a removal. */
export const entryCommand = defineCommand("timeEntry.1", entryChange, (change) => {
  const { id, date, editedFrom, minutes, removed } = change;
  return {
    topics: ["timesheet"],
    changes: id,
    path: removed ? undefined : `/timesheet/entry?id=${id}&date=${date}`,
    send: (api, write) =>
      removed
        ? api.request(REMOVE_TIME_ENTRY, { write, id, date, editedFrom })
        : api.request(SAVE_TIME_ENTRY, { write, input: timeEntryInput.parse(change) }),
    describe(format) {
      const hours = `${format.duration(minutes)}, ${format.date(date)}`;
      return removed
        ? { en: `Timesheet: remove ${hours}`, it: `Foglio ore: rimozione di ${hours}` }
        : { en: `Timesheet: ${hours}`, it: `Foglio ore: ${hours}` };
    },
  };
});

export const timesheetsCommands = [entryCommand];
