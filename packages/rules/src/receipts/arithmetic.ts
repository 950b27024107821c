// A receipt's figures add up, and misread ones hardly ever do.
import { sumOf } from "../sum.ts";
import { amountsOf, type MoneyLine } from "./money-lines.ts";

export const MAX_TAX_RATE = 27;
const MAX_ADJUSTMENTS = 4;

export function isSum({ role }: MoneyLine): boolean {
  return role === "subtotal" || role === "total" || role === "payable";
}

/** Of the lines above the first sum. One item alone is no sum. */
export function sumOfItems(lines: MoneyLine[]): number[] {
  const items = lines.slice(0, Math.max(0, lines.findIndex(isSum)));
  return items.length > 1 ? [sumOf(items, ({ amount, isNegative }) => (isNegative ? -amount : amount))] : [];
}

/** Each sum with the taxes, charges, discounts and rounding below it. Signs are often lost, and taxes often included. */
export function adjustedSums(lines: MoneyLine[]): number[] {
  return lines.flatMap((line, at) => {
    if (!isSum(line)) return [];
    return lines
      .slice(at + 1)
      .filter(({ role, amount }) => amount > 0 && ["tax", "adjustment", "rounding"].includes(role))
      .slice(0, MAX_ADJUSTMENTS)
      .reduce(
        (sums, { role, amount }) => sums.flatMap((sum) => [sum, sum + amount, role === "tax" ? sum : sum - amount]),
        [line.amount],
      )
      .filter((sum) => sum !== line.amount);
  });
}

/** Whether the tax is a whole percentage of the net amount, give or take the rounding of each item. */
export function isTaxOn(net: number, tax: number): boolean {
  const rate = Math.round((100 * tax) / net);
  return rate >= 4 && rate <= MAX_TAX_RATE && Math.abs((net * rate) / 100 - tax) < 1.5;
}

/** Net plus tax, for each row of a table of taxes and for all rows together. */
export function taxTableSums(lines: MoneyLine[]): number[] {
  const rows = lines.slice(Math.max(0, lines.findIndex(isSum))).flatMap(({ amounts }) => {
    const gross = amounts.flatMap((net) => amounts.flatMap((tax) => (isTaxOn(net, tax) ? net + tax : [])));
    return gross.length > 0 ? Math.min(...gross) : [];
  });
  return rows.flatMap((row, at) => [row, sumOf(rows.slice(0, at + 1), (gross) => gross)]);
}

/** Whether a line gives this tax, at one of the rates that the receipt names. */
function hasTax(lines: MoneyLine[], taxAt: (rate: number) => number): boolean {
  const rates = lines.flatMap(({ percentages }) => percentages).filter((rate) => rate > 0);
  return amountsOf(lines, "tax").some((tax) => rates.some((rate) => Math.abs(taxAt(rate) - tax) < 1));
}

export function includesTax(lines: MoneyLine[], total: number): boolean {
  return hasTax(lines, (rate) => (total * rate) / (100 + rate));
}

/** Whatever its label, a sum that tax is added to is a subtotal, and the tax in another sum is no total. */
export function withRolesChecked(lines: MoneyLine[]): MoneyLine[] {
  return lines.map((line, at) => {
    if (line.role !== "total" || includesTax(lines, line.amount)) return line;
    if (hasTax(lines, (rate) => (line.amount * rate) / 100)) return { ...line, role: "subtotal" };
    const totalsAbove = amountsOf(lines.slice(0, at), "total", "payable");
    return totalsAbove.some((total) => isTaxOn(total - line.amount, line.amount)) ? { ...line, role: "tax" } : line;
  });
}
