import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { List } from "../../../ui/list.tsx";
import { RunStatusBadge } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { useRuns } from "./queries.ts";
import { useRunsText } from "./text.ts";

export function RunList({ header }: { header: ReactNode }): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const money = useAccountingMoney();
  const format = useFormat();
  const navigator = useNavigator();

  return (
    <List
      query={useRuns()}
      header={header}
      empty={{ icon: Banknote, title: t("noRuns"), message: t("noRunsHint") }}
      keyOf={({ id }) => id}
      row={({ id, number, route, date, total, status }) => ({
        title: t("run", { number }),
        subtitle: `${words(route)} · ${format.date(date)}`,
        value: money.format(total),
        trailing: <RunStatusBadge status={status} />,
        onPress: () => navigator.open("paymentRun", { id }),
      })}
      columns={[
        { heading: t("runNumber"), cell: ({ number }) => t("run", { number }) },
        { heading: t("date"), cell: ({ date }) => format.date(date) },
        { heading: t("route"), cell: ({ route }) => words(route) },
        { heading: t("status"), cell: ({ status }) => <RunStatusBadge status={status} /> },
        { heading: t("people"), cell: ({ people }) => people, figure: true },
        { heading: t("total"), cell: ({ total }) => money.format(total), figure: true },
      ]}
    />
  );
}
