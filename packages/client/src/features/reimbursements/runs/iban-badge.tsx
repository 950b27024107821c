import type { ReactNode } from "react";
import { Badge } from "../../../ui/badge.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useReimbursementsText } from "../text.ts";
import type { DuePayee } from "./queries.ts";

export interface Note {
  label: string;
  tone: Tone;
}

/** Why someone cannot be paid by bank. */
export function useIbanNote(): (payee: DuePayee) => Note {
  const t = useReimbursementsText();
  return ({ accountUnconfirmed }) =>
    accountUnconfirmed ? { tone: "warning", label: t("unconfirmed") } : { tone: "bad", label: t("noIban") };
}

export function IbanBadge({ payee }: { payee: DuePayee }): ReactNode {
  const noteOf = useIbanNote();
  return <Badge {...noteOf(payee)} />;
}
