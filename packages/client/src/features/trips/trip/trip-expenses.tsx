import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Section } from "../../../ui/section.tsx";
import { useAccountingMoney } from "../use-accounting-money.ts";
import { useTripText } from "./text.ts";

const TRIP_EXPENSES = graphql(`
  query TripExpenses($tripId: Id!, $page: PageInput) {
    page: tripExpenses(tripId: $tripId, page: $page) {
      items {
        id
        date
        title
        amountBase
        prepaid
        status
      }
      nextOffset
    }
  }
`);

export function TripExpenses({ tripId, count }: { tripId: string; count: number }): ReactNode {
  const t = useTripText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const query = usePagedQuery(TRIP_EXPENSES, { tripId });
  return (
    <Loaded query={query}>
      {(expenses) => (
        <Section title={t("expenses")}>
          {expenses.map(({ id, date, title, amountBase, prepaid }) => (
            <Row
              key={id}
              title={title || t("untitled")}
              subtitle={[format.date(date, "day"), prepaid && t("isPrepaid")].filter(Boolean).join(" · ")}
              value={amountBase === null ? undefined : money.format(amountBase)}
              onPress={() => navigator.openPath(`/expense/${id}`)}
            />
          ))}
          {expenses.length < count && <Row title={t("more")} onPress={query.loadMore} />}
        </Section>
      )}
    </Loaded>
  );
}
