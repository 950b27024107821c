import { weekOf } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import { isWeekOpen } from "@hr/rules/timesheets/week-lifecycle";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTimesheetsText } from "../text.ts";
import { unbookedRuns } from "../timer/runs.ts";
import type { Week } from "../week.ts";
import { useWeekActions } from "./use-week-actions.ts";

export function WeekFooter({ week }: { week: Week }): ReactNode {
  const t = useTimesheetsText();
  const { submit, reopen, startImport } = useWeekActions(week.weekStart);

  async function submitUnlessTiming(): Promise<void> {
    const isTiming = unbookedRuns(week.timerRuns).some(({ date }) => weekOf(date).start === week.weekStart);
    if (isTiming) throw new Refusal("WEEK_HAS_RUNNING_TIMER");
    await submit();
  }

  if (!isWeekOpen(week.status)) {
    return (
      <Inline justify="center">
        <Icon icon={Lock} size={16} />
        <Text variant="small" colour="muted">
          {t("locked")}
        </Text>
      </Inline>
    );
  }
  if (week.status === "rejected") {
    return (
      <Actions>
        <Button label={t("reopen")} onPress={reopen} />
      </Actions>
    );
  }
  return (
    <Actions>
      <Button kind="secondary" label={t("import")} onPress={startImport} />
      <Button label={t("submit")} onPress={submitUnlessTiming} />
    </Actions>
  );
}
