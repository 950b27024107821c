import { isOpenTrip } from "@hr/rules/trips/trip-lifecycle";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { TapArea } from "../../../ui/tap-area.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, TARGET } from "../../../ui/theme.ts";
import { BudgetBar } from "../../trips/budget-bar.tsx";
import { TripStatusBadge } from "../../trips/status-badge.tsx";
import { useTripsText } from "../../trips/text.ts";
import type { Dashboard } from "../use-dashboard.ts";
import { useWidgetText } from "./text.ts";
import { NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

type Trip = NonNullable<Dashboard["trips"]>["items"][number];

export function TripsWidget({ dashboard }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const trips = useTripsText();
  const navigator = useNavigator();
  if (!dashboard?.trips) return <NotLoaded />;

  const { items, nextOffset } = dashboard.trips;
  if (items.length === 0) {
    return <Start message={t("noTrips")} label={trips("request")} onPress={() => navigator.open("tripRequest")} />;
  }
  return (
    <Stack>
      {items.map((trip) => (
        <TripLine key={trip.id} trip={trip} />
      ))}
      {nextOffset !== null && <Button kind="plain" label={t("allTrips")} onPress={() => navigator.open("trips")} />}
    </Stack>
  );
}

function TripLine({ trip }: { trip: Trip }): ReactNode {
  const t = useWidgetText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  return (
    <TapArea style={styles.trip} onPress={() => navigator.open("trip", { id: trip.id })}>
      <Inline justify="space-between" align="flex-start">
        <Stack gap="none" grow>
          <Text variant="strong" lines={2}>
            {trip.destination}
          </Text>
          <Text variant="small" colour="muted">
            {format.period(trip)}
          </Text>
        </Stack>
        <TripStatusBadge status={trip.status} />
      </Inline>
      {isOpenTrip(trip.status) && trip.spent > 0 && (
        <>
          <BudgetBar spending={trip} />
          <Text variant="small" colour="muted">
            {t("spentOf", { spent: money.format(trip.spent), budget: money.format(trip.budget) })}
          </Text>
        </>
      )}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  trip: { minHeight: TARGET, gap: space.xs },
});
