import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { TimesheetDay } from "@hr/rules/timesheets/fill-week";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useArea } from "../../session/use-access.ts";
import { WriteBadge } from "../../sync/write-badge.tsx";
import { useFormat } from "../../text/use-format.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useLabels } from "./labels.tsx";
import { useTimesheetsText } from "./text.ts";
import type { Entry, Week } from "./week.ts";

interface Props {
  date: CalendarDate;
  week: Pick<Week, "entries">;
  days: TimesheetDay[];
  editable?: boolean;
}

/** One day's entries with their notes, under its holiday or leave. */
export function DayEntries({ date, week, days, editable = false }: Props): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const navigator = useNavigator();
  const usesClocking = useArea("clocking");
  const day = days.find((candidate) => candidate.date === date);
  const entries = week.entries.filter((entry) => entry.date === date);
  const timeOff = labels.timeOff(day);
  const opens = ({ source, write }: Entry): boolean => (editable && source === "manual") || write?.state === "refused";

  return (
    <Section
      title={format.date(date, "longDay")}
      aside={
        usesClocking &&
        day &&
        day.countedMinutes > 0 && (
          <Text variant="small" colour="muted">
            {t("countedOn", { duration: format.duration(day.countedMinutes) })}
          </Text>
        )
      }
    >
      {timeOff !== null && <Row icon={CalendarOff} title={timeOff} subtitle={day?.holiday && t("holiday")} />}
      {entries.map((entry) => (
        <Row
          key={entry.id}
          {...labels.row(entry)}
          trailing={entry.write && <WriteBadge state={entry.write.state} />}
          onPress={opens(entry) ? () => navigator.open("timeEntry", { id: entry.id, date }) : undefined}
        />
      ))}
      {editable && <Row icon={Plus} title={t("addHours")} onPress={() => navigator.open("timeEntry", { date })} />}
      {!editable && entries.length === 0 && timeOff === null && <Row title={t("noHours")} />}
    </Section>
  );
}
