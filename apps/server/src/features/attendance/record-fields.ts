import { COMPLETENESS } from "@hr/rules/attendance/completeness";
import { EXPLANATION_KINDS } from "@hr/rules/attendance/counting/explanation";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PlannedDayType } from "../schedules/types.ts";
import { FindingType } from "./finding-type.ts";
import { loadDayRecord, loadMonthRecord } from "./record-queries.ts";
import { DayLeaveType, MinutesType, PunchType, RequestType, SmartWorkingBalanceType, TotalsType } from "./types.ts";

const CompletenessType = builder.enumType("Completeness", { values: COMPLETENESS });

const ExplanationKindType = builder.enumType("ExplanationKind", { values: EXPLANATION_KINDS });

const ExplanationLineType = builder.simpleObject("ExplanationLine", {
  description: "What one step of the counting did to a day.",
  fields: (t) => ({
    kind: t.field({ type: ExplanationKindType }),
    minutes: t.int({ description: "Below zero for time that is taken off." }),
    from: t.string({ nullable: true, description: "`HH:MM`: a punch, or the start of a break, a credit or the plan." }),
    to: t.string({ nullable: true, description: "`HH:MM`: the time that the punch counts as, or that end." }),
    date: t.field({ type: "Date", nullable: true, description: "The day that the minutes pass to, or come from." }),
  }),
});

const PersonType = builder.simpleObject("AttendancePerson", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const DayType = builder.simpleObject("AttendanceDay", {
  interfaces: [MinutesType],
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    revision: t.string({ description: "For `correctDays`." }),
    completeness: t.field({ type: CompletenessType }),
    plan: t.field({ type: PlannedDayType }),
    holiday: t.string({ nullable: true }),
    leave: t.field({ type: [DayLeaveType] }),
    trip: t.boolean(),
    smartWorking: t.boolean(),
    voucher: t.boolean(),
    explanation: t.field({ type: [ExplanationLineType] }),
    findings: t.field({ type: [FindingType] }),
    punches: t.field({ type: [PunchType] }),
    requests: t.field({ type: [RequestType] }),
  }),
});

const MonthRecordType = builder.simpleObject("AttendanceMonthRecord", {
  fields: (t) => ({
    person: t.field({ type: PersonType }),
    smartWorking: t.field({ type: SmartWorkingBalanceType }),
    totals: t.field({ type: TotalsType }),
    days: t.field({ type: [DayType] }),
  }),
});

const DayRecordType = builder.simpleObject("AttendanceDayRecord", {
  fields: (t) => ({
    person: t.field({ type: PersonType }),
    smartWorking: t.field({ type: SmartWorkingBalanceType }),
    day: t.field({ type: DayType }),
  }),
});

builder.queryFields((t) => ({
  attendanceMonth: t.field({
    type: MonthRecordType,
    args: { memberId: t.arg({ type: "Id", required: false }), month: t.arg({ type: "Month" }) },
    resolve: (_, { memberId, month }, request) =>
      asMember(request, (context) => loadMonthRecord(context, memberId ?? context.member.id, month)),
  }),
  attendanceDay: t.field({
    type: DayRecordType,
    args: { memberId: t.arg({ type: "Id", required: false }), date: t.arg({ type: "Date" }) },
    resolve: (_, { memberId, date }, request) =>
      asMember(request, (context) => loadDayRecord(context, memberId ?? context.member.id, date)),
  }),
}));
