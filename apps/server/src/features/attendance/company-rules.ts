import type { CompanyRules, FormerRules } from "@hr/rules/attendance/attendance-facts";
import type { AttendanceSettings } from "@hr/rules/attendance/settings";
import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { selectSettings, withDefaults } from "./settings-queries.ts";

interface DatedRules {
  rules: CompanyRules & Pick<AttendanceSettings, "smartWorkingDays">;
  formerRules: FormerRules[];
}

/** Today's rules, and those that held on earlier days from this date on. */
export async function loadRulesSince(
  { db, organisation }: OrganisationContext,
  start: CalendarDate,
): Promise<DatedRules> {
  const former = sql<FormerRules[]>`to_json(array(
    select json_build_object(
      'lastDate', last_date, 'clocksPerDay', clocks_per_day, 'voucherMinutes', voucher_minutes,
      'tripsEarnVouchers', trips_earn_vouchers, 'overtimeToleranceMinutes', overtime_tolerance_minutes
    )
    from former_attendance_rules where last_date >= ${start} order by last_date
  ))`;
  const saved = await selectSettings(db).select(former.as("formerRules")).executeTakeFirstOrThrow();
  const settings = withDefaults(saved);
  return {
    rules: {
      clocksPerDay: organisation.clocksPerDay,
      voucherMinutes: settings.mealVouchersEnabled ? Math.round(settings.voucherHours * 60) : null,
      tripsEarnVouchers: settings.tripsEarnVouchers,
      overtimeToleranceMinutes: settings.overtimeToleranceMinutes,
      smartWorkingDays: settings.smartWorkingDays,
    },
    formerRules: saved.formerRules,
  };
}

/** Days that are over stay under the rules that people worked by. Of several changes in a day, the first keeps them. */
export async function keepRulesOfPastDays(context: OrganisationContext): Promise<void> {
  const today = dateInZone(context.now, context.organisation.timeZone);
  const { rules } = await loadRulesSince(context, today);
  await context.db
    .insertInto("formerAttendanceRules")
    .values({ ...rules, lastDate: addDays(today, -1) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
