import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import type { MemberContext } from "../../context/context.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { findWeek, loadWeek, type Week } from "./queries.ts";
import { loadTimesheetDays } from "./week-hints.ts";

interface WeekReview {
  memberId: string;
  memberName: string;
  week: Week;
  days: AttendanceDay[];
}

/** Someone's week beside their attendance, for their approver, their manager or HR. */
export async function loadWeekReview(context: MemberContext, id: string): Promise<WeekReview> {
  const { memberId, memberName, weekStart } = await findWeek(context.db, id);
  await requireViewOfRequest(context, "timesheet", { id, memberId });
  return {
    memberId,
    memberName,
    week: await loadWeek(context.db, memberId, weekStart),
    days: await loadTimesheetDays(context, memberId, weekStart),
  };
}
