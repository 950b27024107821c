import { distance } from "fastest-levenshtein";
import { sumOf } from "../sum.ts";
import { adjustedSums, includesTax, sumOfItems, taxTableSums, withRolesChecked } from "./arithmetic.ts";
import { amountsOf, type MoneyLine } from "./money-lines.ts";
import { countVotes, type Vote, type Winner } from "./votes.ts";

/** For lines that say what the total is. */
const CLAIMS = { lastTotal: 3, otherTotal: 1, paidLessChange: 3, payment: 2 };
/** For what bears a total out without naming it. */
const PROOFS = { items: 2, adjustments: 2, taxTable: 2, tax: 1, echo: 1 };

/** Cash is rounded to five cents at most. */
const MAX_ROUNDING = 4;

function isTotal({ role, amount }: MoneyLine): boolean {
  return amount > MAX_ROUNDING && (role === "total" || role === "payable");
}

function isPayment({ role, amount }: MoneyLine): boolean {
  return role === "change" || (amount > 0 && (role === "tendered" || role === "charged"));
}

function isOneDigitApart(one: number, other: number): boolean {
  return distance(String(one), String(other)) === 1;
}

/** A receipt works towards its total, and then turns to the payment. A total below that mostly sums up something else. */
function printedTotals(lines: MoneyLine[]): Vote<number>[] {
  const firstTotal = lines.findIndex(isTotal);
  const payment = lines.findIndex((line, at) => at > firstTotal && isPayment(line));
  const bill = payment < 0 ? lines : lines.slice(0, payment);
  // After the amount to pay, a smaller total is a part of it, and a larger one adds a tip.
  const least = (amountsOf(bill, "payable").at(-1) ?? 0) - MAX_ROUNDING;
  const last = bill.filter((line) => isTotal(line) && line.amount >= least).at(-1);
  if (!last) return [];

  const isFinal = bill.slice(bill.indexOf(last)).every(({ amounts }) => amounts.length > 0);
  const isWorkedOut = adjustedSums(lines).includes(last.amount);
  const isStepTowardsIt = (line: MoneyLine): boolean =>
    bill.includes(line) &&
    line.amount !== last.amount &&
    (isWorkedOut || (last.role === "payable" && !isOneDigitApart(line.amount, last.amount)));
  return lines
    .filter((line) => isTotal(line) && !isStepTowardsIt(line))
    .map((line) => ({ value: line.amount, weight: line === last && isFinal ? CLAIMS.lastTotal : CLAIMS.otherTotal }));
}

/** What was paid, less the change. Several payments may be parts of the sum, or the same one named twice. */
function payments(lines: MoneyLine[]): Vote<number>[] {
  const sums = amountsOf(lines, "subtotal", "total", "payable");
  const belowItems = lines.slice(lines.findIndex((line) => isTotal(line) || line.role === "subtotal") + 1);
  const paid = amountsOf(belowItems.filter(isPayment), "tendered", "charged");
  const [change] = amountsOf(belowItems, "change");
  const together = paid.map((_, at) => sumOf(paid.slice(0, at + 1), (amount) => amount));
  const options = [...new Set([...paid, ...together])].map((amount) => amount - (change ?? 0));

  const matching = options.find((option) => sums.some((sum) => Math.abs(sum - option) <= MAX_ROUNDING));
  // Without the change, cash says nothing: it may be a banknote.
  const isTelling =
    new Set(paid).size === 1 && (change !== undefined || amountsOf(belowItems, "charged").some(Boolean));
  const value = matching ?? (isTelling ? options[0] : undefined);
  return value && value > 0 ? [{ value, weight: change ? CLAIMS.paidLessChange : CLAIMS.payment }] : [];
}

/** A proof counts in full if any try saw it, since misread figures do not agree by chance. */
function proofsOf(tries: MoneyLine[][], value: number): Vote<number>[] {
  const proofs: [number, (lines: MoneyLine[]) => boolean][] = [
    [PROOFS.items, (lines) => sumOfItems(lines).includes(value)],
    [PROOFS.adjustments, (lines) => adjustedSums(lines).includes(value)],
    [PROOFS.taxTable, (lines) => taxTableSums(lines).includes(value)],
    [PROOFS.tax, (lines) => includesTax(lines, value)],
    [PROOFS.echo, (lines) => amountsOf(lines, "other").includes(value)],
    [PROOFS.echo, (lines) => amountsOf(lines, "subtotal").includes(value)],
  ];
  return proofs.filter(([, holds]) => tries.some(holds)).map(([weight]) => ({ value, weight }));
}

/** The values with a claim of some weight, and those that one of them may be a misreading of. */
function candidates(tries: MoneyLine[][], claims: Vote<number>[]): number[] {
  const claimed = claims.map(({ value }) => value);
  const weightOf = (value: number): number => sumOf(claims, (claim) => (claim.value === value ? claim.weight : 0));
  const explained = amountsOf(tries.flat(), "tax", "adjustment", "rounding");
  const mayBeMisread = (value: number): boolean =>
    claimed.some((claim) => isOneDigitApart(value, claim) && !explained.includes(Math.abs(value - claim)));
  const sums = tries.flatMap((lines) => [...sumOfItems(lines), ...taxTableSums(lines), ...adjustedSums(lines)]);
  return [...new Set([...claimed, ...sums])].filter(
    (value) => weightOf(value) >= CLAIMS.otherTotal || mayBeMisread(value),
  );
}

/** Whether a line says so, or one total follows another that is a cent or two off a multiple of five. */
function isRounded(lines: MoneyLine[]): boolean {
  const totals = amountsOf(lines, "subtotal", "total", "payable");
  const roundsTo = (next: number, total: number): boolean => total !== next && Math.round(total / 5) * 5 === next;
  return amountsOf(lines, "rounding").some(Boolean) || totals.some((total, at) => roundsTo(totals[at + 1] ?? 0, total));
}

/** Amounts that differ by rounding are no rivals. They count as the rounded one, unless that is printed nowhere. */
function afterRounding(tries: MoneyLine[][], value: number): number {
  if (!tries.some(isRounded)) return value;
  const near = tries.flat().filter(({ amount }) => Math.abs(amount - value) <= MAX_ROUNDING);
  return (near.find(({ amount }) => amount % 5 === 0) ?? near.find(isTotal))?.amount ?? value;
}

/** The amount that was paid, in minor units. */
export function findTotal(readings: MoneyLine[][]): Winner<number> | null {
  const tries = readings.map(withRolesChecked);
  const ballots = tries
    .map((lines) => [...printedTotals(lines), ...payments(lines)])
    .filter(({ length }) => length > 0);
  // The tries share one voice. A total that only one of several saw is likely misread, and gets only a part of it.
  const voices = Math.max(ballots.length, Math.min(3, tries.length));
  const claims = ballots.flat().map(({ value, weight }) => ({ value, weight: weight / voices }));
  const proofs = candidates(tries, claims).flatMap((value) => proofsOf(tries, value));
  return countVotes(
    [...claims, ...proofs].map(({ value, weight }) => ({ value: afterRounding(tries, value), weight })),
  );
}
