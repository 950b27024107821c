import { addMonths, type CalendarMonth } from "../calendar/dates.ts";

export const MONTH_STATES = ["open", "closed", "downloaded", "changed"] as const;

export type MonthState = (typeof MONTH_STATES)[number];

export interface Download {
  version: number;
  /** False while some of its sites have not been downloaded. */
  isWhole: boolean;
}

/** A closed month, as it stands for one reader. */
export interface ClosedMonth {
  month: CalendarMonth;
  newestVersion: number;
  /** Oldest first. */
  downloads: Download[];
}

export interface Lifetime {
  thisMonth: CalendarMonth;
  firstMonth: CalendarMonth;
}

export function stateOf(closed: ClosedMonth | undefined): MonthState {
  if (!closed) return "open";
  const { downloads, newestVersion } = closed;
  if (downloads.some(({ version, isWhole }) => version === newestVersion && isWhole)) return "downloaded";
  return downloads.some(({ version }) => version < newestVersion) ? "changed" : "closed";
}

/** The version that the reader had before this one. If they took only single sites, it is the oldest of those. */
export function downloadedBefore(version: number, downloads: Download[]): number | null {
  const earlier = downloads.filter((download) => download.version < version);
  return (earlier.findLast(({ isWhole }) => isWhole) ?? earlier[0])?.version ?? null;
}

/** The month to look at first: one that changed since it was downloaded, or else the one that is being paid. */
export function defaultMonth(closed: readonly ClosedMonth[], lifetime: Lifetime): CalendarMonth {
  return closed.find((month) => stateOf(month) === "changed")?.month ?? monthBeingPaid(closed, lifetime);
}

/** Every month that has changed, and the one being paid if it is new. With none of those, that one again. */
export function monthsToDownload(closed: readonly ClosedMonth[], lifetime: Lifetime): CalendarMonth[] {
  const beingPaid = monthBeingPaid(closed, lifetime);
  const due = closed.filter(
    (each) => stateOf(each) === "changed" || (each.month === beingPaid && stateOf(each) === "closed"),
  );
  return due.length > 0 ? due.map(({ month }) => month) : [beingPaid];
}

/** Last month. It is this month where that has been closed early, or where the organisation is newer than last month. */
function monthBeingPaid(closed: readonly ClosedMonth[], { thisMonth, firstMonth }: Lifetime): CalendarMonth {
  const lastMonth = addMonths(thisMonth, -1);
  const months = new Set(closed.map(({ month }) => month));
  if (months.has(thisMonth)) return thisMonth;
  return firstMonth <= lastMonth || months.has(lastMonth) ? lastMonth : thisMonth;
}

export type Readiness = MonthState | "lacksCodes";

/** A month is not ready for a reader whose file cannot be made. */
export function readinessOf({ state, lacksCodes }: { state: MonthState; lacksCodes: boolean }): Readiness {
  return lacksCodes && isReady(state) ? "lacksCodes" : state;
}

export function isReady(readiness: Readiness): boolean {
  return readiness === "closed" || readiness === "changed";
}
