interface Versions<Value> {
  /** What the form started from. */
  base: Value;
  mine: Value;
  /** What is stored now. */
  theirs: Value;
}

export function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Takes each field from whoever changed it. Where both did, `winner` says whose value holds. A list is one field. */
export function mergeEdits<Value>(versions: Versions<Value>, winner: "mine" | "theirs"): Value {
  const { base, mine, theirs } = versions;
  if (isSame(theirs, base)) return mine;
  if (!isGroup(base) || !isGroup(mine) || !isGroup(theirs)) return isSame(mine, base) ? theirs : versions[winner];

  const fields = Object.keys(theirs).map((key) => [
    key,
    mergeEdits({ base: base[key], mine: mine[key], theirs: theirs[key] }, winner),
  ]);
  return { ...mine, ...Object.fromEntries(fields) };
}

function isGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}
