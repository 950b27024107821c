import { attendanceDays, type AttendanceFacts } from "@hr/rules/attendance/attendance-days";
import { writeCsv } from "../../exports/csv.ts";
import { offMainThread } from "../../exports/off-main-thread.ts";
import type { Cell } from "../../exports/table.ts";

export interface MonthFacts {
  members: { id: string; name: string }[];
  attendance: AttendanceFacts;
}

export function attendanceCsv({ members, attendance }: MonthFacts): Uint8Array {
  const days = attendanceDays(attendance);
  const rows: Cell[][] = [];
  for (const { id, name } of members) {
    for (const { date, punches, clockedMinutes, creditedMinutes } of days.get(id) ?? []) {
      if (punches.length === 0 && creditedMinutes === 0) continue;
      rows.push([name, { date }, { number: clockedMinutes, decimals: 0 }, { number: creditedMinutes, decimals: 0 }]);
    }
  }
  return writeCsv({ headings: ["Name", "Date", "Clocked minutes", "Credited minutes"], rows }, "international");
}

export const renderAttendanceCsv = offMainThread(import.meta.url, attendanceCsv);
