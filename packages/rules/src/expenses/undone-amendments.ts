import { splitInputOf, type ExpenseFacts } from "./expense.ts";
import { isIncrease } from "./price.ts";
import type { ExpenseLine } from "./review.ts";

/** One that HR made while the report waited, which its owner could then withdraw and edit. */
interface EarlyAmendment {
  /** Null once its expense has been deleted. */
  expenseId: string | null;
  before: ExpenseFacts;
  after: ExpenseFacts;
}

/** The facts that decide who pays what, in a fixed order. */
function termsOf(expense: ExpenseFacts): unknown[] {
  const { date, amount, currency, vat, rateOverride, paymentMethod, paidBy, rechargeable } = expense;
  const links = [expense.category, expense.project, expense.customer, expense.trip].map((link) => link?.id);
  const splits = JSON.stringify(expense.splits.map(splitInputOf));
  return [date, amount, currency, vat, rateOverride, paymentMethod, paidBy, rechargeable, splits, ...links];
}

function departsFrom(amendments: EarlyAmendment[], line: ExpenseLine): boolean {
  const asHrLeftIt = amendments.at(-1)?.after;
  if (!asHrLeftIt) return false;

  const wasAmended = (index: number): boolean =>
    amendments.some(({ before, after }) => termsOf(before)[index] !== termsOf(after)[index]);
  const left = termsOf(asHrLeftIt);
  return isIncrease(asHrLeftIt, line) || termsOf(line).some((term, index) => term !== left[index] && wasAmended(index));
}

function repeatsLoweredClaim({ before, after }: EarlyAmendment, line: ExpenseLine): boolean {
  const isSameClaim = line.date === before.date && line.amount === before.amount && line.currency === before.currency;
  return isSameClaim && isIncrease(after, line);
}

/** The lines of a report in which its owner has changed what HR amended, or claims it anew. Amendments come oldest first. */
export function linesUndoing(amendments: EarlyAmendment[], lines: readonly ExpenseLine[]): ExpenseLine[] {
  const leftOut = amendments.filter(({ expenseId }) => !lines.some(({ id }) => id === expenseId));
  return lines.filter((line) => {
    const own = amendments.filter(({ expenseId }) => expenseId === line.id);
    return departsFrom(own, line) || leftOut.some((amendment) => repeatsLoweredClaim(amendment, line));
  });
}
