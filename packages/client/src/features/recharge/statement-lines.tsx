import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import type { Paged } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { List } from "../../ui/list.tsx";
import { Text } from "../../ui/text.tsx";
import type { StatementLine } from "./statement.ts";
import { useRechargeText } from "./text.ts";

/** The children scroll away above the lines. */
export function StatementLines({ lines, children }: { lines: Paged<StatementLine>; children: ReactNode }): ReactNode {
  const t = useRechargeText();
  const navigator = useNavigator();
  const money = useAccountingMoney();
  const format = useFormat();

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
          <Text variant="label" colour="muted" role="heading">
            {t("expenses")}
          </Text>
        </>
      }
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
        { heading: t("date"), cell: ({ date }) => format.date(date), share: 2 },
        { heading: t("expense"), cell: ({ description }) => description, share: 3 },
        { heading: t("person"), cell: ({ memberName }) => memberName, share: 3 },
        { heading: t("project"), cell: ({ projectName }) => projectName, share: 3 },
        { heading: t("note"), cell: noteOf, share: 4 },
        { heading: t("amount"), cell: ({ amount }) => money.format(amount), share: 2, figure: true },
      ]}
    />
  );
}
