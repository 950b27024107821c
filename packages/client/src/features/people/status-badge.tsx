import type { ReactNode } from "react";
import { Badge } from "../../ui/badge.tsx";
import { usePeopleText } from "./text.ts";

const TONES = { notInvited: "warning", invited: "accent", joined: "good", deactivated: "muted" } as const;

export function StatusBadge({ status, email }: { status: keyof typeof TONES; email?: string }): ReactNode {
  const t = usePeopleText();
  if (status === "notInvited" && email === "") return <Badge label={t("noEmail")} />;
  return <Badge tone={TONES[status]} label={t(status)} />;
}
