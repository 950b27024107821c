import { weekOf } from "@hr/rules/calendar/dates";
import { sumOf } from "@hr/rules/sum";
import { minutesDue } from "@hr/rules/timesheets/fill-week";
import { totalMinutes } from "@hr/rules/timesheets/time-entry";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useQueuedWrites } from "../../../sync/queue-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Inline } from "../../../ui/layout/stack.tsx";
import { entryCommand } from "../../timesheets/commands.ts";
import { useTimesheetsText } from "../../timesheets/text.ts";
import { WeekBadge } from "../../timesheets/week-badge.tsx";
import { withQueuedWrites } from "../../timesheets/week.ts";
import { useWidgetText } from "./text.ts";
import { WeekBars } from "./week-bars.tsx";
import { Figure, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function WeekWidget({ dashboard }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const timesheets = useTimesheetsText();
  const format = useFormat();
  const navigator = useNavigator();
  const writes = useQueuedWrites(entryCommand);
  const thisWeek = weekOf(useToday());
  if (!dashboard?.weekDays || dashboard.week.weekStart !== thisWeek.start) return <NotLoaded />;

  const { entries, status } = withQueuedWrites(dashboard.week, writes);
  if (entries.length === 0 && status === "draft") {
    return <Start message={t("noHours")} label={t("logHours")} onPress={() => navigator.open("timesheet")} />;
  }

  const due = sumOf(dashboard.weekDays, minutesDue);
  return (
    <>
      <Inline justify="space-between" align="flex-start" wrap>
        <Figure
          value={format.duration(totalMinutes(entries))}
          caption={due > 0 ? timesheets("ofExpected", { duration: format.duration(due) }) : format.period(thisWeek)}
        />
        <WeekBadge status={status} />
      </Inline>
      <WeekBars days={dashboard.weekDays} entries={entries} />
    </>
  );
}
