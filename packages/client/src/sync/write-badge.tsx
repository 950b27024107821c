import type { ReactNode } from "react";
import { defineText } from "../text/define-text.ts";
import { Badge } from "../ui/badge.tsx";
import type { WriteState } from "./queued-write.ts";

const useText = defineText("writeBadge", {
  pending: { en: "Pending sync", it: "Da sincronizzare" },
  refused: { en: "Refused", it: "Non accettato" },
});

/** Marks a row whose write has not reached the server. */
export function WriteBadge({ state }: { state: WriteState }): ReactNode {
  const t = useText();
  if (state === "sent") return null;
  return state === "refused" ? (
    <Badge tone="bad" label={t("refused")} />
  ) : (
    <Badge tone="warning" label={t("pending")} />
  );
}
