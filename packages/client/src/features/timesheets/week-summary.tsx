import { sumOf } from "@hr/rules/sum";
import { minutesDue, type TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import type { ReactNode } from "react";
import { useArea } from "../../session/use-access.ts";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { ProgressBar } from "../../ui/progress-bar.tsx";
import { Text } from "../../ui/text.tsx";
import { useTimesheetsText } from "./text.ts";
import { WeekBadge } from "./week-badge.tsx";
import type { Week } from "./week.ts";

/** The week's total against what is expected and what was counted. */
export function WeekSummary({ week, days }: { week: Omit<Week, "timerRuns">; days: TimesheetDay[] }): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const usesClocking = useArea("clocking");
  const allocated = totalMinutes(week.entries);
  const due = sumOf(days, minutesDue);
  const counted = sumOf(days, ({ countedMinutes }) => countedMinutes);

  return (
    <Stack gap="s">
      <Inline justify="space-between" wrap>
        <Inline gap="m" align="baseline" wrap>
          <Text variant="figure">{format.duration(allocated)}</Text>
          {due > 0 && <Text colour="muted">{t("ofExpected", { duration: format.duration(due) })}</Text>}
        </Inline>
        <WeekBadge status={week.status} />
      </Inline>
      {week.returnReason !== null && <Banner tone="warning" title={t("returned")} message={week.returnReason} />}
      {due > 0 && <ProgressBar label={t("allocated")} share={allocated / due} />}
      {usesClocking && counted > 0 && (
        <Text variant="small" colour="muted">
          {t("countedAndAllocated", { counted: format.duration(counted), allocated: format.duration(allocated) })}
        </Text>
      )}
    </Stack>
  );
}
