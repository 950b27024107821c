import { EMPLOYEE_ROLES, PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { monthField } from "@hr/rules/input/fields";
import type { MemberContext } from "../../context/context.ts";
import { requireRole } from "../../context/permissions.ts";
import { defineExport } from "../../exports/define-export.ts";
import { loadPunchesOfPeriod } from "../attendance/queries.ts";
import { loadWorkCalendars } from "../holidays/work-calendars.ts";
import { renderAttendanceCsv, type MonthFacts } from "./attendance-csv.ts";

export const attendanceExport = defineExport({
  name: "exportAttendance",
  request: monthField,
  async produce({ runtime, load, reportProgress }, month) {
    const facts = await load((context) => loadMonthFacts(context, month));
    await reportProgress(0.5);
    return { fileName: `attendance-${month}.csv`, bytes: await renderAttendanceCsv(runtime, facts) };
  },
});

export function exportAttendance(context: MemberContext, month: CalendarMonth): Promise<string> {
  requireRole(context.member, PAYROLL_ROLES);
  return attendanceExport.start(context, month);
}

async function loadMonthFacts({ db, organisation }: MemberContext, month: CalendarMonth): Promise<MonthFacts> {
  const period = periodOfMonth(month);
  const members = await db
    .selectFrom("members")
    .select(["id", "name"])
    .where("role", "in", EMPLOYEE_ROLES)
    .orderBy("name")
    .execute();
  const calendars = await loadWorkCalendars(
    db,
    members.map(({ id }) => id),
    period,
  );
  const punches = Map.groupBy(await loadPunchesOfPeriod(db, period), ({ memberId }) => memberId);
  const people = members.flatMap(({ id, name }) => {
    const calendar = calendars.get(id);
    return calendar ? [{ name, calendar, punches: punches.get(id) ?? [] }] : [];
  });
  return { clocksPerDay: organisation.clocksPerDay, people };
}
