import type { ReactNode } from "react";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Banner } from "../../ui/banner.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { useTripsText } from "./text.ts";
import type { Trip } from "./trip-query.ts";

/** What the request asks of the company. */
export function RequestFacts({ trip }: { trip: Trip }): ReactNode {
  const t = useTripsText();
  const money = useAccountingMoney();
  return (
    <>
      {trip.status === "requested" && trip.overlapsAnother && <Banner tone="warning" message={t("overlap")} />}
      <Section title={t("details")}>
        <Row title={t("purpose")} subtitle={trip.purpose} trailing={trip.abroad && <Badge label={t("abroad")} />} />
        <Row title={t("budget")} value={money.format(trip.budget)} />
        {trip.advance > 0 && <AdvanceRow trip={trip} />}
        {trip.projectName !== null && <Row title={t("project")} subtitle={trip.projectName} />}
        {trip.customerName !== null && <Row title={t("customer")} subtitle={trip.customerName} />}
      </Section>
      {trip.prepaidItems.length > 0 && (
        <Section title={t("prepaidItems")}>
          {trip.prepaidItems.map(({ description, categoryName, amount }, position) => (
            <Row key={position} title={description} subtitle={categoryName} value={money.format(amount)} />
          ))}
        </Section>
      )}
    </>
  );
}

function AdvanceRow({ trip }: { trip: Trip }): ReactNode {
  const t = useTripsText();
  const format = useFormat();
  const money = useAccountingMoney();
  const row = { title: t("advance"), value: money.format(trip.advance) };
  if (trip.advancePaidOn) {
    return (
      <Row
        {...row}
        subtitle={format.date(trip.advancePaidOn)}
        trailing={<Badge tone="good" label={t("advancePaid")} />}
      />
    );
  }
  if (trip.advanceStatus === "waived") return <Row {...row} trailing={<Badge label={t("advanceWaived")} />} />;
  return <Row {...row} trailing={trip.advanceStatus === "due" && <Badge tone="warning" label={t("advanceDue")} />} />;
}
