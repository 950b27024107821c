import { useFormat } from "../../../text/use-format.ts";
import type { ExtraTimeDay } from "./documents.ts";
import { useExtraTimeText } from "./text.ts";

/** Who decided a day's extra time, and for whom the rest waits. */
export function useStandingText(): (day: ExtraTimeDay) => string {
  const t = useExtraTimeText();
  const format = useFormat();

  return ({ extraTime, decision, minutesByContract, deciderNames }) => {
    const waiting = deciderNames.length > 0 ? t("waitsFor", { names: deciderNames.join(", ") }) : t("waitsForNobody");
    const sentences = [
      decision && t("decidedBy", { name: decision.decidedByName, moment: format.moment(decision.decidedAt) }),
      minutesByContract > 0 && t("byContract", { duration: format.duration(minutesByContract) }),
      extraTime.undecidedMinutes > 0 && waiting,
    ];
    return sentences.filter(Boolean).join(" ");
  };
}
