/** The measure that this share of the items stays below. */
export function quantile<Item>(items: Iterable<Item>, share: number, measure: (item: Item) => number): number {
  const values = Float64Array.from(items, measure).sort();
  return values[Math.round(share * (values.length - 1))] ?? 0;
}
