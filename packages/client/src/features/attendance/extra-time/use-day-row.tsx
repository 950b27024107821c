import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useFindingText } from "../finding-text.ts";
import type { ExtraTimeDay } from "./documents.ts";
import { partsOf, type Part } from "./parts.ts";
import { useExtraTimeText } from "./text.ts";

const TONES: Record<Part["name"], Tone> = { undecided: "warning", paid: "good", banked: "good", refused: "bad" };

export function useDayRow(): (day: ExtraTimeDay) => RowProps {
  const t = useExtraTimeText();
  const findingText = useFindingText();
  const format = useFormat();

  return ({ date, extraTime, reason, findings }) => {
    const parts = partsOf(extraTime);
    const split = parts.map(({ name, minutes }) => `${t(name)} ${format.duration(minutes)}`).join(" · ");
    const lines = [parts.length > 1 && split, reason && `“${reason}”`, ...findings.map(findingText)];
    return {
      title: format.date(date, "day"),
      subtitle: lines.filter(Boolean).join("\n"),
      value: extraTime.minutes > 0 ? format.duration(extraTime.minutes) : undefined,
      trailing: <OutcomeBadge parts={parts} />,
    };
  };
}

function OutcomeBadge({ parts: [first, ...others] }: { parts: Part[] }): ReactNode {
  const t = useExtraTimeText();
  if (!first) return null;
  if (others.length > 0 && first.name !== "undecided") return <Badge label={t("split")} />;
  return <Badge tone={TONES[first.name]} label={t(first.name)} />;
}
