import type { ChargeState } from "@hr/rules/cards/charge";
import type { ReactNode } from "react";
import { Badge } from "../../../ui/badge.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useChargeText } from "./text.ts";

const TONES: Record<ChargeState, Tone> = {
  toCheck: "warning",
  toSubmit: "warning",
  submitted: "good",
  private: "muted",
  setAside: "muted",
};

export function ChargeBadge({ state }: { state: ChargeState }): ReactNode {
  const t = useChargeText();
  return <Badge tone={TONES[state]} label={t(state)} />;
}
