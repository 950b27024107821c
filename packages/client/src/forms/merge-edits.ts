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

type Winner = "mine" | "theirs";

/** Takes each field from whoever changed it. Where both did, `winner` says whose value holds. */
export function mergeEdits<Value>(versions: Versions<Value>, winner: Winner): Value {
  const { base, mine, theirs } = versions;
  if (isSame(theirs, base)) return mine;
  if (!isGroup(base) || !isGroup(mine) || !isGroup(theirs)) return takeWhole(versions, winner);

  const fields = Object.keys(theirs).map((key) => {
    const field = { base: base[key], mine: mine[key], theirs: theirs[key] };
    return [key, isChoice(field.theirs) ? takeWhole(field, winner) : mergeEdits(field, winner)];
  });
  return { ...mine, ...Object.fromEntries(fields) };
}

/** A list is one field, and so is a picked record. */
function takeWhole<Value>(versions: Versions<Value>, winner: Winner): Value {
  const { base, mine, theirs } = versions;
  if (isSame(theirs, base)) return mine;
  return isSame(mine, base) ? theirs : versions[winner];
}

function isChoice(value: unknown): boolean {
  return isGroup(value) && "id" in value && "name" in value;
}

function isGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}
