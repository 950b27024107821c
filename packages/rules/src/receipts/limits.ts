import { Refusal } from "../refusals/refusal.ts";

const MAX_RECEIPTS = 20;

export function checkReceiptCount(count: number): void {
  if (count > MAX_RECEIPTS) throw new Refusal("TOO_MANY_RECEIPTS", { values: { limit: MAX_RECEIPTS } });
}

/** How long the server may work on opening one file. */
export const DECODING_LIMIT_MS = 20_000;

/** The long edge of a stored photo, in pixels. */
export const PHOTO_LONG_EDGE = 2000;
