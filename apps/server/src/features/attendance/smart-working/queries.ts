import { DEFAULT_SETTINGS, type SmartWorkingAllowance } from "@hr/rules/attendance/settings";
import type { SmartWorkingBalance } from "@hr/rules/attendance/smart-working";
import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { inScope } from "../../../context/scopes.ts";
import type { Db } from "../../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";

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
  const { ownDays, formerDays, usualDays, usedDays } = await db
    .selectFrom("smartWorkingDays")
    .select((eb) => [
      ownAllowance.as("ownDays"),
      formerAllowance.as("formerDays"),
      eb.selectFrom("attendanceSettings").select("attendanceSettings.smartWorkingDays").as("usualDays"),
      eb.fn.countAll<number>().as("usedDays"),
    ])
    .where("memberId", "=", memberId)
    .where("date", ">=", start)
    .where("date", "<=", end)
    .executeTakeFirstOrThrow();

  const allowance = ownDays ?? formerDays ?? usualDays ?? DEFAULT_SETTINGS.smartWorkingDays;
  // Days that were declared before the allowance was lowered stay allowed.
  return { month, usedDays, allowedDays: Math.max(allowance, usedDays) };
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
