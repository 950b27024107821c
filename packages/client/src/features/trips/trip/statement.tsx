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
      companyCard
      notYetApproved
      paidAdvance
      settled
      balance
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
  const { spent, prepaid, companyCard, paidAdvance, settled, balance, notYetApproved, unpriced } = statement;
  const isSettled = balance === 0 && settled !== 0;
  const result = isSettled
    ? { title: t(settled > 0 ? "refunded" : "leftOfAdvance"), amount: settled }
    : { title: t(balance < 0 ? "toGiveBack" : "toRefund"), amount: balance };
  const notes = [
    balance < 0 && t("toGiveBackHint"),
    settled < 0 && t("leftOfAdvanceHint"),
    notYetApproved > 0 && t("notYetApproved", { amount: money.format(notYetApproved) }),
    unpriced > 0 && t("unpriced", { count: unpriced }),
  ];
  return (
    <Section title={t("statement")} footnote={notes.filter(Boolean).join(" ")}>
      <Row title={t("spent")} value={money.format(spent)} />
      {companyCard !== 0 && <Row title={t("companyCard")} value={money.format(companyCard)} />}
      {prepaid !== 0 && <Row title={t("prepaid")} value={money.format(prepaid)} />}
      {paidAdvance > 0 && <Row title={t("paidAdvance")} value={money.format(paidAdvance)} />}
      {settled !== 0 && !isSettled && (
        <Row title={t(settled > 0 ? "alreadyPaid" : "carriedOver")} value={money.format(Math.abs(settled))} />
      )}
      <Row title={result.title} trailing={<Text variant="title">{money.format(Math.abs(result.amount))}</Text>} />
    </Section>
  );
}
