/** The most promising first. */
export const READING_STATES = ["read", "pending", "no_total", "unreadable"] as const;
export type ReadingState = (typeof READING_STATES)[number];

/** How an expense with these receipts stands. Null if none of them is to be read. */
export function bestReading(readings: (ReadingState | null)[]): ReadingState | null {
  return READING_STATES.find((state) => readings.includes(state)) ?? null;
}
