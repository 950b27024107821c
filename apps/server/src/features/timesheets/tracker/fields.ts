import { parseInput } from "@hr/rules/input/parse-input";
import { TRACKER_SERVICES, trackerInput } from "@hr/rules/timesheets/tracker";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { disconnectTracker } from "./disconnect-tracker.ts";
import { importTrackerWeek } from "./import-week.ts";
import { previewTrackerWeek } from "./preview-week.ts";
import { saveTracker } from "./save-tracker.ts";
import { loadTrackerSettings } from "./settings.ts";
import { requestPull } from "./start-pull.ts";
import { tryTracker } from "./try-tracker.ts";

const ServiceType = builder.enumType("TrackerService", { values: TRACKER_SERVICES });
const PullStateType = builder.enumType("TrackerPullState", { values: ["running", "ready", "failed"] as const });

const PullType = builder.simpleObject("TrackerPull", {
  description: "One reading of a week from the time tracker.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    state: t.field({ type: PullStateType }),
    requestedAt: t.field({ type: "Instant" }),
    refusal: t.string({ nullable: true, description: "Why it failed: a code and its values, as JSON." }),
  }),
});

const TrackerType = builder.simpleObject("TimeTracker", {
  fields: (t) => ({
    service: t.field({ type: ServiceType }),
    address: t.string(),
    workspace: t.string(),
    nightly: t.boolean(),
    lastPull: t.field({ type: PullType, nullable: true }),
  }),
});

const LineType = builder.simpleObject("ImportedLine", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    projectName: t.string({ nullable: true }),
    billable: t.boolean(),
    minutes: t.int(),
    note: t.string(),
  }),
});

const PreviewType = builder.simpleObject("TrackerPreview", {
  fields: (t) => ({
    pull: t.field({ type: PullType }),
    lines: t.field({ type: [LineType] }),
    replacedMinutes: t.int({ description: "Imported earlier." }),
    keptMinutes: t.int({ description: "Typed by hand, or from a file." }),
    changes: t.boolean(),
    problems: t.stringList({ description: "What blocks it: each a code and its values, as JSON." }),
  }),
});

const TrialType = builder.simpleObject("TrackerTrial", { fields: (t) => ({ entries: t.int(), people: t.int() }) });

const TrackerInputType = builder.inputType("TrackerInput", {
  fields: (t) => ({
    service: t.field({ type: ServiceType }),
    address: t.string({ defaultValue: "" }),
    workspace: t.string({ defaultValue: "" }),
    token: t.string({ defaultValue: "", description: "Empty to keep the stored one." }),
    nightly: t.boolean({ defaultValue: false }),
  }),
});

builder.queryFields((t) => ({
  timeTracker: t.field({
    type: TrackerType,
    nullable: true,
    resolve: (_, _args, request) => asMember(request, loadTrackerSettings),
  }),
  trackerPreview: t.field({
    type: PreviewType,
    nullable: true,
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => previewTrackerWeek(context, weekStart)),
  }),
}));

builder.mutationFields((t) => ({
  tryTracker: t.field({
    type: TrialType,
    args: { input: t.arg({ type: TrackerInputType }) },
    resolve: (_, { input }, request) => tryTracker(request, parseInput(trackerInput, input)),
  }),
  saveTracker: t.boolean({
    args: { input: t.arg({ type: TrackerInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveTracker(context, parseInput(trackerInput, input))),
  }),
  disconnectTracker: t.boolean({ resolve: (_, _args, request) => asMember(request, disconnectTracker) }),
  pullTrackerWeek: t.boolean({
    description: "Starts a reading for `trackerPreview`. False if no tracker is connected.",
    args: { weekStart: t.arg({ type: "Date" }), again: t.arg.boolean({ defaultValue: false }) },
    resolve: (_, { weekStart, again }, request) =>
      asMember(request, (context) => requestPull(context, weekStart, again)),
  }),
  importTrackerWeek: t.int({
    description: "Gives the minutes that were imported.",
    args: { weekStart: t.arg({ type: "Date" }), pullId: t.arg({ type: "Id" }) },
    resolve: (_, { weekStart, pullId }, request) =>
      asMember(request, (context) => importTrackerWeek(context, weekStart, pullId)),
  }),
}));
