import { weekOf } from "@hr/rules/calendar/dates";
import { sumOf } from "@hr/rules/sum";
import { minutesDue, type TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useWrites } from "../../../sync/queue-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Inline } from "../../../ui/layout/stack.tsx";
import { useTimesheetsText } from "../../timesheets/text.ts";
import { TimerStatus } from "../../timesheets/timer/timer-status.tsx";
import { WeekBadge } from "../../timesheets/week-badge.tsx";
import { withQueuedWrites, type Week } from "../../timesheets/week.ts";
import { useWidgetText } from "./text.ts";
import { WeekBars } from "./week-bars.tsx";
import { Figure, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function WeekWidget({ dashboard }: WidgetProps): ReactNode {
  const writes = useWrites();
  if (!dashboard?.weekDays) return <NotLoaded />;

  const week = withQueuedWrites(dashboard.week, writes);
  return (
    <>
      <TimerStatus runs={week.timerRuns} />
      <Hours week={week} days={dashboard.weekDays} />
    </>
  );
}

function Hours({ week, days }: { week: Week; days: TimesheetDay[] }): ReactNode {
  const t = useWidgetText();
  const timesheets = useTimesheetsText();
  const format = useFormat();
  const navigator = useNavigator();
  const thisWeek = weekOf(useToday());
  if (week.weekStart !== thisWeek.start) return <NotLoaded />;

  const { entries, status } = week;
  if (entries.length === 0 && status === "draft") {
    return <Start message={t("noHours")} label={t("logHours")} onPress={() => navigator.open("timesheet")} />;
  }

  const due = sumOf(days, minutesDue);
  return (
    <>
      <Inline justify="space-between" align="flex-start" wrap>
        <Figure
          value={format.duration(totalMinutes(entries))}
          caption={due > 0 ? timesheets("ofExpected", { duration: format.duration(due) }) : format.period(thisWeek)}
        />
        <WeekBadge status={status} />
      </Inline>
      <WeekBars days={days} entries={entries} />
    </>
  );
}
