import { parseInput } from "@hr/rules/input/parse-input";
import { timerStartInput, typedRunInput } from "@hr/rules/timesheets/timer-input";
import { asQueuedWrite } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { WriteInput } from "../../../graphql/common-types.ts";
import { discardTimer } from "./discard-timer.ts";
import { startTimer } from "./start-timer.ts";
import { stopTimer } from "./stop-timer.ts";

const StartInput = builder.inputType("TimerStartInput", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    startedAt: t.field({ type: "Instant" }),
    projectId: t.field({ type: "Id", required: false }),
    taskId: t.field({ type: "Id", required: false }),
    billable: t.boolean({ defaultValue: false }),
  }),
});

const TypedRunInput = builder.inputType("TypedRunInput", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    minutes: t.int(),
    projectId: t.field({ type: "Id", required: false }),
    taskId: t.field({ type: "Id", required: false }),
    billable: t.boolean({ defaultValue: false }),
  }),
});

builder.mutationFields((t) => ({
  startTimer: t.field({
    type: "Id",
    description: "It stops no other run. To switch project, call `stopTimer` first.",
    args: { write: t.arg({ type: WriteInput }), input: t.arg({ type: StartInput }) },
    resolve: (_, { write, input }, request) =>
      asQueuedWrite(request, write, (context) =>
        startTimer(context, parseInput(timerStartInput, input), input.startedAt),
      ),
  }),
  stopTimer: t.field({
    type: "Id",
    args: {
      write: t.arg({ type: WriteInput }),
      id: t.arg({ type: "Id" }),
      stoppedAt: t.arg({ type: "Instant" }),
      typed: t.arg({
        type: TypedRunInput,
        required: false,
        description: "What to book in place of the measured time. A timer that was left running needs it.",
      }),
      editedFrom: t.arg({
        type: "Id",
        required: false,
        description:
          "The revision of the entry that the hours are added to. If it is current, the write's id follows it.",
      }),
    },
    resolve: (_, { write, id, stoppedAt, typed = null, editedFrom = null }, request) =>
      asQueuedWrite(request, write, (context) =>
        stopTimer(context, { id, stoppedAt, editedFrom, typed: typed && parseInput(typedRunInput, typed) }, write.id),
      ),
  }),
  discardTimer: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), id: t.arg({ type: "Id" }) },
    resolve: (_, { write, id }, request) => asQueuedWrite(request, write, (context) => discardTimer(context, id)),
  }),
}));
