import type { ReactNode } from "react";
import { Badge } from "../../../ui/badge.tsx";
import { useReimbursementsText } from "../text.ts";
import type { DuePayee } from "./queries.ts";

/** Why someone cannot be paid by bank. */
export function IbanBadge({ payee }: { payee: DuePayee }): ReactNode {
  const t = useReimbursementsText();
  return payee.accountUnconfirmed ? (
    <Badge tone="warning" label={t("unconfirmed")} />
  ) : (
    <Badge tone="bad" label={t("noIban")} />
  );
}
