import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Findings } from "@hr/rules/receipts/findings";
import { Piscina } from "piscina";

export interface ReceiptReader {
  /** Takes a stored photo. No date after `today` is believed. */
  read: (photo: Uint8Array, today: CalendarDate) => Promise<Findings>;
}

const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 30_000;

/** Reads one photo at a time in a thread, which ends when it is idle or over its time limit. */
export function tesseractReader(): ReceiptReader {
  const thread = new Piscina({
    filename: import.meta.resolve("./read-photo.ts"),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  return { read: (photo, today) => thread.run({ photo, today }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }) };
}
