import { spanTimes } from "@hr/rules/attendance/punch-times";
import { useFormat } from "../../../text/use-format.ts";
import { useFindingText } from "../finding-text.ts";
import { useRecordText } from "../record/text.ts";
import type { GridDay } from "./documents.ts";
import { useGridText, useProblemName } from "./text.ts";

/** As in `09:00–… → 09:00–18:00`. */
export function suggestionText({ times, suggestion }: GridDay): string {
  return [times, spanTimes(suggestion)].filter(Boolean).join(" → ");
}

interface GridDayWords {
  problems: (day: GridDay) => string[];
  /** All that its cell shows. */
  summary: (day: GridDay) => string;
}

export function useGridDayWords(): GridDayWords {
  const t = useGridText();
  const record = useRecordText();
  const nameOf = useProblemName();
  const findingText = useFindingText();
  const format = useFormat();

  function problems({ problems: kinds, findings, undecidedMinutes }: GridDay): string[] {
    return kinds.flatMap((kind) => {
      if (kind === "extraTime") return `${nameOf(kind)}: ${format.duration(undecidedMinutes)}`;
      if (kind === "short") return findings.filter((finding) => finding.kind === "short").map(findingText);
      if (kind === "finding") return findings.filter((finding) => finding.kind !== "short").map(findingText);
      return nameOf(kind);
    });
  }

  function summary(day: GridDay): string {
    return [
      day.isDayOff && record("dayOff"),
      day.countedMinutes > 0 && format.duration(day.countedMinutes),
      ...day.leave.map(({ categoryName }) => categoryName),
      ...problems(day),
      day.isAccepted && t("accepted"),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return { problems, summary };
}
