import { subjectsInUse } from "@hr/rules/approvals/subjects";
import { totalsOf } from "@hr/rules/attendance/totals";
import { monthOf, periodOfMonth, type Period } from "@hr/rules/calendar/dates";
import { shownWidgets, widgetChoiceInput, type Widget, type WidgetFlags } from "@hr/rules/dashboard/widgets";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { loadFlags } from "../accounts/flags.ts";
import { loadKeepsTimesheet } from "../accounts/keeps-timesheet.ts";
import { countInbox } from "../approvals/inbox.ts";
import { loadAttendanceDays } from "../attendance/attendance-days.ts";
import { loadClock } from "../attendance/clock-queries.ts";
import { listExpenseGroups } from "../expenses/expense-queries.ts";
import { loadBalances } from "../leave/balances/balances.ts";
import { loadOwnWeek } from "../timesheets/queries.ts";
import { loadTimesheetDays } from "../timesheets/week-hints.ts";
import { listOwnTrips } from "../trips/trip-lists.ts";
import { listRejections, listReturnedWeeks } from "./rejections.ts";
import type { Dashboard } from "./types.ts";

const NEXT_TRIPS = { onlyOpen: true, page: { offset: 0, limit: 3 } };

/** The clock, the week and the approvals always load: the app needs them whichever widgets it shows. */
export async function loadDashboard(context: MemberContext): Promise<Dashboard> {
  const { member } = context;
  requirePermission(member, "home.view");
  const today = await loadToday(context, member.id);
  const month = periodOfMonth(monthOf(today));
  const flags = await loadFlags(context.db);
  const keepsTimesheet = await loadKeepsTimesheet(context.db, member.id, today);
  const widgets = await loadWidgets(context, { ...flags, keepsTimesheet });
  const shows = (widget: Widget): boolean => widgets.includes(widget);

  return {
    today,
    widgets,
    rejections: await listRejections(context, subjectsInUse(flags)),
    returnedWeeks: flags.areas.includes("timesheets") ? await listReturnedWeeks(context) : [],
    clock: await loadClock(context),
    week: await loadOwnWeek(context, today),
    approvals: await countInbox(context, "me"),
    weekDays: shows("week") ? await loadTimesheetDays(context, member.id, today) : null,
    balances: shows("leave") ? (await loadBalances(context, member.id)).balances : null,
    trips: shows("trips") ? await listOwnTrips(context, NEXT_TRIPS) : null,
    expenses: shows("expenses") ? await listExpenseGroups(context, { groupBy: "month", filter: month }) : null,
    vouchers: shows("vouchers") ? await countVouchers(context, month) : null,
  };
}

async function loadWidgets({ db, member }: MemberContext, flags: WidgetFlags): Promise<Widget[]> {
  const choice = await db
    .selectFrom("widgetChoices")
    .select("widgets")
    .where("memberId", "=", member.id)
    .executeTakeFirst();
  return shownWidgets(choice ? widgetChoiceInput.parse(choice).widgets : null, member, flags);
}

async function countVouchers(context: MemberContext, period: Period): Promise<number> {
  const { id } = context.member;
  const daysByMember = await loadAttendanceDays(context, [id], period);
  return totalsOf(daysByMember.get(id) ?? []).vouchers;
}
