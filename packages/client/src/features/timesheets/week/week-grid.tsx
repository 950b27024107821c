import { dayOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { minutesOn, totalMinutes, type DatedMinutes } from "@hr/rules/timesheets/time-entry";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { TapArea } from "../../../ui/tap-area.tsx";
import { Text } from "../../../ui/text.tsx";
import { TARGET } from "../../../ui/theme.ts";
import { useLabels } from "../labels.tsx";
import type { GridRow } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import type { WeekHints } from "../use-week-hints.ts";
import type { OwnWeek } from "../use-week.ts";
import { AddRowSheet } from "./add-row-sheet.tsx";
import { GridLine } from "./grid-line.tsx";
import { HoursCell } from "./hours-cell.tsx";
import { useGrid } from "./use-grid.ts";

interface Props {
  week: OwnWeek;
  hints: WeekHints;
  editable: boolean;
  date: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The week by project and day, for a keyboard. */
export function WeekGrid({ week, hints, editable, date, onSelect }: Props): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const grid = useGrid(week, hints, editable);
  const usesClocking = useArea("clocking");
  const [adding, setAdding] = useState(false);
  const counted = hints.days.map((day) => ({ date: day.date, minutes: day.countedMinutes }));

  function cellOf(row: GridRow, day: CalendarDate, weekday: number): ReactNode {
    const entry = row.cells[weekday];
    if (!editable || row.line.source === "import") return <Text>{labels.hours(entry?.minutes ?? 0)}</Text>;
    return (
      <HoursCell
        ref={grid.inputRef(row, weekday)}
        label={`${labels.project(row.line)}, ${labels.traits(row.line)}, ${format.date(day, "longDay")}`}
        entry={entry}
        onSave={(minutes) => grid.save(row, day, minutes)}
        onFocus={() => onSelect(day)}
        onMove={(step) => grid.move(row, weekday, step)}
      />
    );
  }

  return (
    <>
      <Section footnote={editable ? t("gridHint") : undefined}>
        <DayHeadings hints={hints} date={date} onSelect={onSelect} />
        {grid.rows.map((row) => (
          <GridLine
            key={row.key}
            date={date}
            heading={
              <>
                <Text>{labels.project(row.line)}</Text>
                <Text variant="small" colour="muted">
                  {labels.traits(row.line)}
                </Text>
              </>
            }
            cell={(day, weekday) => cellOf(row, day, weekday)}
            total={
              <Text variant="strong">
                {labels.hours(totalMinutes(row.cells.filter((entry) => entry !== undefined)))}
              </Text>
            }
          />
        ))}
        {editable && <Row icon={Plus} title={t("addRow")} onPress={() => setAdding(true)} />}
        <Totals heading={t("allocated")} date={date} entries={week.entries} variant="strong" />
        {usesClocking && totalMinutes(counted) > 0 && (
          <Totals heading={t("counted")} date={date} entries={counted} variant="small" />
        )}
      </Section>
      {adding && <AddRowSheet onAdd={grid.addLine} onClose={() => setAdding(false)} />}
    </>
  );
}

function DayHeadings({ hints, date, onSelect }: Pick<Props, "hints" | "date" | "onSelect">): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  return (
    <GridLine
      date={date}
      heading={
        <Text variant="label" colour="muted">
          {t("project")}
        </Text>
      }
      cell={(day, weekday) => (
        <TapArea onPress={() => onSelect(day)} style={styles.dayHeading}>
          <Text variant="label" colour={day === date ? "accent" : "muted"} align="center">
            {format.date(day, "weekday")} {dayOfMonth(day)}
          </Text>
          {labels.timeOff(hints.days[weekday]) !== null && (
            <Text variant="caption" colour="warning" align="center" lines={2}>
              {labels.timeOff(hints.days[weekday])}
            </Text>
          )}
        </TapArea>
      )}
      total={
        <Text variant="label" colour="muted">
          {t("total")}
        </Text>
      }
    />
  );
}

interface TotalsProps {
  heading: string;
  date: CalendarDate;
  entries: DatedMinutes[];
  variant: "strong" | "small";
}

function Totals({ heading, date, entries, variant }: TotalsProps): ReactNode {
  const labels = useLabels();
  return (
    <GridLine
      date={date}
      heading={<Text variant={variant}>{heading}</Text>}
      cell={(day) => <Text variant={variant}>{labels.hours(minutesOn(day, entries))}</Text>}
      total={<Text variant={variant}>{labels.hours(totalMinutes(entries))}</Text>}
    />
  );
}

const styles = StyleSheet.create({ dayHeading: { alignSelf: "stretch", minHeight: TARGET, justifyContent: "center" } });
