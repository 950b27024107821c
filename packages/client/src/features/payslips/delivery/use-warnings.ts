import type { Delivery } from "./queries.ts";
import { useDeliveryText } from "./text.ts";

/** What to know of a draft before publishing it, as sentences. */
export function useWarnings({ counts }: Delivery): string[] {
  const t = useDeliveryText();
  return [
    counts.leftOut > 0 && t("leftOut", { count: counts.leftOut }),
    counts.missing > 0 && t("getNone", { count: counts.missing }),
    counts.repeats > 0 && t("repeats", { count: counts.repeats }),
  ].filter((sentence) => sentence !== false);
}
