import { parseInput } from "@hr/rules/input/parse-input";
import { timeEntryInput } from "@hr/rules/timesheets/time-entry";
import { weekReturnInput } from "@hr/rules/timesheets/week-lifecycle";
import { asMember, asQueuedWrite } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { copyLastWeek } from "./copy-last-week.ts";
import { fillFromPunches } from "./fill-from-punches.ts";
import { loadOwnTrip } from "./own-trip.ts";
import { loadOwnWeek } from "./queries.ts";
import { removeTimeEntry } from "./remove-time-entry.ts";
import { reopenWeek } from "./reopen-week.ts";
import { returnWeek } from "./return-week.ts";
import { loadWeekReview } from "./review-week.ts";
import { saveTimeEntry } from "./save-time-entry.ts";
import { submitWeek } from "./submit-week.ts";
import { HintsType, ReviewType, TimeEntryInputType, TripForHoursType, WeekType } from "./types.ts";
import { loadWeekHints } from "./week-hints.ts";
import "./import/fields.ts";
import "./team/fields.ts";
import "./timer/fields.ts";
import "./tracker/fields.ts";

builder.queryFields((t) => ({
  timesheetWeek: t.field({
    type: WeekType,
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => loadOwnWeek(context, weekStart)),
  }),
  timesheetHints: t.field({
    type: HintsType,
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => loadWeekHints(context, weekStart)),
  }),
  timesheetReview: t.field({
    type: ReviewType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadWeekReview(context, id)),
  }),
  tripForHours: t.field({
    type: TripForHoursType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadOwnTrip(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  saveTimeEntry: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), input: t.arg({ type: TimeEntryInputType }) },
    resolve: (_, { write, input }, request) =>
      asQueuedWrite(request, write, (context) => saveTimeEntry(context, parseInput(timeEntryInput, input), write.id)),
  }),
  removeTimeEntry: t.field({
    type: "Id",
    args: {
      write: t.arg({ type: WriteInput }),
      id: t.arg({ type: "Id" }),
      date: t.arg({ type: "Date" }),
      editedFrom: t.arg({ type: "Id", required: false }),
    },
    resolve: (_, { write, ...entry }, request) =>
      asQueuedWrite(request, write, (context) => removeTimeEntry(context, entry)),
  }),
  copyLastWeek: t.int({
    description: "Gives the minutes that were added.",
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => copyLastWeek(context, weekStart)),
  }),
  fillFromPunches: t.int({
    description: "Gives the minutes that were added.",
    args: {
      weekStart: t.arg({ type: "Date" }),
      projectId: t.arg({ type: "Id", required: false }),
      taskId: t.arg({ type: "Id", required: false }),
      billable: t.arg.boolean({ defaultValue: false }),
    },
    resolve: (_, { weekStart, projectId = null, taskId = null, billable }, request) =>
      asMember(request, (context) => fillFromPunches(context, weekStart, { projectId, taskId, billable })),
  }),
  submitWeek: t.field({
    type: "Id",
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => submitWeek(context, weekStart)),
  }),
  reopenWeek: t.field({
    type: "Id",
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => reopenWeek(context, weekStart)),
  }),
  returnWeek: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) => returnWeek(context, parseInput(weekReturnInput, args))),
  }),
}));
