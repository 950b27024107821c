import { withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { withRequested } from "@hr/rules/leave/account";
import { totalOf, type LeaveUnit } from "@hr/rules/leave/amounts";
import {
  checkCountsSomething,
  checkEmployment,
  checkMidnight,
  checkNoOverlap,
  checkSpan,
} from "@hr/rules/leave/check-request";
import { countLeaveDays, type LeaveDay } from "@hr/rules/leave/count-days";
import type { LeaveInput } from "@hr/rules/leave/inputs";
import { chargesOf, checkNoOverdraft, type Charge } from "@hr/rules/leave/overdraft";
import { isUnlikelySickness, replacedDates } from "@hr/rules/leave/sickness";
import type { LeaveSpan } from "@hr/rules/leave/span";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../context/context.ts";
import { loadAccess, requirePermissionFor } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import { loadAccount, type MemberAccount } from "./balances/accounts.ts";
import { loadOwnTrips } from "./calendar/absences.ts";
import { loadCategory } from "./categories/category-queries.ts";
import { loadBookedLeave, type Leave, type NewLeave } from "./leave-records.ts";

interface LeavePlan {
  account: MemberAccount;
  days: LeaveDay[];
  today: CalendarDate;
  /** The dates on which a sickness takes the place of other leave. */
  replaced: CalendarDate[];
  /** The member is its owner, or a manager who enters it in the owner's place. Otherwise they are HR. */
  asOwner: boolean;
  /** An owner's sickness waits for HR if its dates are unlikely, or if it replaces leave that has passed. */
  waitsForHr: boolean;
}

interface LeavePreview extends Pick<LeavePlan, "replaced" | "waitsForHr"> {
  counted: number;
  unit: LeaveUnit;
  charges: Charge[];
  trips: Period[];
}

/** Whose leave it is. Refuses a person for whom the member may not enter any. */
export async function requireOwner(context: MemberContext, input: LeaveInput): Promise<string> {
  const memberId = input.memberId ?? context.member.id;
  await requirePermissionFor(context, "leave.request", memberId);
  return memberId;
}

/** What a request is checked against. The calendar and the booked leave cover its dates, and those beside them. */
export interface LeaveFacts extends Pick<LeavePlan, "account" | "today"> {
  calendar: WorkCalendar;
  booked: (NewLeave & Pick<Leave, "kind">)[];
}

export async function planLeave(context: MemberContext, memberId: string, input: LeaveInput): Promise<LeavePlan> {
  const { db } = context;
  const category = await loadCategory(db, input.categoryId);
  const account = await loadAccount(context, memberId, category);
  const today = await loadToday(context, memberId);
  checkSpan(input, category, today);

  const calendar = await loadWorkCalendar(db, memberId, withNeighbours(input));
  const booked = await loadBookedLeave(db, [memberId], withNeighbours(input));
  const { days, replaced } = countRequest(input, { account, today, calendar, booked });
  const isInDoubt =
    category.kind === "sickness" && (isUnlikelySickness(input, today) || replaced.some((date) => date < today));
  const asOwner = await actsAsOwner(context, memberId);
  return { account, days, today, replaced, asOwner, waitsForHr: isInDoubt && asOwner };
}

async function actsAsOwner(context: MemberContext, memberId: string): Promise<boolean> {
  if (memberId === context.member.id) return true;
  return !(await loadAccess(context, memberId)).permissions.includes("leave.manage");
}

/** Counts a request, and refuses one that cannot be booked. */
export function countRequest(
  input: LeaveSpan,
  { account, today, calendar, booked }: LeaveFacts,
): Pick<LeavePlan, "days" | "replaced"> {
  const { category } = account;
  checkMidnight(input, calendar);
  const days = countLeaveDays(input, category, calendar);
  checkEmployment(input, calendar);
  checkCountsSomething(days);

  const isSickness = category.kind === "sickness";
  const { replaceable = [], inTheWay = [] } = Object.groupBy(booked, (leave) =>
    isSickness && leave.kind !== "sickness" ? "replaceable" : "inTheWay",
  );
  // A shutdown's leave can outlast the person's stay at its site, and then counts nothing.
  checkNoOverlap(
    input,
    inTheWay.filter((leave) => !leave.shutdownId || leave.days.length > 0),
    calendar,
  );
  checkNoOverdraft(account, days, today);

  return { days, replaced: replacedDates(input, replaceable, calendar) };
}

export async function previewLeave(context: MemberContext, input: LeaveInput): Promise<LeavePreview> {
  const memberId = await requireOwner(context, input);
  const { account, days, today, replaced, waitsForHr } = await planLeave(context, memberId, input);
  const { unit } = account.category;
  return {
    counted: totalOf(days, unit),
    unit,
    charges: chargesOf(withRequested(account, days), days, today),
    replaced,
    waitsForHr,
    trips: await loadOwnTrips(context.db, memberId, input),
  };
}
