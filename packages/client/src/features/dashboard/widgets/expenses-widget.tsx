import { monthOf } from "@hr/rules/calendar/dates";
import { sumOf } from "@hr/rules/sum";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Button } from "../../../ui/button.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { groupTotals } from "../../expenses/list/group-totals.ts";
import { useListText } from "../../expenses/list/text.ts";
import { useQueuedExpenses } from "../../expenses/queued-expenses.ts";
import { useWidgetText } from "./text.ts";
import { Figure, Lines, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function ExpensesWidget({ dashboard }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const list = useListText();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const queued = useQueuedExpenses();
  const month = monthOf(useToday());
  const add = (): void => navigator.open("expense");
  if (!dashboard?.expenses || monthOf(dashboard.today) !== month) return <NotLoaded />;

  const inQueue = queued.applyTo([]).filter(({ date }) => monthOf(date) === month);
  const total = groupTotals(dashboard.expenses, { expenses: inQueue, groupBy: "month", isQueued: queued.has }).get(
    month,
  );
  if (total === undefined) return <Start message={t("noExpenses", { month })} label={list("first")} onPress={add} />;

  const onServer = dashboard.expenses.flatMap(({ editable }) => editable).filter(({ id }) => !queued.has(id));
  const drafts = [...inQueue, ...onServer];
  const toSubmit = {
    label: t("toSubmit", { count: drafts.length }),
    value: money.format(sumOf(drafts, ({ amountBase }) => amountBase ?? 0)),
  };
  return (
    <>
      <Stack>
        <Figure value={money.format(total)} caption={t("inMonth", { month })} />
        {drafts.length > 0 && <Lines lines={[toSubmit]} />}
      </Stack>
      <Button kind="secondary" icon={Plus} label={list("add")} onPress={add} />
    </>
  );
}
