import { addMonths, type CalendarMonth } from "../calendar/dates.ts";

export const MONTH_STATES = ["open", "closed", "downloaded", "changed"] as const;

export type MonthState = (typeof MONTH_STATES)[number];

/** A closed month, as it stands for one reader. */
export interface ClosedMonth {
  month: CalendarMonth;
  newestVersion: number;
  downloadedVersion: number | null;
}

export function stateOf(closed: ClosedMonth | undefined): MonthState {
  if (!closed) return "open";
  if (closed.downloadedVersion === null) return "closed";
  return closed.downloadedVersion < closed.newestVersion ? "changed" : "downloaded";
}

/**
 * The month to look at first: one that changed since it was downloaded, or else last month. It is this month
 * where that has been closed early, or where the organisation is newer than last month.
 */
export function defaultMonth(
  closed: readonly ClosedMonth[],
  { thisMonth, firstMonth }: { thisMonth: CalendarMonth; firstMonth: CalendarMonth },
): CalendarMonth {
  const changed = closed.find((month) => stateOf(month) === "changed");
  if (changed) return changed.month;

  const lastMonth = addMonths(thisMonth, -1);
  const months = new Set(closed.map(({ month }) => month));
  if (months.has(thisMonth)) return thisMonth;
  return firstMonth <= lastMonth || months.has(lastMonth) ? lastMonth : thisMonth;
}
