import type { TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { useFormat } from "../../text/use-format.ts";
import type { RowProps } from "../../ui/row.tsx";
import type { Line } from "./lines.ts";
import { useTimesheetsText } from "./text.ts";

interface Labels {
  /** As in `7.5`, and empty for no time. */
  hours: (minutes: number) => string;
  project: (line: Pick<Line, "projectName">) => string;
  /** All that sets a line apart besides its project. */
  traits: (line: Line) => string;
  row: (entry: Line & { minutes: number; note: string }) => RowProps;
  /** A day's holiday or leave, if it has any. */
  timeOff: (day: TimesheetDay | undefined) => string | null;
}

export function useLabels(): Labels {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels: Labels = {
    hours: (minutes) => (minutes === 0 ? "" : format.number(minutes / 60)),
    project: ({ projectName }) => projectName ?? t("noProject"),
    traits: ({ taskName, billable, kind, tripId, tripDestination, source }) =>
      [
        taskName,
        t(billable ? "billable" : "notBillable"),
        kind === "travel" && t("travel"),
        tripId && (tripDestination ?? t("trip")),
        source === "import" && t("imported"),
      ]
        .filter(Boolean)
        .join(" · "),
    row: (entry) => ({
      title: labels.project(entry),
      subtitle: [labels.traits(entry), entry.note].filter(Boolean).join("\n"),
      value: format.duration(entry.minutes),
    }),
    timeOff(day) {
      if (day?.holiday) return day.holiday;
      return day?.leaveMinutes ? t("leaveOf", { duration: format.duration(day.leaveMinutes) }) : null;
    },
  };
  return labels;
}
