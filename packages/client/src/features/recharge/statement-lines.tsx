import { mentionsRates } from "@hr/rules/recharge/hours-price";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import type { PagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import type { Sort } from "../../navigation/use-sort.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { List } from "../../ui/list.tsx";
import { useColumnKinds } from "../../ui/tables/use-column-kinds.ts";
import { Text } from "../../ui/text.tsx";
import type { LinePage, Statement, StatementLine } from "./statement.ts";
import { useRechargeText } from "./text.ts";

interface Props {
  statement: Statement | undefined;
  lines: PagedQuery<StatementLine, { page: LinePage }>;
  sort: Sort<"statementLines">;
  /** Above the lines. */
  children: ReactNode;
}

export function StatementLines({ statement, lines, sort, children }: Props): ReactNode {
  const t = useRechargeText();
  const navigator = useNavigator();
  const money = useAccountingMoney();
  const format = useFormat();
  const kinds = useColumnKinds();
  const totals = lines.firstAnswer?.page.totals;

  function noteOf({ timesBilled, reviewerName }: StatementLine): string {
    const notes = [timesBilled > 0 && t("difference"), reviewerName && t("reviewedBy", { name: reviewerName })];
    return notes.filter(Boolean).join(" · ");
  }

  return (
    <List
      query={lines}
      header={
        <>
          {children}
          <Inline justify="space-between">
            <Text variant="label" colour="muted" role="heading">
              {t("expenses")}
            </Text>
            {statement && mentionsRates(statement) && (
              <Text variant="label" colour="muted">
                {money.format(statement.total)}
              </Text>
            )}
          </Inline>
        </>
      }
      rowCount={totals?.rows}
      empty={{ icon: HandCoins, title: t("nothingInPeriod") }}
      keyOf={({ expenseId }) => expenseId}
      row={(line) => ({
        title: line.description,
        subtitle: `${line.memberName} · ${format.date(line.date)}`,
        value: money.format(line.amount),
        trailing: (
          <>
            {line.timesBilled > 0 && <Badge tone="warning" label={t("difference")} />}
            {line.reviewerName !== null && <Badge tone="good" label={t("reviewed")} />}
          </>
        ),
        onPress: () => navigator.open("expense", { id: line.expenseId }),
      })}
      columns={[
        kinds.date("date", { heading: t("date"), share: 2, sorting: sort.by("date") }),
        { heading: t("expense"), cell: ({ description }) => description, share: 3, sorting: sort.by("description") },
        { heading: t("person"), cell: ({ memberName }) => memberName, share: 3, sorting: sort.by("memberName") },
        { heading: t("project"), cell: ({ projectName }) => projectName, share: 3, sorting: sort.by("projectName") },
        { heading: t("note"), cell: noteOf, share: 4 },
        kinds.money("amount", {
          heading: t("amount"),
          total: totals?.amount,
          share: 2,
          sorting: sort.byLargest("amount"),
        }),
      ]}
    />
  );
}
