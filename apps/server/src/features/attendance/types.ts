import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { REQUEST_CAUSES, REQUEST_STATUSES } from "@hr/rules/attendance/request";
import { PUNCH_SOURCES, PUNCH_STATES } from "@hr/rules/attendance/stored-punch";
import { builder } from "../../graphql/builder.ts";

export const PunchKindType = builder.enumType("PunchKind", { values: PUNCH_KINDS });
const PunchSourceType = builder.enumType("PunchSource", { values: PUNCH_SOURCES });
const PunchStateType = builder.enumType("PunchState", { values: PUNCH_STATES });
export const CauseType = builder.enumType("AttendanceRequestCause", { values: REQUEST_CAUSES });
export const StatusType = builder.enumType("AttendanceRequestStatus", { values: REQUEST_STATUSES });

export const PunchType = builder.simpleObject("Punch", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    kind: t.field({ type: PunchKindType }),
    at: t.field({ type: "Instant" }),
    offsetMinutes: t.int(),
    workDate: t.field({ type: "Date" }),
    source: t.field({ type: PunchSourceType }),
    state: t.field({ type: PunchStateType }),
    toBeVoided: t.boolean({ description: "A waiting request would mark it as corrected." }),
    clocksPerDay: t.int({ nullable: true, description: "The organisation's, when it was tapped." }),
    syncedLate: t.boolean(),
    deviceAt: t.field({
      type: "Instant",
      nullable: true,
      description: "What the device's clock said, if it was wrong.",
    }),
  }),
});

export const RequestType = builder.simpleObject("AttendanceRequest", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    cause: t.field({ type: CauseType }),
    reason: t.string(),
    smartWorking: t.boolean({ description: "It asks for the day to be smart working." }),
    endsSmartWorking: t.boolean({ description: "It asks for a day of smart working to be taken back." }),
    status: t.field({ type: StatusType }),
  }),
});

export const DayLeaveType = builder.simpleObject("AttendanceLeave", {
  fields: (t) => ({
    categoryId: t.field({ type: "Id" }),
    categoryName: t.string(),
    payCode: t.string(),
    minutes: t.int(),
  }),
});

export const SmartWorkingBalanceType = builder.simpleObject("SmartWorkingBalance", {
  fields: (t) => ({ month: t.field({ type: "Month" }), allowedDays: t.int(), usedDays: t.int() }),
});

export const ExtraTimeType = builder.simpleObject("ExtraTime", {
  description: "Time beyond what is due, and what becomes of it. The four parts add up to `minutes`.",
  fields: (t) => ({
    minutes: t.int(),
    paidMinutes: t.int(),
    bankedMinutes: t.int(),
    refusedMinutes: t.int(),
    undecidedMinutes: t.int(),
  }),
});

export const MinutesType = builder.simpleInterface("AttendanceMinutes", {
  fields: (t) => ({
    dueMinutes: t.int({ description: "Expected by the plan, less leave. None on a day that is not tracked." }),
    clockedMinutes: t.int({ description: "The time between punches." }),
    workedMinutes: t.int({ description: "Clocked and credited together." }),
    creditedMinutes: t.int(),
    countedMinutes: t.int({ description: "What payroll counts of that: ordinary and extra time." }),
    ordinaryMinutes: t.int(),
    extraTime: t.field({ type: ExtraTimeType }),
    shortMinutes: t.int(),
    unexplainedMinutes: t.int(),
    leaveMinutes: t.int(),
    overtimeMinutes: t.int({ description: "Extra time on a working day, whatever becomes of it." }),
    restDayOvertimeMinutes: t.int({ description: "The same on a day off." }),
    nightMinutes: t.int(),
  }),
});

export const TotalsType = builder.simpleObject(
  "AttendanceTotals",
  {
    interfaces: [MinutesType],
    fields: (t) => ({
      vouchers: t.int(),
      smartWorkingDays: t.int(),
      daysToCorrect: t.int(),
    }),
  },
  (t) => ({
    daysToMend: t.int({ deprecationReason: "Use daysToCorrect.", resolve: (totals) => totals.daysToCorrect }),
  }),
);
