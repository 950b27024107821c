import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { sumOf } from "@hr/rules/sum";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Inbox from "lucide-react-native/icons/inbox";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useQueue, useQueuedWrites } from "../../../sync/queue-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useExtraTimeCount } from "../../approvals/inbox/inbox-counts.tsx";
import { recordPath } from "../../approvals/record-path.ts";
import { shortened } from "../../approvals/submission-line.ts";
import { attachReceiptCommand } from "../../receipts/commands.ts";
import { useReceiptsText } from "../../receipts/text.ts";
import type { Dashboard } from "../use-dashboard.ts";
import type { WidgetProps } from "../widgets/widget-parts.tsx";
import { useAttentionText } from "./text.ts";

interface Need extends RowProps {
  id: string;
  icon: LucideIcon;
  tone: Tone;
}

export function useNeeds({ dashboard, clock }: WidgetProps): Need[] {
  return [
    ...useMissingPunches(clock.loaded?.datesToCorrect ?? []),
    ...useRejections(dashboard?.rejections ?? []),
    ...useReturnedWeeks(dashboard?.returnedWeeks ?? []),
    ...useStuckReceipts(),
    ...useUnshownApprovals(dashboard),
  ];
}

function useMissingPunches(dates: CalendarDate[]): Need[] {
  const t = useAttentionText();
  const format = useFormat();
  const navigator = useNavigator();
  const count = dates.length;
  return dates.slice(-1).map((date) => ({
    id: date,
    icon: ClockAlert,
    tone: "warning",
    title: t("missingPunch", { count }),
    subtitle: t("day", { count, day: format.date(date, "longDay") }),
    onPress: () => navigator.open("attendanceCorrection", { date }),
  }));
}

function useRejections(rejections: Dashboard["rejections"]): Need[] {
  const t = useAttentionText();
  const format = useFormat();
  const navigator = useNavigator();
  return rejections.map((rejection) => ({
    id: rejection.subjectId,
    icon: CircleAlert,
    tone: "bad",
    title: t(`rejected_${rejection.subject}`),
    subtitle: `${format.period(rejection)} · ${shortened(rejection.comment)}`,
    onPress: () => navigator.openPath(recordPath(rejection)),
  }));
}

function useReturnedWeeks(weeks: Dashboard["returnedWeeks"]): Need[] {
  const t = useAttentionText();
  const format = useFormat();
  const navigator = useNavigator();
  return weeks.map(({ weekStart, reason }) => ({
    id: `week of ${weekStart}`,
    icon: CircleAlert,
    tone: "warning",
    title: t("returnedWeek"),
    subtitle: `${format.period(weekOf(weekStart))} · ${shortened(reason)}`,
    onPress: () => navigator.open("timesheet", { weekStart }),
  }));
}

function useStuckReceipts(): Need[] {
  const t = useAttentionText();
  const receipts = useReceiptsText();
  const navigator = useNavigator();
  const queue = useQueue();
  const retry = <Button kind="plain" label={receipts("retry")} onPress={queue.wake} />;

  return useQueuedWrites(attachReceiptCommand).flatMap(({ id, state, payload }): Need[] => {
    const receipt = { id, icon: CloudAlert, subtitle: payload.file.name };
    const openExpense = (): void => navigator.open("expense", { id: payload.expenseId });
    if (state === "refused") return [{ ...receipt, tone: "bad", title: t("receiptRefused"), onPress: openExpense }];
    return state === "retrying" ? [{ ...receipt, tone: "warning", title: t("receiptFailed"), trailing: retry }] : [];
  });
}

/** Anyone may be named as an approver or a delegate, also without the widget that counts their requests. */
function useUnshownApprovals(dashboard: Dashboard | undefined): Need[] {
  const t = useAttentionText();
  const navigator = useNavigator();
  const count = sumOf(dashboard?.approvals ?? [], (subject) => subject.count) + useExtraTimeCount();
  if (count === 0 || dashboard?.widgets.includes("approvals")) return [];
  return [
    {
      id: "inbox",
      icon: Inbox,
      tone: "accent",
      title: t("toDecide", { count }),
      onPress: () => navigator.open("inbox"),
    },
  ];
}
