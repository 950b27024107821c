import { WIDGETS } from "@hr/rules/dashboard/widgets";
import { builder } from "../../graphql/builder.ts";
import { InboxCountType } from "../approvals/fields.ts";
import { SubjectType } from "../approvals/types.ts";
import { ClockType } from "../attendance/clock-fields.ts";
import { ExpenseGroupType } from "../expenses/expense-fields.ts";
import { LeaveBalanceType } from "../leave/balances/balance-fields.ts";
import { RosterDayType } from "../schedules/roster/fields.ts";
import { DayType, WeekType } from "../timesheets/types.ts";
import { TripPageType } from "../trips/query-fields.ts";

export const WidgetType = builder.enumType("Widget", { values: WIDGETS });

const RejectionType = builder.simpleObject("Rejection", {
  fields: (t) => ({
    subject: t.field({ type: SubjectType }),
    subjectId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    comment: t.string(),
  }),
});

const ReturnedWeekType = builder.simpleObject("ReturnedWeek", {
  fields: (t) => ({ weekStart: t.field({ type: "Date" }), reason: t.string() }),
});

export const DashboardType = builder.simpleObject("Dashboard", {
  description: "A nullable field is null when its widget is not shown.",
  fields: (t) => ({
    today: t.field({
      type: "Date",
      description: "At the member's site. The week and the month are those of this day.",
    }),
    widgets: t.field({ type: [WidgetType] }),
    rejections: t.field({ type: [RejectionType] }),
    returnedWeeks: t.field({ type: [ReturnedWeekType] }),
    clock: t.field({ type: ClockType }),
    week: t.field({ type: WeekType }),
    approvals: t.field({ type: [InboxCountType] }),
    shifts: t.field({ type: [RosterDayType], description: "This month's and the next, for someone who works shifts." }),
    weekDays: t.field({ type: [DayType], nullable: true }),
    balances: t.field({ type: [LeaveBalanceType], nullable: true }),
    trips: t.field({ type: TripPageType, nullable: true }),
    expenses: t.field({ type: [ExpenseGroupType], nullable: true }),
    vouchers: t.int({ nullable: true }),
  }),
});

export type Dashboard = typeof DashboardType.$inferType;
