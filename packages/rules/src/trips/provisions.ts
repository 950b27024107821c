import type { CalendarDate } from "../calendar/dates.ts";
import type { ExpenseWarning } from "../expenses/review.ts";
import { PROVISIONS, type Provision } from "../expenses/settings.ts";
import type { Cover } from "./allowance.ts";

/** A meal or a stay that the company pays for. */
export interface ProvidedCost {
  expenseId: string;
  date: CalendarDate;
  tripId: string | null;
  provides: Provision;
}

export interface TripDay {
  date: CalendarDate;
  tripId: string;
  tripEnd: CalendarDate;
}

/** A hotel's bill has one date and may be for several nights, so a trip's lodging counts for each of its nights. */
export function costsOn({ date, tripId, tripEnd }: TripDay, costs: readonly ProvidedCost[]): ProvidedCost[] {
  return costs.filter(
    (cost) => cost.date === date || (cost.provides === "lodging" && cost.tripId === tripId && date < tripEnd),
  );
}

export function isCovered(provision: Provision, cover: Cover): boolean {
  return cover === provision || cover === "both";
}

export function coverOf(provisions: readonly Provision[]): Cover {
  return new Set(provisions).size > 1 ? "both" : (provisions[0] ?? "nothing");
}

export function leavesOut(claimed: Cover, provided: Cover): boolean {
  return PROVISIONS.some((provision) => isCovered(provision, provided) && !isCovered(provision, claimed));
}

interface ClaimedAllowance extends TripDay {
  expenseId: string;
  cover: Cover;
  /** It was submitted in another report, whose approver may not have known of this one. */
  isSubmittedApart: boolean;
}

/** Warns of each allowance that leaves out what was provided, or else of the cost that has come after it. */
export function allowanceWarnings(
  allowances: readonly ClaimedAllowance[],
  costs: readonly ProvidedCost[],
  voucherDates: readonly CalendarDate[],
): Map<string, ExpenseWarning[]> {
  const byExpenseId = new Map<string, ExpenseWarning[]>();
  function warn({ expenseId }: { expenseId: string }, kind: ExpenseWarning["kind"]): void {
    const others = byExpenseId.get(expenseId)?.filter((warning) => warning.kind !== kind) ?? [];
    byExpenseId.set(expenseId, [...others, { kind, limit: null }]);
  }

  for (const allowance of allowances) {
    const { date, cover, isSubmittedApart } = allowance;
    for (const cost of costsOn(allowance, costs).filter(({ provides }) => !isCovered(provides, cover))) {
      if (isSubmittedApart) warn(cost, "besideAllowance");
      else warn(allowance, "allowanceTooHigh");
    }
    if (voucherDates.includes(date) && !isCovered("meals", cover)) warn(allowance, "allowanceWithVoucher");
  }
  return byExpenseId;
}
