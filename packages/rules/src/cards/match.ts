import { daysBetween, type CalendarDate } from "../calendar/dates.ts";
import type { ExpenseLine } from "../expenses/review.ts";
import { groupBy } from "../group-by.ts";
import type { ChargeFacts } from "./charge.ts";
import { likenessOf, type Likeness, type Purchase } from "./likeness.ts";

export interface ChargeToMatch extends ChargeFacts {
  id: string;
  /** It still lacks its expense. */
  isOpen: boolean;
  /** Someone has said that these expenses are other payments. */
  dismissedIds: string[];
}

export type ExpenseToMatch = Purchase & Pick<ExpenseLine, "id" | "paidBy" | "status">;

export interface Pair extends Likeness {
  charge: ChargeToMatch;
  expense: ExpenseToMatch;
}

/** An issuer may date a charge when it settles, and a hotel may charge before it invoices. */
const USUAL_DAYS = { before: 3, after: 5 };

const isClose = ({ days }: Pair): boolean => days >= -USUAL_DAYS.before && days <= USUAL_DAYS.after;
const isAlike = (pair: Pair): boolean => pair.amount === "same" && pair.merchant === "same" && isClose(pair);
const isOnCard = ({ expense }: Pair): boolean => expense.paidBy === "companyCard";

/** Two equal charges on one day fit two equal expenses either way round. */
function alikeOnOneDay(pairs: Pair[]): Pair[] {
  return pairs.filter((pair) => isAlike(pair) && pair.days === 0);
}

/** As many equal charges as equal expenses are paired in order of date. */
function alikeInOrder(pairs: Pair[]): Pair[] {
  const alike = pairs.filter((pair) => isAlike(pair) && isOnCard(pair));
  const rivalsOf = indexRivals(alike);
  return alike.filter((pair) => {
    const [ofCharge, ofExpense] = rivalsOf(pair);
    return ofCharge.length === ofExpense.length && ofCharge.indexOf(pair) === ofExpense.indexOf(pair);
  });
}

/** With only the amount or only the merchant to go by, nothing else may fit either side. */
function withoutRival(pairs: Pair[]): Pair[] {
  const likely = pairs.filter((pair) => pair.amount === "same" || (pair.merchant === "same" && isClose(pair)));
  const rivalsOf = indexRivals(likely);
  return likely.filter((pair) => {
    const { amount, merchant } = pair;
    const fits = amount === "same" ? merchant !== "different" : amount === "near";
    return fits && isClose(pair) && rivalsOf(pair).every(({ length }) => length === 1);
  });
}

/** Gives the pairs that share a pair's charge, and those that share its expense. Both include the pair itself. */
function indexRivals(pairs: Pair[]): (pair: Pair) => [Pair[], Pair[]] {
  const byCharge = groupBy(pairs, ({ charge }) => charge);
  const byExpense = groupBy(pairs, ({ expense }) => expense);
  return ({ charge, expense }) => [byCharge.get(charge) ?? [], byExpense.get(expense) ?? []];
}

function inOrderOfDate<Item extends { date: CalendarDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => daysBetween(b.date, a.date));
}

function pairsOf(charges: readonly ChargeToMatch[], expenses: readonly ExpenseToMatch[]): Pair[] {
  const ordered = inOrderOfDate(expenses);
  return inOrderOfDate(charges).flatMap((charge) =>
    ordered.flatMap((expense) => {
      const likeness = likenessOf(charge, expense);
      return likeness && !charge.dismissedIds.includes(expense.id) ? { ...likeness, charge, expense } : [];
    }),
  );
}

/**
 * Pairs one person's charges with their expenses that have none. What is doubtful is only offered, and so is every
 * expense that they say they paid themselves.
 */
export function matchCharges(
  charges: readonly ChargeToMatch[],
  expenses: readonly ExpenseToMatch[],
): { matches: Pair[]; offers: Pair[] } {
  const pairs = pairsOf(charges, expenses);
  const taken = new Set<ChargeToMatch | ExpenseToMatch>(charges.filter(({ isOpen }) => !isOpen));
  const isFree = ({ charge, expense }: Pair): boolean => !taken.has(charge) && !taken.has(expense);

  const matches: Pair[] = [];
  for (const findSure of [alikeOnOneDay, alikeInOrder, withoutRival]) {
    for (const pair of findSure(pairs.filter(isFree))) {
      if (!isFree(pair) || !isOnCard(pair)) continue;
      matches.push(pair);
      taken.add(pair.charge).add(pair.expense);
    }
  }

  return { matches, offers: pairs.filter((pair) => (isFree(pair) ? isWorthOffering(pair) : isClaimedTwice(pair))) };
}

function isWorthOffering(pair: Pair): boolean {
  return isClose(pair) || (pair.amount === "same" && (isOnCard(pair) || pair.merchant === "same"));
}

/** The charge has its expense, and the same payment also waits to be reimbursed. */
function isClaimedTwice(pair: Pair): boolean {
  return isAlike(pair) && !isOnCard(pair) && pair.expense.status !== "reimbursed";
}
