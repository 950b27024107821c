import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { MonthAndVersion } from "../counting.ts";
import type { MonthSource } from "./count-month.ts";
import { loadMonthFacts } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";

/** A closed month is read from its version alone, so no later edit can reach its files. */
export async function loadMonthSource(context: MemberContext, selection: MonthSelection): Promise<MonthSource> {
  requirePermission(context.member, "payroll.view");
  return (await loadClosedMonth(context.db, selection)) ?? loadMonthFacts(context, selection.month);
}

export async function loadMonthAndVersion(
  context: OrganisationContext,
  month: CalendarMonth,
): Promise<MonthAndVersion> {
  return { closed: await loadClosedMonth(context.db, { month }), facts: await loadMonthFacts(context, month) };
}
