import type { TableRow } from "../imports/table-row.ts";
import { parseInput } from "../input/parse-input.ts";
import type { BOOKED_LEAVE_LAYOUT } from "./import-layout.ts";
import { leaveInput, type LeaveInput } from "./inputs.ts";

export type BookedLeaveColumn = (typeof BOOKED_LEAVE_LAYOUT.columns)[number]["key"];
export type BookedLeaveRow = TableRow<BookedLeaveColumn>;

// People write `9`, `9.30` and `09:30`. Excel writes `9:30:00`.
const TIME_OF_DAY = /^(\d\d?)(?:[:.,](\d\d))?(?::00)?$/;

export function readBookedLeave(row: BookedLeaveRow, categoryId: string): LeaveInput {
  const start = row.date("start");
  return parseInput(leaveInput, {
    categoryId,
    start,
    end: row.has("end") ? row.date("end") : start,
    startTime: timeOf(row.text("startTime")),
    endTime: timeOf(row.text("endTime")),
    certificate: row.text("certificate"),
  });
}

/** Text that is no time is left as it is, to be refused with the rest of the input. */
function timeOf(text: string): string | null {
  const [, hours, minutes = "00"] = TIME_OF_DAY.exec(text) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}` : text || null;
}
