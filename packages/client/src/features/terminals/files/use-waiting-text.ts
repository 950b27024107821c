import { useFormat } from "../../../text/use-format.ts";
import { useAttendanceText } from "../../attendance/text.ts";
import type { WaitingPunches } from "./documents.ts";
import { useOutcomeText, usePunchFilesText } from "./text.ts";

export function useWaitingText(): Record<
  "who" | "when" | "which" | "why" | "summary",
  (item: WaitingPunches) => string
> {
  const t = usePunchFilesText();
  const words = useAttendanceText();
  const outcomeText = useOutcomeText();
  const format = useFormat();

  const who = ({ name, codeKind, code }: WaitingPunches): string =>
    name ?? (codeKind === "badge" ? t("badge", { code }) : code);
  const why = ({ reason }: WaitingPunches): string => outcomeText(reason);

  function which({ taps, count }: WaitingPunches): string {
    if (taps.length === 0) return t("punches", { count });
    return taps.map(({ time, pressed }) => (pressed ? `${words(pressed)} ${time}` : time)).join(", ");
  }

  return {
    who,
    when: format.period,
    which,
    why,
    summary: (item) => `${format.period(item)} · ${which(item)}\n${why(item)}`,
  };
}
