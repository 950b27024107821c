import type { ButtonProps } from "../../../ui/button.tsx";
import { ABSENCE_FIXES, type Batch } from "../batches/batch-sheet.tsx";
import { useSaveBatch } from "../batches/use-save-batch.ts";
import { useCorrectionText } from "../correction/text.ts";
import type { GridDay } from "./documents.ts";
import { useGridText } from "./text.ts";

type QuickFix = Pick<ButtonProps, "label" | "onPress">;

/** A day's likely fix. Missing punches are saved at once. An absence and extra time need a choice, so they ask. */
export function useQuickFix(ask: (batch: Batch) => void): (day: GridDay) => QuickFix | null {
  const t = useGridText();
  const correction = useCorrectionText();
  const saveBatch = useSaveBatch();

  return (day) => {
    const { problems, actions, times, suggestion } = day;
    const days = [day];
    if (problems.includes("absence")) {
      return actions.includes("leave")
        ? { label: t("explain"), onPress: () => ask({ kinds: ABSENCE_FIXES, days }) }
        : null;
    }
    if (actions.includes("punches")) {
      const time = suggestion.at(-1)?.out ?? "";
      const label = times.endsWith(time) ? t("addBreak") : t("outAt", { time });
      return { label, onPress: () => saveBatch("punches", { days, reason: correction("forgot") }) };
    }
    return actions.includes("extraTime")
      ? { label: t("decide"), onPress: () => ask({ kinds: ["extraTime"], days }) }
      : null;
  };
}
