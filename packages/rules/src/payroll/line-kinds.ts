/** What the month board lists, in its order. */
export const LINE_KINDS = ["difference", "missingPunch", "absence", "request", "week", "gap"] as const;

export type LineKind = (typeof LINE_KINDS)[number];
