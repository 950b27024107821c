import { ENTRY_KINDS, ENTRY_SOURCES } from "@hr/rules/timesheets/time-entry";
import { WEEK_STATUSES } from "@hr/rules/timesheets/week-lifecycle";
import { builder } from "../../graphql/builder.ts";

const EntryKindType = builder.enumType("EntryKind", { values: ENTRY_KINDS });
const EntrySourceType = builder.enumType("EntrySource", { values: ENTRY_SOURCES });
export const WeekStatusType = builder.enumType("WeekStatus", { values: WEEK_STATUSES });

const TimeEntryType = builder.simpleObject("TimeEntry", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    revision: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    taskId: t.field({ type: "Id", nullable: true }),
    taskName: t.string({ nullable: true }),
    tripId: t.field({ type: "Id", nullable: true }),
    tripDestination: t.string({ nullable: true }),
    minutes: t.int(),
    billable: t.boolean(),
    kind: t.field({ type: EntryKindType }),
    note: t.string(),
    source: t.field({ type: EntrySourceType }),
  }),
});

const TimerRunType = builder.simpleObject("TimerRun", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    date: t.field({ type: "Date", description: "The day on which it started, at the person's site." }),
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    taskId: t.field({ type: "Id", nullable: true }),
    taskName: t.string({ nullable: true }),
    billable: t.boolean(),
    startedAt: t.field({ type: "Instant" }),
    seconds: t.int({
      nullable: true,
      description: "Null while it runs. Zero if it was discarded, or if hours were typed in its place.",
    }),
  }),
});

export const WeekType = builder.simpleObject("TimesheetWeek", {
  fields: (t) => ({
    id: t.field({ type: "Id", nullable: true, description: "Null until something is stored for the week." }),
    weekStart: t.field({ type: "Date" }),
    status: t.field({ type: WeekStatusType }),
    everSubmitted: t.boolean(),
    returnReason: t.string({ nullable: true, description: "Why HR returned the week to draft." }),
    entries: t.field({ type: [TimeEntryType] }),
    archivedProjectIds: t.field({ type: ["Id"], description: "The projects of its entries that take no new hours." }),
    othersProjectIds: t.field({
      type: ["Id"],
      description: "The projects of its entries whose members are other people.",
    }),
    archivedTaskIds: t.field({ type: ["Id"], description: "The tasks of its entries that take no new hours." }),
    timerRuns: t.field({
      type: [TimerRunType],
      description: "The week's, and those of any week that still run. Empty in a review.",
    }),
  }),
});

export const DayType = builder.simpleObject("TimesheetDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    holiday: t.string({ nullable: true }),
    expectedMinutes: t.int(),
    leaveMinutes: t.int(),
    workedMinutes: t.int({ description: "Clocked or credited." }),
    countedMinutes: t.int({ description: "What counts of that. An unpaid break does not." }),
    creditedMinutes: t.int(),
  }),
});

const LineType = builder.simpleObject("TimesheetLine", {
  fields: (t) => ({
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    taskId: t.field({ type: "Id", nullable: true }),
    taskName: t.string({ nullable: true }),
    billable: t.boolean(),
    kind: t.field({ type: EntryKindType }),
  }),
});

export const HintsType = builder.simpleObject("TimesheetHints", {
  fields: (t) => ({
    days: t.field({ type: [DayType] }),
    usualLines: t.field({ type: [LineType], description: "What the person last booked hours on." }),
  }),
});

export const ReviewType = builder.simpleObject("TimesheetReview", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    memberName: t.string(),
    isPart: t.boolean({
      description: "The caller is a project lead, and gets only their projects' hours and no days.",
    }),
    week: t.field({ type: WeekType }),
    days: t.field({ type: [DayType] }),
  }),
});

export const TripForHoursType = builder.simpleObject("TripForHours", {
  fields: (t) => ({
    destination: t.string(),
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    projectCustomerId: t.field({ type: "Id", nullable: true }),
  }),
});

export const TimeEntryInputType = builder.inputType("TimeEntryInput", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    editedFrom: t.field({
      type: "Id",
      required: false,
      description: "The revision that was edited; null for a new entry.",
    }),
    date: t.field({ type: "Date" }),
    projectId: t.field({ type: "Id", required: false, description: "Without one, a trip's hours take its project." }),
    taskId: t.field({
      type: "Id",
      required: false,
      description: "If left out, an entry keeps its task while it keeps its project.",
    }),
    tripId: t.field({ type: "Id", required: false }),
    minutes: t.int(),
    billable: t.boolean({ defaultValue: false }),
    kind: t.field({ type: EntryKindType, defaultValue: "work" }),
    note: t.string({ defaultValue: "" }),
  }),
});
