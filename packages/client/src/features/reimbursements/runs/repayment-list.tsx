import type { ResultOf } from "gql.tada";
import Banknote from "lucide-react-native/icons/banknote";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { List } from "../../../ui/list.tsx";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import { ReasonSheet } from "../../expenses/corrections/reason-sheet.tsx";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { useRunsText } from "./text.ts";

const REPAYMENTS = graphql(`
  query Repayments($filter: PeopleFilter, $table: TableInput, $page: PageInput) {
    page: repayments(filter: $filter, table: $table, page: $page) {
      items {
        id
        memberId
        name
        date
        amount
      }
      nextOffset
      totals {
        rows
        amount
      }
    }
  }
`);

const UNDO_REPAYMENT = graphql(`
  mutation UndoRepayment($id: Id!, $reason: String!) {
    undoRepayment(id: $id, reason: $reason)
  }
`);

type Repayment = ResultOf<typeof REPAYMENTS>["page"]["items"][number];

export function RepaymentList({ views }: { views: ReactNode }): ReactNode {
  const t = useRunsText();
  const money = useAccountingMoney();
  const format = useFormat();
  const { member } = useWorkplace();
  const undoRepayment = useApiMutation(UNDO_REPAYMENT);
  const kinds = useColumnKinds();
  const sort = useSort<"repayments">("-date");
  const repayments = usePagedQuery(REPAYMENTS, { filter: usePeopleFilter(), table: sort.table });
  const totals = repayments.firstAnswer?.page.totals;
  const [chosen, setChosen] = useState<Repayment | null>(null);

  return (
    <>
      <List
        query={repayments}
        filters={
          <>
            {views}
            <PeopleFilters />
          </>
        }
        rowCount={totals?.rows}
        exported={{ name: t("repaid"), loadAll: repayments.loadAll }}
        empty={{ icon: Banknote, title: t("noRepayments"), message: t("noRepaymentsHint") }}
        keyOf={({ id }) => id}
        row={(repayment) => ({
          title: repayment.name,
          subtitle: format.date(repayment.date),
          value: money.format(repayment.amount),
          onPress: repayment.memberId === member.id ? undefined : () => setChosen(repayment),
        })}
        columns={[
          { heading: t("person"), cell: ({ name }) => name, sorting: sort.by("name") },
          kinds.date("date", { heading: t("date"), sorting: sort.byLargest("date") }),
          kinds.money("amount", { heading: t("amount"), total: totals?.amount, sorting: sort.byLargest("amount") }),
        ]}
      />
      {chosen && (
        <ReasonSheet
          title={t("undoRepayment")}
          message={t("undoRepaymentHint", { name: chosen.name, amount: money.format(chosen.amount) })}
          onConfirm={(reason) => undoRepayment({ id: chosen.id, reason })}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
