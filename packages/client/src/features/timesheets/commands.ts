import { dateField, idField } from "@hr/rules/input/fields";
import { timeEntryInput } from "@hr/rules/timesheets/time-entry";
import { timerStartInput, typedRunInput } from "@hr/rules/timesheets/timer-input";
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

const START_TIMER = graphql(`
  mutation StartTimer($write: WriteInput!, $input: TimerStartInput!) {
    startTimer(write: $write, input: $input)
  }
`);

const STOP_TIMER = graphql(`
  mutation StopTimer($write: WriteInput!, $id: Id!, $stoppedAt: Instant!, $typed: TypedRunInput, $editedFrom: Id) {
    stopTimer(write: $write, id: $id, stoppedAt: $stoppedAt, typed: $typed, editedFrom: $editedFrom)
  }
`);

const DISCARD_TIMER = graphql(`
  mutation DiscardTimer($write: WriteInput!, $id: Id!) {
    discardTimer(write: $write, id: $id)
  }
`);

/** The names travel with the entry so that it can be shown before the server has it. */
const entryChange = timeEntryInput.extend({
  projectName: z.string().nullable(),
  taskName: z.string().nullish(),
  tripDestination: z.string().nullable(),
  removed: z.boolean(),
});
export type EntryChange = z.output<typeof entryChange>;

/** Saving and removing are one command, so that a refused save can be fixed into a removal. */
export const entryCommand = defineCommand(
  "timeEntry.2",
  entryChange,
  (change) => {
    const { id, date, editedFrom, minutes, removed } = change;
    return {
      changes: id,
      topics: ["timesheet"],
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
  },
  { "timeEntry.1": entryChange.omit({ taskId: true, taskName: true }) },
);

const timerStart = timerStartInput.extend({
  startedAt: z.iso.datetime(),
  date: dateField,
  projectName: z.string().nullable(),
  taskName: z.string().nullable(),
});

export const startTimerCommand = defineCommand("startTimer.1", timerStart, ({ startedAt, ...run }) => ({
  changes: run.id,
  topics: ["timesheet"],
  send: (api, write) => api.request(START_TIMER, { write, input: { ...timerStartInput.parse(run), startedAt } }),
  describe: ({ moment }) => ({ en: `Timer started, ${moment(startedAt)}`, it: `Timer avviato, ${moment(startedAt)}` }),
}));

const timerStop = z.object({
  id: idField,
  /** The day that gets the hours. */
  date: dateField,
  stoppedAt: z.iso.datetime(),
  typed: typedRunInput.nullable(),
  discarded: z.boolean(),
  /** The entry as the stop will leave it, to be shown until then. The server works it out again. */
  entry: entryChange.nullable(),
});
export type TimerStop = z.output<typeof timerStop>;

/** Stopping and discarding are one command, so that a refused stop can be fixed into either. */
export const stopTimerCommand = defineCommand(
  "stopTimer.1",
  timerStop,
  ({ id, stoppedAt, typed, discarded, entry }) => ({
    changes: id,
    topics: ["timesheet"],
    path: "/timesheet",
    send: (api, write) =>
      discarded
        ? api.request(DISCARD_TIMER, { write, id })
        : api.request(STOP_TIMER, { write, id, stoppedAt, typed, editedFrom: entry?.editedFrom }),
    describe: ({ moment }) =>
      discarded
        ? { en: `Timer discarded, ${moment(stoppedAt)}`, it: `Timer scartato, ${moment(stoppedAt)}` }
        : { en: `Timer stopped, ${moment(stoppedAt)}`, it: `Timer fermato, ${moment(stoppedAt)}` },
  }),
);

export const timesheetsCommands = [entryCommand, startTimerCommand, stopTimerCommand];
