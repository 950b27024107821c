import type { ResultOf } from "gql.tada";
import Banknote from "lucide-react-native/icons/banknote";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { List } from "../../../ui/list.tsx";
import { ReasonSheet } from "../../expenses/corrections/reason-sheet.tsx";
import { useRunsText } from "./text.ts";

const REPAYMENTS = graphql(`
  query Repayments($page: PageInput) {
    page: repayments(page: $page) {
      items {
        id
        memberId
        name
        date
        amount
      }
      nextOffset
    }
  }
`);

const UNDO_REPAYMENT = graphql(`
  mutation UndoRepayment($id: Id!, $reason: String!) {
    undoRepayment(id: $id, reason: $reason)
  }
`);

type Repayment = ResultOf<typeof REPAYMENTS>["page"]["items"][number];

export function RepaymentList({ header }: { header: ReactNode }): ReactNode {
  const t = useRunsText();
  const money = useAccountingMoney();
  const format = useFormat();
  const { member } = useWorkplace();
  const undoRepayment = useApiMutation(UNDO_REPAYMENT);
  const [chosen, setChosen] = useState<Repayment | null>(null);

  return (
    <>
      <List
        query={usePagedQuery(REPAYMENTS, {})}
        header={header}
        empty={{ icon: Banknote, title: t("noRepayments"), message: t("noRepaymentsHint") }}
        keyOf={({ id }) => id}
        row={(repayment) => ({
          title: repayment.name,
          subtitle: format.date(repayment.date),
          value: money.format(repayment.amount),
          onPress: repayment.memberId === member.id ? undefined : () => setChosen(repayment),
        })}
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
