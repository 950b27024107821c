import { withNeighbours, type CalendarDate } from "@hr/rules/calendar/dates";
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
import type { MemberContext } from "../../context/context.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { loadWorkCalendar } from "../schedules/work-calendars.ts";
import { loadAccount, type MemberAccount } from "./balances/accounts.ts";
import { loadCategory } from "./categories/category-queries.ts";
import { loadBookedLeave } from "./leave-records.ts";

interface LeavePlan {
  account: MemberAccount;
  days: LeaveDay[];
  today: CalendarDate;
}

interface LeavePreview {
  counted: number;
  unit: LeaveUnit;
  charges: Charge[];
}

/** Whose leave it is. Refuses a person for whom the member may not enter any. */
export async function requireOwner(context: MemberContext, input: LeaveInput): Promise<string> {
  const memberId = input.memberId ?? context.member.id;
  await requirePermissionFor(context, "leave.request", memberId);
  return memberId;
}

/** Counts a request, and refuses one that cannot be booked. */
export async function planLeave(context: MemberContext, memberId: string, input: LeaveInput): Promise<LeavePlan> {
  const { db } = context;
  const category = await loadCategory(db, input.categoryId);
  const account = await loadAccount(context, memberId, category);
  const today = await loadToday(context, memberId);
  checkSpan(input, category, today);

  const calendar = await loadWorkCalendar(db, memberId, withNeighbours(input));
  checkMidnight(input, calendar);
  const days = countLeaveDays(input, category, calendar);
  checkEmployment(input, calendar);
  checkCountsSomething(days);
  checkNoOverlap(input, await loadBookedLeave(db, [memberId], withNeighbours(input)), calendar);
  checkNoOverdraft(account, days, today);
  return { account, days, today };
}

export async function previewLeave(context: MemberContext, input: LeaveInput): Promise<LeavePreview> {
  const { account, days, today } = await planLeave(context, await requireOwner(context, input), input);
  const { unit } = account.category;
  return { counted: totalOf(days, unit), unit, charges: chargesOf(withRequested(account, days), days, today) };
}
