/** One reason to believe in a value. */
export interface Vote<Value> {
  value: Value;
  weight: number;
}

export interface Winner<Value> extends Vote<Value> {
  /** Its weight above that of the next best. */
  lead: number;
}

/** Among equals, the first wins with no lead. */
export function countVotes<Value>(votes: Vote<Value>[]): Winner<Value> | null {
  const weights = new Map<Value, number>();
  for (const { value, weight } of votes) weights.set(value, (weights.get(value) ?? 0) + weight);
  const [first, second] = [...weights].sort(([, a], [, b]) => b - a);
  return first ? { value: first[0], weight: first[1], lead: first[1] - (second?.[1] ?? 0) } : null;
}
