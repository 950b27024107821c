import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { ExpenseBadge } from "../../expenses/badges.tsx";
import { EXPENSE, type Expense } from "../../expenses/expense.ts";
import { useQueuedExpenses } from "../../expenses/queued-expenses.ts";
import { useExpenseSummary } from "../../expenses/use-expense-summary.ts";
import type { Trip } from "../trip-query.ts";
import { useTripText } from "./text.ts";

const TRIP_EXPENSES = graphql(
  `
    query TripExpenses($tripId: Id!, $page: PageInput) {
      page: tripExpenses(tripId: $tripId, page: $page) {
        items {
          ...Expense
        }
        nextOffset
      }
    }
  `,
  [EXPENSE],
);

/** The trip's expenses, with those that are still queued on this device. The count is the server's. */
export function TripExpenses({ trip: { id: tripId, status }, count }: { trip: Trip; count: number }): ReactNode {
  const t = useTripText();
  const navigator = useNavigator();
  const summaryOf = useExpenseSummary();
  const { member } = useWorkplace();
  const { applyTo } = useQueuedExpenses();
  const query = usePagedQuery(TRIP_EXPENSES, { tripId });

  function section(loaded: Expense[]): ReactNode {
    const expenses = applyTo(loaded).filter(({ trip }) => trip?.id === tripId);
    const hasUnreported = expenses.some(({ memberId, reportId }) => memberId === member.id && reportId === null);
    if (expenses.length === 0) return null;
    return (
      <Section title={t("expenses")}>
        {expenses.map((expense) => (
          <Row
            key={expense.id}
            {...summaryOf(expense)}
            trailing={<ExpenseBadge expense={expense} />}
            onPress={() => navigator.open("expense", { id: expense.id })}
          />
        ))}
        {loaded.length < count && <Row title={t("more")} onPress={query.loadMore} />}
        {/* On a closed trip this is the screen's main action. */}
        {hasUnreported && status !== "closed" && (
          <Row icon={Send} title={t("makeReport")} onPress={() => navigator.open("editExpenseReport", { tripId })} />
        )}
      </Section>
    );
  }

  return <Loaded query={query}>{section}</Loaded>;
}
