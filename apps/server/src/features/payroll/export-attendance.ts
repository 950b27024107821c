import { EMPLOYEE_ROLES, PAYROLL_ROLES } from "@hr/rules/accounts/roles";
import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import { monthField } from "@hr/rules/input/fields";
import type { MemberContext } from "../../context/context.ts";
import { requireRole } from "../../context/permissions.ts";
import { defineExport } from "../../exports/define-export.ts";
import { loadAttendanceFacts } from "../attendance/attendance-days.ts";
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

async function loadMonthFacts(context: MemberContext, month: CalendarMonth): Promise<MonthFacts> {
  const members = await context.db
    .selectFrom("members")
    .select(["id", "name"])
    .where("role", "in", EMPLOYEE_ROLES)
    .orderBy("name")
    .execute();
  const memberIds = members.map(({ id }) => id);
  return { members, attendance: await loadAttendanceFacts(context, memberIds, periodOfMonth(month)) };
}
