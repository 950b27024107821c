import type { Settlement } from "@hr/rules/reimbursements/payment";
import type { RunStatus } from "@hr/rules/reimbursements/run";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { Badge } from "../../ui/badge.tsx";
import { Banner } from "../../ui/banner.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { useReimbursementsText } from "./text.ts";

export const SETTLEMENT = graphql(`
  fragment SettlementParts on Settlement {
    memberId
    name
    iban
    expenses
    corrections
    advances
    repayments
    privateCharges
    owedBefore
    amount
    owedAfter
  }
`);

export type Payee = ResultOf<typeof SETTLEMENT>;

const PARTS = ["expenses", "corrections", "advances", "privateCharges", "owedBefore", "repayments"] as const;
const TONES = { open: "warning", paid: "good", cancelled: "muted" } as const;

/** The sums that lead to a payment. */
export function SettlementParts({ settlement }: { settlement: Settlement }): ReactNode {
  const t = useReimbursementsText();
  const money = useAccountingMoney();
  const signed = { ...settlement, owedBefore: -settlement.owedBefore };
  const parts = PARTS.filter((part) => part === "expenses" || signed[part] !== 0);
  return (
    <Section>
      {parts.map((part) => (
        <Row key={part} title={t(part)} value={money.format(signed[part])} />
      ))}
    </Section>
  );
}

export function OwingBanner({ owed }: { owed: number }): ReactNode {
  const t = useReimbursementsText();
  const amount = useAccountingMoney().format(owed);
  return <Banner tone="warning" title={t("toPayBack", { amount })} message={t("toPayBackHint")} />;
}

export function RunStatusBadge({ status }: { status: RunStatus }): ReactNode {
  const t = useReimbursementsText();
  return <Badge label={t(status)} tone={TONES[status]} />;
}
