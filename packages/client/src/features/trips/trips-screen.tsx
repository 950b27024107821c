import Luggage from "lucide-react-native/icons/luggage";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { TripStatusBadge } from "./status-badge.tsx";
import { useTripsText } from "./text.ts";

const TRIPS = graphql(`
  query Trips($page: PageInput) {
    page: trips(page: $page) {
      items {
        id
        status
        destination
        purpose
        start
        end
        budget
        spent
      }
      nextOffset
    }
  }
`);

export default function TripsScreen(): ReactNode {
  const t = useTripsText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const trips = usePagedQuery(TRIPS, {});

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={<AddFooter label={t("request")} onPress={() => navigator.open("tripRequest")} />}
    >
      <List
        query={trips}
        empty={{ icon: Luggage, title: t("empty"), message: t("emptyHint") }}
        keyOf={({ id }) => id}
        row={(trip) => ({
          title: trip.destination,
          subtitle: format.period(trip),
          trailing: <TripStatusBadge status={trip.status} />,
          onPress: () => navigator.open("trip", { id: trip.id }),
        })}
        columns={[
          { heading: t("destination"), cell: ({ destination }) => destination, share: 3 },
          { heading: t("purpose"), cell: ({ purpose }) => purpose, share: 5 },
          { heading: t("dates"), cell: format.period, share: 4 },
          { heading: t("status"), cell: ({ status }) => <TripStatusBadge status={status} />, share: 3 },
          { heading: t("budget"), cell: ({ budget }) => money.format(budget), share: 3, figure: true },
          { heading: t("spent"), cell: ({ spent }) => money.format(spent), share: 3, figure: true },
        ]}
      />
    </Screen>
  );
}
