import { moneyLinesOf, type MoneyLine, type Role } from "./money-lines.ts";
import type { Transcript } from "./transcript.ts";
import { countVotes, type Vote, type Winner } from "./votes.ts";

const WEIGHTS = {
  payable: 4,
  total: 3,
  earlierTotal: 1,
  netPlusTax: 3,
  cashLessChange: 3,
  card: 2,
  exactCash: 1,
  echo: 1,
};

/** Cash is rounded to five cents at most. */
const MAX_ROUNDING = 4;
const MAX_TAX_RATE = 27;

function amountsOf(lines: MoneyLine[], role: Role): number[] {
  return lines.filter((line) => line.role === role).map(({ amount }) => amount);
}

/** A receipt works towards its total, and then turns to the payment. A total below that sums up a table of taxes. */
function printedTotals(lines: MoneyLine[]): Vote<number>[] {
  const firstTotal = lines.findIndex(({ role }) => role === "total" || role === "payable");
  const payment = lines.findIndex(({ role }, at) => at > firstTotal && ["tendered", "card", "change"].includes(role));
  const bill = payment < 0 ? lines : lines.slice(0, payment);
  const last = bill.filter(({ role, amount }) => amount > 0 && (role === "total" || role === "payable")).at(-1);
  return lines.flatMap((line) => {
    if (line.role === "payable") return { value: line.amount, weight: WEIGHTS.payable };
    if (line.role !== "total") return [];
    return { value: line.amount, weight: line === last ? WEIGHTS.total : WEIGHTS.earlierTotal };
  });
}

/** With no change given, cash that repeats another line's amount was the exact sum. */
function exactCash(lines: MoneyLine[]): Vote<number>[] {
  return amountsOf(lines, "tendered")
    .filter((cash) => lines.some(({ role, amount }) => role !== "tendered" && amount === cash))
    .map((value) => ({ value, weight: WEIGHTS.exactCash }));
}

function payments(lines: MoneyLine[]): Vote<number>[] {
  const cards = amountsOf(lines, "card").map((value) => ({ value, weight: WEIGHTS.card }));
  const changeAt = lines.findIndex(({ role }) => role === "change");
  const change = lines[changeAt]?.amount;
  const tendered = amountsOf(lines.slice(0, changeAt), "tendered").at(-1);
  if (change === undefined) return [...cards, ...exactCash(lines)];
  if (tendered === undefined) return cards;
  return [...cards, { value: tendered - change, weight: WEIGHTS.cashLessChange }];
}

/** Whether the tax is a whole percentage of the net amount, to the cent. */
function isTaxOn(net: number, tax: number): boolean {
  const rate = Math.round((100 * tax) / net);
  return rate >= 1 && rate <= MAX_TAX_RATE && Math.abs((net * rate) / 100 - tax) < 1;
}

function differsInOneDigit(one: number, other: number): boolean {
  const [digits, others] = [String(one), String(other)];
  return digits.length === others.length && digits.split("").filter((digit, at) => digit !== others[at]).length === 1;
}

/** Net and tax may cover only a part of the bill, so their sum speaks only where it mends one digit of a total. */
function corrections(lines: MoneyLine[], claims: Vote<number>[]): Vote<number>[] {
  const pairs = [
    ...lines.flatMap(({ amount }) => amountsOf(lines, "tax").map((tax) => [amount, tax])),
    ...lines.map(({ amounts }) => amounts.slice(-2)),
  ];
  const sums = new Set(pairs.flatMap(([net = 0, tax = 0]) => (isTaxOn(net, tax) ? net + tax : [])));
  return [...sums]
    .filter((sum) => claims.some(({ value }) => differsInOneDigit(value, sum) && Math.abs(value - sum) >= 10))
    .map((value) => ({ value, weight: WEIGHTS.netPlusTax }));
}

/** What bears out a total without naming it: the same amount on another line, or net and tax that add up to it. */
function echoes(lines: MoneyLine[], value: number): Vote<number>[] {
  const isSum = ({ amounts }: MoneyLine): boolean =>
    amounts.length > 1 && amounts.some((amount, at) => amount + (amounts[at + 1] ?? 0) === value);
  const signs = [
    amountsOf(lines, "tendered").includes(value),
    amountsOf(lines, "subtotal").some((net) => [0, ...amountsOf(lines, "tax")].includes(value - net)),
    lines.some(isSum) || amountsOf(lines, "other").includes(value),
  ];
  return signs.filter(Boolean).map(() => ({ value, weight: WEIGHTS.echo }));
}

/** The cents that a line adds or takes off, or by which one total differs from the one before. */
function roundingsOf(lines: MoneyLine[]): number[] {
  const totals = printedTotals(lines).map(({ value }) => value);
  const steps = totals.map((total, at) => Math.abs(total - (totals[at - 1] ?? total)));
  return [...steps, ...amountsOf(lines, "rounding")].filter((cents) => cents > 0 && cents <= MAX_ROUNDING);
}

/** Amounts that differ by rounding are no rivals. They count as the rounded one, unless that is printed nowhere. */
function afterRounding(tries: MoneyLine[][], value: number): number {
  const roundings = [0, ...tries.flatMap(roundingsOf)];
  const printed = tries.flat().flatMap(({ amount }) => (roundings.includes(Math.abs(amount - value)) ? amount : []));
  const unrounded = printed.includes(value) ? value : printed[0];
  return printed.find((amount) => amount % 5 === 0) ?? unrounded ?? value;
}

/** The amount that was paid, in hundredths. */
export function findTotal(transcripts: Transcript[]): Winner<number> | null {
  const tries = transcripts.map(moneyLinesOf);
  const claims = tries
    .flatMap((lines) => [...printedTotals(lines), ...payments(lines)])
    .filter(({ value }) => value > 0);
  const corrected = [...claims, ...tries.flatMap((lines) => corrections(lines, claims))];
  const candidates = [...new Set(corrected.map(({ value }) => value))];
  const votes = [...corrected, ...tries.flatMap((lines) => candidates.flatMap((value) => echoes(lines, value)))];
  return countVotes(votes.map(({ value, weight }) => ({ value: afterRounding(tries, value), weight })));
}
