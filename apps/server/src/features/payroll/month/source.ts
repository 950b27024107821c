import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { MonthSource } from "@hr/rules/payroll/payroll-month";
import type { OrganisationContext } from "../../../context/context.ts";
import { loadMonthFacts } from "./open-month.ts";
import { loadClosedMonth } from "./versions.ts";

/** A closed month is read from its version alone, so no later edit can reach its files. */
export async function loadMonthSource(context: OrganisationContext, selection: MonthSelection): Promise<MonthSource> {
  return (await loadClosedMonth(context.db, selection)) ?? loadMonthFacts(context, selection.month);
}
