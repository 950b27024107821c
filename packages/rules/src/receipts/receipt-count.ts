import { Refusal } from "../refusals/refusal.ts";

const MAX_RECEIPTS = 20;

export function checkReceiptCount(count: number): void {
  if (count > MAX_RECEIPTS) throw new Refusal("TOO_MANY_RECEIPTS", { values: { limit: MAX_RECEIPTS } });
}
