import type { ReactNode } from "react";
import { useArea } from "../../../session/use-access.ts";
import { Badge } from "../../../ui/badge.tsx";
import type { ShownDay } from "./documents.ts";
import { hasWaitingRequest } from "./shown-day.ts";
import { useRecordText } from "./text.ts";

const TONES = {
  complete: "good",
  missingPunches: "bad",
  extraPunches: "muted",
  leave: "accent",
  trip: "accent",
  exempt: "muted",
  dayOff: "muted",
  notTracked: "muted",
} as const;

export function DayBadge({ day }: { day: ShownDay }): ReactNode {
  const t = useRecordText();
  const clocks = useArea("clocking");
  const { completeness } = day;
  if (hasWaitingRequest(day)) return <Badge tone="warning" label={t("submitted")} />;
  if (completeness === "notOver" || (completeness === "exempt" && !clocks)) return null;
  return <Badge tone={TONES[completeness]} label={t(completeness)} />;
}
