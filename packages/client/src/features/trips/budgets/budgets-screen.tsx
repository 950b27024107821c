import Gauge from "lucide-react-native/icons/gauge";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useAddressChoice } from "../../../navigation/use-address.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useCan } from "../../../session/use-access.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { List } from "../../../ui/list.tsx";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import { Text } from "../../../ui/text.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { BudgetBadge, BudgetBar, BudgetFigure, useBudgetText } from "../budget-bar.tsx";
import { useTripsText } from "../text.ts";
import { useBudgetsText } from "./text.ts";

const BUDGETS = graphql(`
  query TripBudgets($view: BudgetView!, $search: String!, $filter: PeopleFilter, $table: TableInput, $page: PageInput) {
    page: tripBudgets(view: $view, search: $search, filter: $filter, table: $table, page: $page) {
      items {
        id
        travellerName
        destination
        start
        end
        budget
        spent
        advance
      }
      nextOffset
      totals {
        rows
        budget
        spent
      }
    }
  }
`);

const BUDGET_TOTALS = graphql(`
  query TripBudgetTotals {
    tripBudgetTotals {
      budget
      spent
      overBudget
      advancesDue
    }
  }
`);

const VIEWS = ["open", "over", "advances", "closed"] as const;
type BudgetView = (typeof VIEWS)[number];

export default function BudgetsScreen(): ReactNode {
  const t = useBudgetsText();
  const words = useTripsText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const kinds = useColumnKinds();
  const budgetText = useBudgetText();
  const sort = useSort<"tripBudgets">();
  const [view = "open", setView] = useAddressChoice("view", VIEWS);
  const [search, setSearch] = useState("");
  const trips = usePagedQuery(BUDGETS, { view, search, filter: usePeopleFilter(), table: sort.table });
  const totals = trips.firstAnswer?.page.totals;
  const advanceText = (advance: number): string => t("advanceDue", { amount: money.format(advance) });

  function badgeOf(trip: { budget: number; spent: number; advance: number }): ReactNode {
    if (view !== "advances") return <BudgetBadge spending={trip} />;
    return <Badge tone="warning" label={advanceText(trip.advance)} />;
  }

  return (
    <Screen width="wide" scroll={false}>
      <List
        query={trips}
        filters={
          <>
            <Overview view={view} onChange={setView} />
            <SearchField value={search} onChange={setSearch} />
            <PeopleFilters />
          </>
        }
        rowCount={totals?.rows}
        exported={{ name: t("title"), loadAll: trips.loadAll }}
        empty={{ icon: Gauge, title: t("empty"), message: t(`${view}Hint`) }}
        keyOf={({ id }) => id}
        row={(trip) => ({
          title: `${trip.travellerName} · ${trip.destination}`,
          subtitle: format.period(trip),
          below: (
            <Stack gap="s">
              <BudgetBar spending={trip} />
              <Inline justify="space-between" wrap>
                <Text variant="small">
                  {money.format(trip.spent)} {words("ofBudget", { budget: money.format(trip.budget) })}
                </Text>
                {badgeOf(trip)}
              </Inline>
            </Stack>
          ),
          onPress: () => navigator.open("trip", { id: trip.id }),
        })}
        columns={[
          {
            heading: words("traveller"),
            cell: ({ travellerName }) => travellerName,
            share: 4,
            sorting: sort.by("travellerName"),
          },
          {
            heading: words("destination"),
            cell: ({ destination }) => destination,
            share: 4,
            sorting: sort.by("destination"),
          },
          { heading: words("dates"), cell: format.period, share: 5.5, sorting: sort.by("start") },
          {
            heading: words("status"),
            cell: (trip) => (
              <Inline>
                <View style={{ width: "30%" }}>
                  <BudgetBar spending={trip} />
                </View>
                {badgeOf(trip)}
              </Inline>
            ),
            exported: (trip) => (view === "advances" ? advanceText(trip.advance) : budgetText(trip)),
            share: 9,
          },
          kinds.money("spent", {
            heading: words("spent"),
            total: totals?.spent,
            share: 3,
            sorting: sort.byLargest("spent"),
          }),
          kinds.money("budget", {
            heading: words("budget"),
            total: totals?.budget,
            share: 3,
            sorting: sort.byLargest("budget"),
          }),
        ]}
      />
    </Screen>
  );
}

function Overview({ view, onChange }: { view: BudgetView; onChange: (view: BudgetView) => void }): ReactNode {
  const t = useBudgetsText();
  const paysAdvances = useCan("payments.manage");
  const totals = useApiQuery(BUDGET_TOTALS, {}).data?.tripBudgetTotals;
  const counts: Partial<Record<BudgetView, number>> = { over: totals?.overBudget, advances: totals?.advancesDue };
  const views = VIEWS.filter((each) => each !== "advances" || paysAdvances);
  // A table has the same figures in its totals row.
  const showsFigure = !useIsWide();
  return (
    <>
      {showsFigure && totals && totals.budget > 0 && <BudgetFigure label={t("spentOnOpen")} spending={totals} />}
      <Segments
        label={t("show")}
        options={views.map((value) => ({ value, label: t(value), count: counts[value] }))}
        value={view}
        onChange={onChange}
      />
    </>
  );
}
