import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import { usePeopleText } from "./text.ts";

const TONES = { notInvited: "warning", invited: "accent", joined: "good", deactivated: "muted" } as const;

export function StatusBadge({ status }: { status: keyof typeof TONES }): ReactNode {
  const t = usePeopleText();
  return <Badge tone={TONES[status]} label={t(status)} />;
}
