import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import type { PersonFacts } from "@hr/rules/attendance/attendance-facts";
import { offMainThread } from "../../exports/off-main-thread.ts";
import { personFacts, type AttendanceFacts } from "../attendance/attendance-facts.ts";

/** Nothing is expected of a day that is still to come, or on which the person could not yet punch here. */
function counts(day: AttendanceDay, { trackedFrom, today }: PersonFacts): boolean {
  if (!day.employed || day.date > today) return false;
  return day.workedMinutes > 0 || day.smartWorking || (day.dueMinutes > 0 && day.date >= trackedFrom);
}

function overtimeOf({ extraTime }: AttendanceDay): number {
  return extraTime.minutes - extraTime.refusedMinutes;
}

/** The days as JSON text for PostgreSQL. */
export function attendanceRows(facts: AttendanceFacts): string {
  const rows = [...facts.people.keys()].flatMap((memberId) => {
    const person = personFacts(facts, memberId);
    return attendanceDays(facts, person)
      .filter((day) => counts(day, person))
      .map((day) => ({
        member_id: memberId,
        date: day.date,
        worked: day.ordinaryMinutes + day.toleratedMinutes + overtimeOf(day),
        due: day.dueMinutes,
        overtime: overtimeOf(day),
        vouchers: Number(day.voucher),
        smart_working: Number(day.smartWorking),
      }));
  });
  return JSON.stringify(rows);
}

export const attendanceRowsInThread = offMainThread(import.meta.url, attendanceRows);
