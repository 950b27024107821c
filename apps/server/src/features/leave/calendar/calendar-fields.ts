import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { tableType } from "../../../graphql/tables.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { shownAbsences, type AbsentPerson } from "./absences.ts";
import { createCalendarFeed, loadFeedAddress, revokeCalendarFeed } from "./calendar-feeds.ts";
import { listCalendarRows } from "./calendar-grid.ts";
import { countAbsentPeople, listAbsentPeople } from "./team-calendar.ts";

export const LeaveSpanType = builder.simpleInterface("LeaveSpan", {
  fields: (t) => ({
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    halfStart: t.boolean(),
    halfEnd: t.boolean(),
    startTime: t.string({ nullable: true }),
    endTime: t.string({ nullable: true }),
  }),
});

const AbsenceType = builder.simpleObject("Absence", {
  description: "Leave or a trip. Which of the two, and why, is told only to those who may see the person's records.",
  interfaces: [LeaveSpanType],
  fields: (t) => ({
    pending: t.boolean(),
    leaveId: t.field({ type: "Id", nullable: true }),
    categoryName: t.string({ nullable: true }),
    destination: t.string({ nullable: true }),
  }),
});

export const AbsentPersonType = builder.objectRef<AbsentPerson>("AbsentPerson").implement({
  fields: (t) => ({
    id: t.expose("id", { type: "Id" }),
    name: t.exposeString("name"),
    absences: t.field({ type: [AbsenceType], resolve: shownAbsences }),
  }),
});

const AbsenceCountType = builder.simpleObject("AbsenceCount", {
  fields: (t) => ({ date: t.field({ type: "Date" }), count: t.int() }),
});

const CalendarHolidayType = builder.simpleObject("CalendarHoliday", {
  fields: (t) => ({ date: t.field({ type: "Date" }), name: t.string() }),
});

const CalendarRowType = builder.simpleObject("CalendarRow", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    absences: t.field({ type: [AbsenceType] }),
    holidays: t.field({ type: [CalendarHolidayType] }),
  }),
});

const CalendarTotalsType = builder.simpleObject("CalendarTotals", {
  fields: (t) => ({ rows: t.int(), away: t.field({ type: [AbsenceCountType] }) }),
});

builder.queryFields((t) => ({
  teamCalendar: t.field({
    type: tableType(CalendarRowType, CalendarTotalsType),
    description: "Everyone who is employed in the month, away or not.",
    args: {
      month: t.arg({ type: "Month" }),
      everyone: t.arg.boolean({ defaultValue: false }),
      search: t.arg.string({ defaultValue: "" }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listCalendarRows(context, args)),
  }),
  absentPeople: t.field({
    type: pageType(AbsentPersonType),
    args: {
      month: t.arg({ type: "Month" }),
      date: t.arg({ type: "Date", required: false }),
      everyone: t.arg.boolean({ defaultValue: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listAbsentPeople(context, args)),
  }),
  absenceCounts: t.field({
    type: [AbsenceCountType],
    args: { month: t.arg({ type: "Month" }), everyone: t.arg.boolean({ defaultValue: false }) },
    resolve: (_, args, request) => asMember(request, (context) => countAbsentPeople(context, args)),
  }),
  calendarFeed: t.string({ nullable: true, resolve: (_, _args, request) => asMember(request, loadFeedAddress) }),
}));

builder.mutationFields((t) => ({
  createCalendarFeed: t.string({
    nullable: true,
    // A repeat changes nothing anyway, and the address must not be stored as an attempt's answer.
    resolve: (_, _args, request) => taskOf(request).inTransaction(createCalendarFeed),
  }),
  revokeCalendarFeed: t.boolean({ resolve: (_, _args, request) => asMember(request, revokeCalendarFeed) }),
}));
