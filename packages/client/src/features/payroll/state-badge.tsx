import type { Readiness } from "@hr/rules/payroll/month-state";
import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import type { Tone } from "../../ui/theme.ts";
import { usePayrollText } from "./text.ts";

const TONES: Record<Readiness, Tone> = {
  open: "muted",
  closed: "accent",
  downloaded: "good",
  changed: "warning",
  lacksCodes: "bad",
};

export function StateBadge({ state }: { state: Readiness }): ReactNode {
  const t = usePayrollText();
  return <Badge tone={TONES[state]} label={t(state)} />;
}
