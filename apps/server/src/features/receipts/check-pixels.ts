import { Refusal } from "@hr/rules/refusals/refusal";

const MAX_MEGAPIXELS = 70;
/** For a picture that cannot be shrunk as it is read. A phone's ordinary photo has 12.2. */
const MAX_MEGAPIXELS_HELD_WHOLE = 17;

export function checkPixels(count: number, { isHeldWhole = false } = {}): void {
  const limit = isHeldWhole ? MAX_MEGAPIXELS_HELD_WHOLE : MAX_MEGAPIXELS;
  if (count > limit * 1e6) throw new Refusal("RECEIPT_TOO_MANY_PIXELS", { values: { limit } });
}
