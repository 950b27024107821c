import { groupBy } from "../group-by.ts";
import { isPremium, type PayItem } from "../schedules/pay-items.ts";
import { sumOf } from "../sum.ts";
import { isCountedInDays } from "./pay-codes.ts";
import type { PayLine } from "./pay-lines.ts";

/** What passes from one pay item to another. Null stands for no item: it was not counted, or no longer is. */
export interface PayMove {
  from: PayItem | null;
  to: PayItem | null;
  /** Minutes, or days for an item that is counted in days. */
  amount: number;
  people: number;
}

interface TotalChange {
  code: PayItem;
  /** Below zero for a loss. */
  amount: number;
}

/** How one person's totals differ between two counts of a month. */
export function movesBetween(before: PayLine[], after: PayLine[], codes: PayItem[]): PayMove[] {
  const changes = codes.map((code) => ({ code, amount: amountOf(after, code) - amountOf(before, code) }));
  const inDays = changes.filter(({ code }) => isCountedInDays(code.item));
  const premiums = changes.filter(({ code }) => isPremium(code.item));
  const hours = changes.filter((change) => !inDays.includes(change) && !premiums.includes(change));

  // Hours can only become other hours, and a premium another premium.
  return [hours, premiums, ...inDays.map((change) => [change])].flatMap(pairUp);
}

function amountOf(lines: PayLine[], { key, item }: PayItem): number {
  const own = lines.filter((line) => line.key === key);
  return isCountedInDays(item) ? own.length : sumOf(own, ({ minutes }) => minutes);
}

/** Gives each loss to the gains, in the order of the codes. */
function pairUp(changes: TotalChange[]): PayMove[] {
  const gains = changes.filter(({ amount }) => amount > 0).map((gain) => ({ ...gain }));
  const moves: PayMove[] = [];

  for (const loss of changes.filter(({ amount }) => amount < 0)) {
    let left = -loss.amount;
    for (const gain of gains) {
      const amount = Math.min(left, gain.amount);
      moves.push({ from: loss.code, to: gain.code, amount, people: 1 });
      gain.amount -= amount;
      left -= amount;
    }
    moves.push({ from: loss.code, to: null, amount: left, people: 1 });
  }
  for (const { code, amount } of gains) moves.push({ from: null, to: code, amount, people: 1 });
  return moves.filter(({ amount }) => amount > 0);
}

/** Adds up the moves of many people, the largest first. */
export function totalMoves(moves: PayMove[]): PayMove[] {
  return [...groupBy(moves, ({ from, to }) => `${from?.key} ${to?.key}`).values()]
    .map((alike) => ({ ...alike[0], amount: sumOf(alike, ({ amount }) => amount), people: alike.length }))
    .sort((one, other) => other.amount - one.amount);
}
