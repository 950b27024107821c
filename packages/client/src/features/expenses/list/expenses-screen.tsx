import { groupKeyOf, type ExpenseFilter, type ExpenseGrouping } from "@hr/rules/expenses/listing";
import { usesProjects } from "@hr/rules/organisation/areas";
import { sumOf } from "@hr/rules/sum";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { List, type ListGroup } from "../../../ui/list.tsx";
import { Text } from "../../../ui/text.tsx";
import { ExpenseBadge } from "../badges.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { CaptureActions } from "./capture-actions.tsx";
import { ListControls, ListSummary } from "./list-header.tsx";
import { useListText } from "./text.ts";
import { useExpenseList } from "./use-expense-list.ts";

export default function ExpensesScreen(): ReactNode {
  const t = useListText();
  const words = useExpenseText();
  const format = useFormat();
  const navigator = useNavigator();
  const summaryOf = useExpenseSummary();
  const {
    organisation: { currency },
    flags,
  } = useWorkplace();
  const [groupBy, setGroupBy] = useState<ExpenseGrouping>("month");
  const [filter, setFilter] = useState<ExpenseFilter>({});
  const { expenses, totals, isPartial } = useExpenseList(groupBy, filter);
  const options = useExpenseOptions().data;
  const isFiltered = Object.values(filter).some(Boolean);

  function groupOf(expense: Expense): ListGroup {
    const key = groupKeyOf(expense, groupBy);
    const title = groupBy === "month" ? format.month(key) : (expense[groupBy]?.name ?? t(groupBy));
    return { key, title, value: totals && format.money(totals.get(key) ?? 0, currency) };
  }

  const empty = isFiltered
    ? { title: t("noMatch"), action: { label: t("clearFilters"), onPress: () => setFilter({}) } }
    : {
        title: t("empty"),
        message: t("emptyHint"),
        action: { label: t("first"), onPress: () => navigator.open("expense") },
      };

  return (
    <Screen width="wide" scroll={false} footer={options && <CaptureActions options={options} />}>
      <List
        query={expenses}
        header={
          <>
            <ListSummary
              isFiltered={isFiltered}
              total={totals ? format.money(sumOf([...totals.values()], Number), currency) : "—"}
            />
            <ListControls groupBy={groupBy} filter={filter} onGroupBy={setGroupBy} onFilter={setFilter} />
            {isPartial && <Banner tone="muted" message={t("partial")} />}
          </>
        }
        empty={{ icon: ReceiptText, ...empty }}
        keyOf={({ id }) => id}
        groupOf={groupOf}
        row={(expense) => ({
          ...summaryOf(expense),
          trailing: <ExpenseBadge expense={expense} />,
          onPress: () => navigator.open("expense", { id: expense.id }),
        })}
        columns={[
          { heading: words("date"), cell: ({ date }) => format.date(date), share: 2 },
          { heading: words("untitled"), cell: (expense) => summaryOf(expense).title, share: 4 },
          { heading: words("category"), cell: ({ category }) => category?.name, share: 3 },
          ...(usesProjects(flags)
            ? [{ heading: words("project"), cell: ({ project }: Expense) => project?.name, share: 4 }]
            : []),
          ...(flags.areas.includes("trips")
            ? [{ heading: words("trip"), cell: ({ trip }: Expense) => trip?.name, share: 2 }]
            : []),
          { heading: words("status"), cell: (expense) => <ExpenseBadge expense={expense} />, share: 2.5 },
          {
            heading: words("amount"),
            cell: (expense) => <AmountCell {...summaryOf(expense)} />,
            share: 2,
            figure: true,
          },
        ]}
      />
    </Screen>
  );
}

function AmountCell({ value, origin }: { value: string; origin: string }): ReactNode {
  return (
    <>
      <Text variant="label">{value}</Text>
      {origin ? (
        <Text variant="small" colour="muted">
          {origin}
        </Text>
      ) : null}
    </>
  );
}
