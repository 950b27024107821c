import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { BoardLine } from "@hr/rules/payroll/board";
import type { Db } from "../../../database/database.ts";
import { loadWaitingDates } from "../../terminals/files/waiting-queries.ts";

/** A line for each person, and for each unknown badge, whose punches from a file wait for HR. */
export async function loadFilePunchLines(db: Db, month: CalendarMonth): Promise<BoardLine[]> {
  const waiting = await loadWaitingDates(db, periodOfMonth(month));
  return waiting.map(({ personId, name, dates }) => ({
    kind: "filePunch",
    personId,
    name,
    date: dates[0] ?? null,
    ownerIds: [],
    days: dates.map((date) => ({ date, minutes: 0 })),
  }));
}
