import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { List } from "../../../ui/list.tsx";
import { useColumnKinds } from "../../../ui/tables/use-column-kinds.ts";
import { RunStatusBadge } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { useRuns } from "./queries.ts";
import { useRunsText } from "./text.ts";

export function RunList({ views }: { views: ReactNode }): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const money = useAccountingMoney();
  const format = useFormat();
  const navigator = useNavigator();
  const kinds = useColumnKinds();
  const sort = useSort<"paymentRuns">("-number");
  const runs = useRuns(sort.table);

  return (
    <List
      query={runs}
      filters={views}
      rowCount={runs.firstAnswer?.page.totals?.rows}
      exported={{ name: t("runs"), loadAll: runs.loadAll }}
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
        { heading: t("runNumber"), cell: ({ number }) => t("run", { number }), sorting: sort.byLargest("number") },
        kinds.date("date", { heading: t("date"), sorting: sort.byLargest("date") }),
        { heading: t("route"), cell: ({ route }) => words(route), sorting: sort.by("route") },
        {
          heading: t("status"),
          cell: ({ status }) => <RunStatusBadge status={status} />,
          exported: ({ status }) => words(status),
          sorting: sort.by("status"),
        },
        { heading: t("people"), cell: ({ people }) => people, figure: true, sorting: sort.byLargest("people") },
        kinds.money("total", { heading: t("total"), sorting: sort.byLargest("total") }),
      ]}
    />
  );
}
