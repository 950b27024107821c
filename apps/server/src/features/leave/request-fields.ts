import { parseInput } from "@hr/rules/input/parse-input";
import { totalOf } from "@hr/rules/leave/amounts";
import { leaveInput } from "@hr/rules/leave/inputs";
import { LEAVE_STATUSES } from "@hr/rules/leave/lifecycle";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { LeaveInput } from "./booking-fields.ts";
import { AbsentPersonType, LeaveSpanType } from "./calendar/calendar-fields.ts";
import { AbsenceKindType, LeaveUnitType } from "./categories/category-fields.ts";
import { LEAVE_CHANGE_KINDS } from "./leave-changes.ts";
import type { Leave } from "./leave-records.ts";
import { previewLeave } from "./plan-leave.ts";
import { listLeave, loadLeaveCalendar, loadLeaveDetail } from "./request-queries.ts";

const LeaveStatusType = builder.enumType("LeaveStatus", { values: LEAVE_STATUSES });

const LeaveType = builder.objectRef<Leave>("Leave").implement({
  interfaces: [LeaveSpanType],
  fields: (t) => ({
    id: t.expose("id", { type: "Id" }),
    memberId: t.expose("memberId", { type: "Id" }),
    memberName: t.exposeString("memberName"),
    categoryName: t.exposeString("categoryName"),
    kind: t.expose("kind", { type: AbsenceKindType }),
    status: t.expose("status", { type: LeaveStatusType }),
    counted: t.float({ resolve: ({ days, unit }) => totalOf(days, unit) }),
    unit: t.expose("unit", { type: LeaveUnitType }),
    note: t.exposeString("note"),
    certificate: t.exposeString("certificate"),
    shutdownId: t.expose("shutdownId", { type: "Id", nullable: true }),
  }),
});

const LeaveChargeType = builder.simpleObject("LeaveCharge", {
  description: "What leave takes from one year's balance, and what is left once it has been taken.",
  fields: (t) => ({ year: t.int(), amount: t.float(), left: t.float() }),
});

const TripDatesType = builder.simpleObject("TripDuringLeave", {
  fields: (t) => ({ start: t.field({ type: "Date" }), end: t.field({ type: "Date" }) }),
});

const LeaveChangeKindType = builder.enumType("LeaveChangeKind", { values: LEAVE_CHANGE_KINDS });

const LeaveChangeType = builder.simpleObject("LeaveChange", {
  description: "Something that happened to leave outside its approval. The dates are those that it had before.",
  fields: (t) => ({
    kind: t.field({ type: LeaveChangeKindType }),
    actorName: t.string(),
    at: t.field({ type: "Instant" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

const LeavePreviewType = builder.simpleObject("LeavePreview", {
  fields: (t) => ({
    counted: t.float(),
    unit: t.field({ type: LeaveUnitType }),
    charges: t.field({ type: [LeaveChargeType] }),
    replaced: t.field({ type: ["Date"], description: "The dates on which a sickness takes the place of other leave." }),
    waitsForHr: t.boolean({ description: "It is a sickness that HR has to confirm." }),
    trips: t.field({ type: [TripDatesType] }),
  }),
});

const LeaveDetailType = builder.simpleObject("LeaveDetail", {
  fields: (t) => ({
    leave: t.field({ type: LeaveType }),
    charges: t.field({ type: [LeaveChargeType] }),
    clashes: t.field({ type: [AbsentPersonType] }),
    trips: t.field({ type: [TripDatesType] }),
    replaced: t.field({ type: ["Date"], description: "Where a waiting sickness would take the place of other leave." }),
    changes: t.field({ type: [LeaveChangeType] }),
    mayCancel: t.boolean(),
    mayCorrectCertificate: t.boolean(),
  }),
});

const LeaveCalendarDayType = builder.simpleObject("LeaveCalendarDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    working: t.boolean(),
    holiday: t.string({ nullable: true }),
    leave: t.field({ type: LeaveStatusType, nullable: true }),
  }),
});

builder.queryFields((t) => ({
  leaveRequests: t.field({
    type: pageType(LeaveType),
    args: { memberId: t.arg({ type: "Id" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { memberId, page }, request) => asMember(request, (context) => listLeave(context, memberId, page)),
  }),
  leaveRequest: t.field({
    type: LeaveDetailType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadLeaveDetail(context, id)),
  }),
  leavePreview: t.field({
    type: LeavePreviewType,
    description: "Counts a request without making it. It is refused as the request would be.",
    args: { input: t.arg({ type: LeaveInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => previewLeave(context, parseInput(leaveInput, input))),
  }),
  leaveCalendar: t.field({
    type: [LeaveCalendarDayType],
    args: { memberId: t.arg({ type: "Id" }), month: t.arg({ type: "Month" }) },
    resolve: (_, { memberId, month }, request) =>
      asMember(request, (context) => loadLeaveCalendar(context, memberId, month)),
  }),
}));
