/** HR should see these before payroll does. They may well be right, so they wait for nobody. */
const KINDS_TO_CHECK = ["byContract", "short", "finding"] as const;

/** What the month board lists, in its order. */
export const LINE_KINDS = [
  "difference",
  "filePunch",
  "missingPunch",
  "absence",
  "request",
  "extraTime",
  "week",
  "gap",
  ...KINDS_TO_CHECK,
] as const;

export type LineKind = (typeof LINE_KINDS)[number];

export function isToCheck(kind: LineKind): boolean {
  return KINDS_TO_CHECK.some((each) => each === kind);
}

export function isToResolve(kind: LineKind): boolean {
  return kind !== "difference" && !isToCheck(kind);
}

export function isAboutWorkingTime(kind: LineKind): boolean {
  return kind === "extraTime" || isToCheck(kind);
}

/** The kinds that `monthBoard` gives without `withWorkingTime`. */
export function isListedByDefault(kind: LineKind): boolean {
  return kind !== "filePunch" && !isAboutWorkingTime(kind);
}
