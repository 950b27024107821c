import { DEFAULT_SETTINGS, type SmartWorkingAllowance } from "@hr/rules/attendance/settings";
import { canBeSmartWorking, type SmartWorkingBalance } from "@hr/rules/attendance/smart-working";
import { periodOfMonth, type CalendarDate, type CalendarMonth } from "@hr/rules/calendar/dates";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { inScope } from "../../../context/scopes.ts";
import type { Db } from "../../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { loadWorkCalendar } from "../../schedules/work-calendars.ts";

export async function loadSmartWorkingBalance(
  db: Db,
  memberId: string,
  month: CalendarMonth,
): Promise<SmartWorkingBalance> {
  const { start, end } = periodOfMonth(month);
  const ownAllowance = db
    .selectFrom("smartWorkingAllowances")
    .select("days")
    .where("memberId", "=", memberId)
    .where("fromMonth", "<=", month)
    .orderBy("fromMonth", "desc")
    .limit(1);
  const formerAllowance = db
    .selectFrom("formerAttendanceRules")
    .select("smartWorkingDays")
    .where("lastDate", ">=", end)
    .where("smartWorkingDays", "is not", null)
    .orderBy("lastDate")
    .limit(1);
  const { ownDays, formerDays, usualDays, dates } = await db
    .selectFrom("smartWorkingDays")
    .select((eb) => [
      ownAllowance.as("ownDays"),
      formerAllowance.as("formerDays"),
      eb.selectFrom("attendanceSettings").select("attendanceSettings.smartWorkingDays").as("usualDays"),
      sql<CalendarDate[]>`coalesce(json_agg(date), '[]')`.as("dates"),
    ])
    .where("memberId", "=", memberId)
    .where("date", ">=", start)
    .where("date", "<=", end)
    .executeTakeFirstOrThrow();

  const usedDays = await countUsedDays(db, memberId, month, dates);
  const allowance = ownDays ?? formerDays ?? usualDays ?? DEFAULT_SETTINGS.smartWorkingDays;
  // Days that were declared before the allowance was lowered stay allowed.
  return { month, usedDays, allowedDays: Math.max(allowance, usedDays) };
}

async function countUsedDays(
  db: Db,
  memberId: string,
  month: CalendarMonth,
  declared: CalendarDate[],
): Promise<number> {
  if (declared.length === 0) return 0;
  const calendar = await loadWorkCalendar(db, memberId, periodOfMonth(month));
  return declared.filter((date) => canBeSmartWorking(plannedDay(calendar, date), calendar)).length;
}

export function listAllowances(
  context: MemberContext,
  page: PageRequest,
): Promise<Page<SmartWorkingAllowance & { name: string }>> {
  requirePermission(context.member, "attendance.manage");
  const query = context.db
    .selectFrom("smartWorkingAllowances")
    .innerJoin("members", "members.id", "memberId")
    .select(["memberId", "name", "fromMonth", "days"])
    .where(inScope(context, "attendance.manage", "members.id"))
    .orderBy("name")
    .orderBy("memberId")
    .orderBy("fromMonth");
  return loadPage(query, page);
}
