import type { FormerRules } from "@hr/rules/attendance/attendance-facts";
import { addDays, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { loadAttendanceRules } from "./settings-queries.ts";

/** Days that are over stay under the rules that people worked by. Of several changes in a day, the first keeps them. */
export async function keepRulesOfPastDays(context: OrganisationContext): Promise<void> {
  const lastDate = addDays(dateInZone(context.now, context.organisation.timeZone), -1);
  const { clocksPerDay, voucherMinutes, tripsEarnVouchers, overtimeToleranceMinutes, smartWorkingDays } =
    await loadAttendanceRules(context);
  await context.db
    .insertInto("formerAttendanceRules")
    .values({ lastDate, clocksPerDay, voucherMinutes, tripsEarnVouchers, overtimeToleranceMinutes, smartWorkingDays })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function loadFormerRules(db: Db, { start }: Period): Promise<FormerRules[]> {
  return db
    .selectFrom("formerAttendanceRules")
    .selectAll()
    .where("lastDate", ">=", start)
    .orderBy("lastDate")
    .execute();
}
