import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTripText } from "./text.ts";

export const TRIP_STATEMENT = graphql(`
  query TripStatement($tripId: Id!) {
    statement: tripStatement(tripId: $tripId) {
      expenseCount
      spent
      prepaid
      notYetApproved
      paidAdvance
      balance
      reimbursed
      advanceDeducted
      unpriced
      workMinutes
      travelMinutes
      allowanceDays
      claimedAllowanceDays
    }
  }
`);

export type TripStatement = ResultOf<typeof TRIP_STATEMENT>["statement"];

/** From what the trip cost to what the traveller gets or gives back. */
export function Statement({ statement }: { statement: TripStatement }): ReactNode {
  const t = useTripText();
  const money = useAccountingMoney();
  const { spent, prepaid, paidAdvance, balance, reimbursed, advanceDeducted, notYetApproved, unpriced } = statement;
  const refund = reimbursed ? t("refunded") : t("toRefund");
  const giveBack = advanceDeducted ? t("leftOfAdvance") : t("toGiveBack");
  const notes = [
    advanceDeducted && balance < 0 && t("leftOfAdvanceHint"),
    notYetApproved > 0 && t("notYetApproved", { amount: money.format(notYetApproved) }),
    unpriced > 0 && t("unpriced", { count: unpriced }),
  ];
  return (
    <Section title={t("statement")} footnote={notes.filter(Boolean).join(" ")}>
      <Row title={t("spent")} value={money.format(spent)} />
      {prepaid > 0 && <Row title={t("prepaid")} value={money.format(prepaid)} />}
      {paidAdvance > 0 && <Row title={t("paidAdvance")} value={money.format(paidAdvance)} />}
      <Row
        title={balance < 0 ? giveBack : refund}
        trailing={<Text variant="title">{money.format(Math.abs(balance))}</Text>}
      />
    </Section>
  );
}
