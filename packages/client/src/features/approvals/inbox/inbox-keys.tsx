import type { ReactNode } from "react";
import { useArea } from "../../../session/use-access.ts";
import { KeyHints } from "../../../ui/keys.tsx";
import { useRequestText } from "../request/text.ts";
import { useInboxText } from "./text.ts";

export function InboxKeys(): ReactNode {
  const t = useInboxText();
  const words = useRequestText();
  const hints = [
    { keys: "↑ ↓", action: t("move") },
    { keys: words("enterKey"), action: words("approve") },
    { keys: words("deleteKey"), action: words("reject") },
  ];
  return <KeyHints hints={useArea("expenses") ? [...hints, { keys: "→", action: t("receipts") }] : hints} />;
}
