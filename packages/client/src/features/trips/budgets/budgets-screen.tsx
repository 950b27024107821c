import Gauge from "lucide-react-native/icons/gauge";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { List } from "../../../ui/list.tsx";
import { Text } from "../../../ui/text.tsx";
import { BudgetBadge, BudgetBar, BudgetFigure } from "../budget-bar.tsx";
import { useTripsText } from "../text.ts";
import { useBudgetsText } from "./text.ts";

const BUDGETS = graphql(`
  query TripBudgets($view: BudgetView!, $search: String!, $page: PageInput) {
    page: tripBudgets(view: $view, search: $search, page: $page) {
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

type View = ReturnType<typeof graphql.scalar<"BudgetView">>;

export default function BudgetsScreen(): ReactNode {
  const t = useBudgetsText();
  const words = useTripsText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const [view, setView] = useState<View>("open");
  const [search, setSearch] = useState("");
  const trips = usePagedQuery(BUDGETS, { view, search });

  function badgeOf(trip: { budget: number; spent: number; advance: number }): ReactNode {
    if (view !== "advances") return <BudgetBadge spending={trip} />;
    return <Badge tone="warning" label={t("advanceDue", { amount: money.format(trip.advance) })} />;
  }

  return (
    <Screen width="wide" scroll={false}>
      <List
        query={trips}
        header={
          <>
            <Overview view={view} onChange={setView} />
            <SearchField value={search} onChange={setSearch} />
          </>
        }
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
          { heading: words("traveller"), cell: ({ travellerName }) => travellerName, share: 4 },
          { heading: words("destination"), cell: ({ destination }) => destination, share: 4 },
          { heading: words("dates"), cell: format.period, share: 5 },
          {
            heading: words("status"),
            cell: (trip) => (
              <Stack gap="s">
                <BudgetBar spending={trip} />
                {badgeOf(trip)}
              </Stack>
            ),
            share: 7,
          },
          { heading: words("spent"), cell: ({ spent }) => money.format(spent), share: 4, figure: true },
          { heading: words("budget"), cell: ({ budget }) => money.format(budget), share: 4, figure: true },
        ]}
      />
    </Screen>
  );
}

function Overview({ view, onChange }: { view: View; onChange: (view: View) => void }): ReactNode {
  const t = useBudgetsText();
  const paysAdvances = useCan("payments.manage");
  const totals = useApiQuery(BUDGET_TOTALS, {}).data?.tripBudgetTotals;
  const counts: Partial<Record<View, number>> = { over: totals?.overBudget, advances: totals?.advancesDue };
  const views: View[] = paysAdvances ? ["open", "over", "advances", "closed"] : ["open", "over", "closed"];
  return (
    <>
      {totals && totals.budget > 0 && <BudgetFigure label={t("spentOnOpen")} spending={totals} />}
      <Segments
        label={t("show")}
        options={views.map((value) => ({ value, label: t(value), count: counts[value] }))}
        value={view}
        onChange={onChange}
      />
    </>
  );
}
