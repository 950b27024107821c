import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { MonthHeader } from "@hr/rules/payroll/payroll-month";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { loadRulesSince } from "../../attendance/company-rules.ts";
import { mayKeepCodes } from "../codes/access.ts";
import { trackedFromIn } from "./month-payees.ts";
import { loadMonthStatus, type MonthStatus } from "./month-status.ts";
import { loadOpenHeader, selectPayees } from "./open-month.ts";

interface MonthOverview extends MonthStatus {
  sites: MonthHeader["sites"];
  partlyTrackedCount: number;
  hasVouchers: boolean;
  mayKeepCodes: boolean;
}

export async function loadMonthOverview(context: MemberContext, asked?: CalendarMonth | null): Promise<MonthOverview> {
  const status = await loadMonthStatus(context, asked);
  const { month, versions } = status;
  const { sites } = await loadOpenHeader(context, month);
  return {
    ...status,
    sites,
    partlyTrackedCount: await countPartlyTracked(context.db, month),
    hasVouchers: versions.some(({ hasVouchers }) => hasVouchers) || (await gaveVouchersSince(context, month)),
    mayKeepCodes: await mayKeepCodes(context),
  };
}

async function countPartlyTracked(db: Db, month: CalendarMonth): Promise<number> {
  const { count } = await selectPayees(db, month)
    .clearSelect()
    .clearOrderBy()
    .select(db.fn.count<number>(trackedFromIn(periodOfMonth(month))).as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

/** Days keep the vouchers that they earned before vouchers were switched off. */
async function gaveVouchersSince(context: MemberContext, month: CalendarMonth): Promise<boolean> {
  const { rules, formerRules } = await loadRulesSince(context, periodOfMonth(month).start);
  return [...formerRules, rules].some(({ voucherMinutes }) => voucherMinutes !== null);
}
