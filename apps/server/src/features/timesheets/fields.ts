import { parseInput } from "@hr/rules/input/parse-input";
import { ENTRY_KINDS, timeEntryInput } from "@hr/rules/timesheets/time-entry";
import { WEEK_STATUSES } from "@hr/rules/timesheets/week-lifecycle";
import { asMember, asQueuedWrite } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { loadWeek } from "./queries.ts";
import { saveTimeEntry } from "./save-time-entry.ts";
import { submitWeek } from "./submit-week.ts";

const EntryKindType = builder.enumType("EntryKind", { values: ENTRY_KINDS });
const WeekStatusType = builder.enumType("WeekStatus", { values: WEEK_STATUSES });

const TimeEntryType = builder.simpleObject("TimeEntry", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    revision: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    projectId: t.field({ type: "Id", nullable: true }),
    minutes: t.int(),
    billable: t.boolean(),
    kind: t.field({ type: EntryKindType }),
    note: t.string(),
  }),
});

const WeekType = builder.simpleObject("TimesheetWeek", {
  fields: (t) => ({ status: t.field({ type: WeekStatusType }), entries: t.field({ type: [TimeEntryType] }) }),
});

const TimeEntryInput = builder.inputType("TimeEntryInput", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    editedFrom: t.field({
      type: "Id",
      required: false,
      description: "The revision that was edited; null for a new entry.",
    }),
    date: t.field({ type: "Date" }),
    projectId: t.field({ type: "Id", required: false }),
    minutes: t.int(),
    billable: t.boolean({ defaultValue: false }),
    kind: t.field({ type: EntryKindType, defaultValue: "work" }),
    note: t.string({ defaultValue: "" }),
  }),
});

builder.queryField("timesheetWeek", (t) =>
  t.field({
    type: WeekType,
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => loadWeek(context, weekStart)),
  }),
);

builder.mutationFields((t) => ({
  saveTimeEntry: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), input: t.arg({ type: TimeEntryInput }) },
    resolve: (_, { write, input }, request) =>
      asQueuedWrite(request, write, (context) => saveTimeEntry(context, parseInput(timeEntryInput, input), write.id)),
  }),
  submitWeek: t.field({
    type: "Id",
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => submitWeek(context, weekStart)),
  }),
}));
