import { subjectsInUse } from "@hr/rules/approvals/subjects";
import { addMonths, monthOf, periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { shownWidgets, widgetChoiceInput, type Widget, type WidgetFlags } from "@hr/rules/dashboard/widgets";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { loadMemberFlags } from "../accounts/member-flags.ts";
import { countInbox } from "../approvals/inbox.ts";
import { loadClockOn } from "../attendance/clock-queries.ts";
import { listExpenseGroups } from "../expenses/expense-queries.ts";
import { loadBalancesOn } from "../leave/balances/balances.ts";
import { listOwnShifts } from "../schedules/roster/queries.ts";
import { loadOwnWeek } from "../timesheets/queries.ts";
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
  const flags = await loadMemberFlags(context, today);
  const widgets = await loadWidgets(context, flags);
  const shows = (widget: Widget): boolean => widgets.includes(widget);

  const clock = await loadClockOn(context, today);
  const seesShifts = flags.areas.includes("shifts") && flags.hasOwnShifts;

  return {
    today,
    widgets,
    rejections: await listRejections(context, subjectsInUse(flags)),
    returnedWeeks: flags.areas.includes("timesheets") ? await listReturnedWeeks(context) : [],
    clock,
    week: await loadOwnWeek(context, today),
    approvals: await countInbox(context, "me"),
    shifts: seesShifts ? await loadComingShifts(context, monthOf(today)) : [],
    weekDays: shows("week") ? clock.weekDays : null,
    balances: shows("leave") ? await loadBalancesOn(context, member.id, today) : null,
    trips: shows("trips") ? await listOwnTrips(context, NEXT_TRIPS) : null,
    expenses: shows("expenses") ? await listExpenseGroups(context, { groupBy: "month", filter: month }) : null,
    vouchers: shows("vouchers") ? clock.vouchers : null,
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

function loadComingShifts(context: MemberContext, month: CalendarMonth): Promise<RosterDay[]> {
  return listOwnShifts(context, { start: periodOfMonth(month).start, end: periodOfMonth(addMonths(month, 1)).end });
}
