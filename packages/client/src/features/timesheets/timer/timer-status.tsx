import { minutesBetween } from "@hr/rules/calendar/instants";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useMinute, useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useTimesheetsText } from "../text.ts";
import { isTicking, unbookedRuns, type Run } from "./runs.ts";

/** A line for each run that is not booked yet. Draws nothing without one. */
export function TimerStatus({ runs }: { runs: Run[] }): ReactNode {
  return unbookedRuns(runs).map((run) => <RunStatus key={run.id} run={run} runs={runs} />);
}

function RunStatus({ run, runs }: { run: Run; runs: Run[] }): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const now = { at: useMinute(), date: useToday() };
  const ticking = isTicking(run, runs, now);
  const colour = ticking ? "accent" : "warning";
  return (
    <Inline>
      <Icon icon={Timer} colour={colour} />
      <Stack gap="none" grow>
        <Text variant="label" colour={colour}>
          {t(ticking ? "timerRunning" : "timerWaiting")}
        </Text>
        <Text variant="small" colour="muted">
          {run.projectName ?? t("noProject")}
        </Text>
      </Stack>
      {ticking && <Text variant="strong">{format.duration(Math.max(0, minutesBetween(run.startedAt, now.at)))}</Text>}
    </Inline>
  );
}
