import {
  datesOf,
  periodOfMonth,
  withNeighbours,
  type CalendarDate,
  type CalendarMonth,
  type Period,
} from "@hr/rules/calendar/dates";
import { BOOKED_STATUSES, refusalToCancel, type LeaveStatus } from "@hr/rules/leave/lifecycle";
import { chargesOf, type Charge } from "@hr/rules/leave/overdraft";
import { asSeenWith, replacedDates } from "@hr/rules/leave/sickness";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { loadAccess, requirePermissionFor } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import type { Db } from "../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../graphql/paging.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import { loadAccount } from "./balances/accounts.ts";
import { loadClashes, loadOwnTrips, type AbsentPerson } from "./calendar/absences.ts";
import { loadCategory } from "./categories/category-queries.ts";
import { loadLeaveChanges, type LeaveChange } from "./leave-changes.ts";
import { loadBookedLeave, loadLeave, selectLeave, type Leave } from "./leave-records.ts";

interface LeaveDetail {
  leave: Leave;
  charges: Charge[];
  clashes: AbsentPerson[];
  trips: Period[];
  replaced: CalendarDate[];
  changes: LeaveChange[];
  mayCancel: boolean;
  mayCorrectCertificate: boolean;
}

interface LeaveCalendarDay {
  date: CalendarDate;
  working: boolean;
  holiday: string | null;
  leave: LeaveStatus | null;
}

/** The leave that is still to come, nearest first, and then the rest, latest first. */
export async function listLeave(context: MemberContext, memberId: string, page: PageRequest): Promise<Page<Leave>> {
  await requirePermissionFor(context, "leave.view", memberId);
  const today = await loadToday(context, memberId);
  const query = selectLeave(context.db)
    .where("memberId", "=", memberId)
    .orderBy(
      sql`case when end_date >= ${today} and leave_requests.status = any(${BOOKED_STATUSES}) then start_date end`,
    )
    .orderBy("startDate", "desc")
    .orderBy("leaveRequests.id");
  const access = await loadAccess(context, memberId);
  const { items, nextOffset } = await loadPage(query, page);
  return { items: items.map((leave) => asSeenWith(access, leave)), nextOffset };
}

export async function loadLeaveDetail(context: MemberContext, id: string): Promise<LeaveDetail> {
  const { db } = context;
  const leave = await loadLeave(db, id);
  await requireViewOfRequest(context, "leave", leave);

  const account = await loadAccount(context, leave.memberId, await loadCategory(db, leave.categoryId));
  const today = await loadToday(context, leave.memberId);
  const isBooked = BOOKED_STATUSES.includes(leave.status);
  const access = await loadAccess(context, leave.memberId);
  const hasCertificate = leave.needsCertificate || leave.certificate !== "";
  return {
    leave: asSeenWith(access, leave),
    charges: isBooked ? chargesOf(account, leave.days, today) : [],
    clashes: isBooked ? await loadClashes(context, account, leave) : [],
    trips: isBooked ? await loadOwnTrips(db, leave.memberId, leave) : [],
    replaced: leave.kind === "sickness" && leave.status === "submitted" ? await loadReplacedDates(db, leave) : [],
    changes: await loadLeaveChanges(db, id),
    mayCancel: refusalToCancel(leave, access, today) === null,
    mayCorrectCertificate: isBooked && hasCertificate && access.permissions.includes("leave.request"),
  };
}

async function loadReplacedDates(db: Db, sickness: Leave): Promise<CalendarDate[]> {
  const period = withNeighbours(sickness);
  const booked = await loadBookedLeave(db, [sickness.memberId], period);
  const others = booked.filter(({ kind }) => kind !== "sickness");
  return replacedDates(sickness, others, await loadWorkCalendar(db, sickness.memberId, period));
}

/** One person's month, for picking dates. */
export async function loadLeaveCalendar(
  context: MemberContext,
  memberId: string,
  month: CalendarMonth,
): Promise<LeaveCalendarDay[]> {
  await requirePermissionFor(context, "leave.view", memberId);
  const period = periodOfMonth(month);
  const calendar = await loadWorkCalendar(context.db, memberId, period);
  const booked = await loadBookedLeave(context.db, [memberId], period);

  return datesOf(period).map((date) => {
    const day = plannedDay(calendar, date);
    const leave = booked.find(({ days }) => days.some((counted) => counted.date === date));
    return { date, working: expectedMinutes(day) > 0, holiday: day.holiday, leave: leave?.status ?? null };
  });
}
