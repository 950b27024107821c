import { checkRunsAreBooked } from "@hr/rules/timesheets/timer";
import { isWeekOpen } from "@hr/rules/timesheets/week-lifecycle";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTimesheetsText } from "../text.ts";
import type { Week } from "../week.ts";
import { useWeekActions } from "./use-week-actions.ts";

export function WeekFooter({ week }: { week: Week }): ReactNode {
  const t = useTimesheetsText();
  const { submit, reopen, startImport } = useWeekActions(week.weekStart);

  async function submitUnlessTiming(): Promise<void> {
    // The server does not know of a start that is still queued.
    checkRunsAreBooked(week.weekStart, week.timerRuns);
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
