import { asMember, asQueuedWrite } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { ZoneType } from "../accounts/types.ts";
import { CountingRulesType, DayKindType, ShiftHoursType, ShiftNameType, StretchType } from "../schedules/types.ts";
import { loadClock } from "./clock-queries.ts";
import { recordPunch } from "./record-punch.ts";
import { declareSmartWorking } from "./smart-working/declare-day.ts";
import { DayLeaveType, PunchKindType, PunchType, RequestType, SmartWorkingBalanceType } from "./types.ts";

const RulesType = builder.simpleObject("AttendanceRules", {
  fields: (t) => ({
    clocksPerDay: t.int(),
    voucherMinutes: t.int({ nullable: true }),
    overtimeToleranceMinutes: t.int(),
  }),
});

const ExpectedMinutesType = builder.simpleObject("ExpectedMinutes", {
  fields: (t) => ({ morning: t.int(), afternoon: t.int() }),
});

const ClockDayType = builder.simpleObject("ClockDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    siteId: t.field({ type: "Id" }),
    employed: t.boolean(),
    tracked: t.boolean(),
    zone: t.field({ type: ZoneType }),
    kind: t.field({ type: DayKindType }),
    shift: t.field({ type: ShiftNameType, nullable: true }),
    hours: t.field({ type: ShiftHoursType }),
    intervals: t.field({ type: [StretchType] }),
    leaveIntervals: t.field({ type: [StretchType] }),
    rules: t.field({ type: RulesType }),
    counting: t.field({ type: CountingRulesType }),
    expected: t.field({ type: ExpectedMinutesType }),
    exemptFromClocking: t.boolean(),
    holiday: t.string({ nullable: true }),
    holidayMinutes: t.int(),
    leave: t.field({ type: [DayLeaveType] }),
    trip: t.boolean(),
    smartWorking: t.boolean(),
  }),
});

export const ClockType = builder.simpleObject(
  "Clock",
  {
    fields: (t) => ({
      rules: t.field({ type: RulesType }),
      punches: t.field({ type: [PunchType] }),
      days: t.field({ type: [ClockDayType] }),
      smartWorking: t.field({ type: SmartWorkingBalanceType }),
      waitingRequests: t.field({ type: [RequestType] }),
      datesToCorrect: t.field({ type: ["Date"] }),
      vouchers: t.int({ description: "Earned this month." }),
    }),
  },
  (t) => ({
    datesToMend: t.field({
      type: ["Date"],
      deprecationReason: "Use datesToCorrect.",
      resolve: (clock) => clock.datesToCorrect,
    }),
  }),
);

builder.queryField("clock", (t) =>
  t.field({ type: ClockType, resolve: (_, _args, request) => asMember(request, loadClock) }),
);

builder.mutationFields((t) => ({
  punch: t.field({
    type: "Id",
    args: {
      write: t.arg({ type: WriteInput }),
      kind: t.arg({ type: PunchKindType }),
      at: t.arg({ type: "Instant" }),
      sentAt: t.arg({ type: "Instant" }),
      forgottenOutAt: t.arg({
        type: "Instant",
        required: false,
        description: "With an In: asks for an Out at this time for the In that is still open.",
      }),
    },
    resolve: (_, { write, ...tap }, request) =>
      asQueuedWrite(request, write, (context) =>
        recordPunch(context, { ...tap, id: write.id, source: context.caller.client }),
      ),
  }),
  declareSmartWorking: t.boolean({
    description: "Gives whether the day now is smart working. A late change waits for approval.",
    args: {
      memberId: t.arg({ type: "Id", required: false }),
      date: t.arg({ type: "Date" }),
      declared: t.arg.boolean({ defaultValue: true }),
    },
    resolve: (_, args, request) => asMember(request, (context) => declareSmartWorking(context, args)),
  }),
}));
