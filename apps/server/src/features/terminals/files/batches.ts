/** About a year of one person, who cannot clock while theirs is written. */
const PUNCHES_AT_ONCE = 500;

/** Puts people together until they have so many punches. Nobody is split. */
export function batchesByCount<Item extends { count: number }>(items: Item[], limit = PUNCHES_AT_ONCE): Item[][] {
  const batches: Item[][] = [];
  let count = Infinity;
  for (const item of items) {
    if (count + item.count > limit) {
      batches.push([]);
      count = 0;
    }
    batches.at(-1)?.push(item);
    count += item.count;
  }
  return batches;
}
