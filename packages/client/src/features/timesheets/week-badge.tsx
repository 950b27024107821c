import type { WeekStatus } from "@hr/rules/timesheets/week-lifecycle";
import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import type { Tone } from "../../ui/theme.ts";
import { useTimesheetsText } from "./text.ts";

const TONES: Record<WeekStatus, Tone> = { draft: "muted", submitted: "warning", approved: "good", rejected: "bad" };

export function WeekBadge({ status }: { status: WeekStatus }): ReactNode {
  const t = useTimesheetsText();
  return <Badge label={t(status)} tone={TONES[status]} />;
}
