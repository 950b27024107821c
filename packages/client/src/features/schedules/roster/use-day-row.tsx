import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { DayLabel } from "./day-label.tsx";
import { useDayWords, useRosterDayText } from "./use-day-words.ts";

/** A day as a row of a list, all but its title. */
export function useDayRow(): (day: RosterDay) => Omit<RowProps, "title"> {
  const t = useRosterDayText();
  const format = useFormat();
  const wordsOf = useDayWords();
  return (day) => ({
    leading: <DayLabel day={day} />,
    subtitle: wordsOf({ ...day, shortRestMinutes: null }).line,
    below: day.shortRestMinutes !== null && (
      <Badge tone="bad" label={t("shortRest", { duration: format.duration(day.shortRestMinutes) })} />
    ),
    trailing: day.state !== "usual" && <Badge label={t(day.state)} tone={day.state === "draft" ? "muted" : "accent"} />,
  });
}
