import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import type { MemberContext } from "../../context/context.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { contentOf, findWeek, loadWeek, type ShownWeek } from "./queries.ts";
import { loadTimesheetDays } from "./week-hints.ts";

interface WeekReview {
  memberId: string;
  memberName: string;
  isPart: boolean;
  week: ShownWeek;
  days: AttendanceDay[];
}

/**
 * Someone's week beside their attendance, for their approver, their manager or HR. A project lead gets only their
 * projects' hours, and no attendance, from which the rest could be worked out.
 */
export async function loadWeekReview(context: MemberContext, id: string): Promise<WeekReview> {
  const { memberId, memberName, weekStart } = await findWeek(context.db, id);
  const { onlyProjectIds } = await requireViewOfRequest(context, "timesheet", { id, memberId });
  const week = { ...(await loadWeek(context.db, memberId, weekStart)), timerRuns: [] };
  if (!onlyProjectIds) {
    return { memberId, memberName, isPart: false, week, days: await loadTimesheetDays(context, memberId, weekStart) };
  }

  const entries = week.entries.filter(({ projectId }) => projectId !== null && onlyProjectIds.includes(projectId));
  return { memberId, memberName, isPart: true, week: { ...week, ...contentOf(entries) }, days: [] };
}
