import { clockedMinutes, creditedMinutes } from "@hr/rules/attendance/work-day";
import { calendarDay, expectedMinutes, type WorkCalendar } from "@hr/rules/holidays/work-calendar";
import { writeCsv } from "../../exports/csv.ts";
import { offMainThread } from "../../exports/off-main-thread.ts";
import type { Cell } from "../../exports/table.ts";
import type { RecordedPunch } from "../attendance/queries.ts";

export interface MonthFacts {
  clocksPerDay: number;
  people: { name: string; calendar: WorkCalendar; punches: RecordedPunch[] }[];
}

export function attendanceCsv({ clocksPerDay, people }: MonthFacts): Uint8Array {
  const rows: Cell[][] = [];
  for (const { name, calendar, punches } of people) {
    for (const [date, day] of Map.groupBy(punches, ({ workDate }) => workDate)) {
      const credited = creditedMinutes(day, clocksPerDay, expectedMinutes(calendarDay(calendar, date)));
      rows.push([name, { date }, { number: clockedMinutes(day), decimals: 0 }, { number: credited, decimals: 0 }]);
    }
  }
  return writeCsv({ headings: ["Name", "Date", "Clocked minutes", "Credited minutes"], rows }, "international");
}

export const renderAttendanceCsv = offMainThread(import.meta.url, attendanceCsv);
