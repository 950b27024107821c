import type { CellChoice } from "../imports/cells.ts";
import type { TableRow } from "../imports/table-row.ts";
import { parseInput } from "../input/parse-input.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import { LEAVE_UNITS, totalOf, type LeaveUnit } from "./amounts.ts";
import { isTakenByTheHour, type AbsenceCategory } from "./category.ts";
import type { LeaveDay } from "./count-days.ts";
import type { BOOKED_LEAVE_LAYOUT } from "./import-layout.ts";
import { readHours } from "./imported-hours.ts";
import { leaveInput, type LeaveInput } from "./inputs.ts";

export type BookedLeaveColumn = (typeof BOOKED_LEAVE_LAYOUT.columns)[number]["key"];
export type BookedLeaveRow = TableRow<BookedLeaveColumn>;

// People write `9`, `9.30` and `09:30`. Excel writes `9:30:00`.
const TIME_OF_DAY = /^(\d\d?)(?:[:.,](\d\d))?(?::00)?$/;
const TIME_AFTER_DATE = /[t\s](\d\d?:\d\d.*)$/i;

// In days or in hours. A smaller difference comes from rounding, or from `7.30` for seven and a half.
const LEAST_DIFFERENCE = 0.5;

const IS_APPROVED: CellChoice<boolean>[] = [
  {
    value: true,
    name: { en: "Approved", it: "Approvata" },
    aliases: ["Approvato", "Approvate", "Autorizzata", "Autorizzato", "Confermata", "Confermato", "Accepted", "Taken"],
  },
  { value: false, name: { en: "Pending", it: "In attesa" }, aliases: ["To approve", "Da approvare", "Submitted"] },
  { value: false, name: { en: "Rejected", it: "Rifiutata" }, aliases: ["Refused", "Denied", "Rifiutato", "Respinta"] },
  { value: false, name: { en: "Cancelled", it: "Annullata" }, aliases: ["Canceled", "Annullato"] },
];

/** Another program's list may hold every request, whatever became of it. */
export function isApproved(row: BookedLeaveRow): boolean {
  return !row.has("status") || row.choice("status", IS_APPROVED);
}

export function readBookedLeave(row: BookedLeaveRow, category: AbsenceCategory): LeaveInput {
  const start = row.date("start");
  const end = row.has("end") ? row.date("end") : start;
  const inDates = start === end && isTakenByTheHour(category) ? timesInDates(row) : null;
  return parseInput(leaveInput, {
    categoryId: category.id,
    start,
    end,
    startTime: timeOf(row.text("startTime")) ?? inDates?.startTime,
    endTime: timeOf(row.text("endTime")) ?? inDates?.endTime,
    certificate: row.text("certificate"),
  });
}

/** As in `15/03/2027 09:00`. Programs write midnight, or the same time twice, for a whole day. */
function timesInDates(row: BookedLeaveRow): { startTime: string; endTime: string } | null {
  const timeIn = (key: BookedLeaveColumn): string | null => timeOf(TIME_AFTER_DATE.exec(row.text(key))?.[1] ?? "");
  const [startTime, endTime] = [timeIn("start"), timeIn("end")];
  if (!startTime || !endTime || startTime === "00:00" || startTime === endTime) return null;
  return { startTime, endTime };
}

/** Text that is no time is left as it is, to be refused with the rest of the input. */
function timeOf(text: string): string | null {
  const [, hours, minutes = "00"] = TIME_OF_DAY.exec(text) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}` : text || null;
}

/** Dates without times book whole days, which is wrong if the row itself says "2 hours" or "0.5 days". */
export function checkStatedLength(row: BookedLeaveRow, days: LeaveDay[], unit: LeaveUnit): void {
  const stated = {
    days: row.has("days") ? row.number("days") : 0,
    hours: row.has("hours") ? readHours(row, "hours", "decimals") : 0,
  };
  const counted = {
    days: unit === "days" ? totalOf(days, unit) : days.filter(({ minutes }) => minutes > 0).length,
    hours: sumOf(days, ({ minutes }) => minutes) / 60,
  };
  const field = [unit, ...LEAVE_UNITS].find((each) => stated[each] !== 0);
  if (field && Math.abs(stated[field] - counted[field]) >= LEAST_DIFFERENCE) {
    throw new Refusal("BOOKED_LEAVE_LENGTH_DIFFERS", { field });
  }
}
