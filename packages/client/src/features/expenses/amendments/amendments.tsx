import type { ReactNode } from "react";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { ReceiptThumbnail } from "../../receipts/thumbnails.tsx";
import { Changes } from "../detail/facts.tsx";
import type { Expense } from "../expense.ts";
import { useAmendmentText } from "./text.ts";

const TONES = { waiting: "warning", approved: "good", rejected: "bad", withdrawn: "muted" } as const;

/** What HR changed and why, with the original values and receipts. */
export function Amendments({ expense }: { expense: Expense }): ReactNode {
  const t = useAmendmentText();
  const format = useFormat();
  const voidIndex = expense.voided ? expense.amendments.length - 1 : null;
  return expense.amendments.map(
    ({ at, amendedByName, reason, approval, before, after, oldReceipt, newReceiptId }, index) => (
      <Section
        key={index}
        padded
        title={t(index === voidIndex ? "voidedBy" : "amendedBy", { name: amendedByName, moment: format.moment(at) })}
      >
        {approval && (
          <Inline>
            <Badge tone={TONES[approval]} label={t(approval)} />
          </Inline>
        )}
        <Text>{reason}</Text>
        <Changes before={before} after={after} />
        {newReceiptId ? (
          <Inline gap="m">
            {oldReceipt && <ReceiptThumbnail receipt={oldReceipt} label={t("originalReceipt")} />}
            <Text colour="muted">{t(oldReceipt ? "receiptReplaced" : "receiptAdded")}</Text>
          </Inline>
        ) : null}
      </Section>
    ),
  );
}
