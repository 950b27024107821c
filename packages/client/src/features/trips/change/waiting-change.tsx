import type { ReactNode } from "react";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useTripsText } from "../text.ts";
import type { Trip } from "../trip-query.ts";
import { useTripChangeText } from "./text.ts";

/** What was approved, beside what is asked for. Draws nothing unless a change waits. */
export function WaitingChange({ trip }: { trip: Trip }): ReactNode {
  const t = useTripChangeText();
  const words = useTripsText();
  const { period } = useFormat();
  const money = useAccountingMoney();
  const change = trip.waitingChange;
  if (!change) return null;

  return (
    <>
      {trip.overlapsAnother && <Banner tone="warning" message={words("overlap")} />}
      <Section title={t("waiting")}>
        {(change.start !== trip.start || change.end !== trip.end) && (
          <Row title={words("dates")} subtitle={`${period(trip)} → ${period(change)}`} />
        )}
        {change.budget !== trip.budget && (
          <Row title={words("budget")} subtitle={`${money.format(trip.budget)} → ${money.format(change.budget)}`} />
        )}
        <Row title={t("reason")} subtitle={change.reason} />
      </Section>
    </>
  );
}
