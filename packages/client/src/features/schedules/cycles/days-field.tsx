import { weekdayName } from "@hr/rules/people/hours";
import { entryName, MAX_CYCLE_DAYS, workingWeek, type ScheduleEntry } from "@hr/rules/schedules/schedule";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useBinding } from "../../../forms/bound-fields.tsx";
import { useArea } from "../../../session/use-access.ts";
import { useLocale } from "../../../text/locale.ts";
import { Button } from "../../../ui/button.tsx";
import { Field } from "../../../ui/fields/field.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { TapArea } from "../../../ui/tap-area.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, space, TARGET, themedStyles } from "../../../ui/theme.ts";
import { ShiftLabel } from "../shift-label.tsx";
import type { StoredShift } from "../shifts/documents.ts";
import { useCycleSummary, useCycleText } from "./text.ts";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The control of a form's field that holds the days of a cycle. One shift is chosen, and then added or painted. */
export function DaysField({ shifts }: { shifts: StoredShift[] }): ReactNode {
  const t = useCycleText();
  const summaryOf = useCycleSummary();
  const { language } = useLocale();
  const { value: days, onChange, error } = useBinding<ScheduleEntry[]>();
  const entries = [...shifts.filter(({ active }) => active).map(({ id }) => id), "free", "rest"];
  const brushLabel = t(useArea("shifts") ? "brush" : "dailyHours");
  const [chosen, setChosen] = useState<ScheduleEntry | null>(null);
  const brush = chosen ?? entries[0] ?? "free";

  const add = (more: ScheduleEntry[]): void => onChange([...days, ...more].slice(0, MAX_CYCLE_DAYS));
  const paint = (position: number): void => onChange(days.map((entry, each) => (each === position ? brush : entry)));

  return (
    <Stack>
      <Field label={brushLabel} hint={t("brushHint")}>
        <Segments
          wrap
          label={brushLabel}
          options={entries.map((value) => ({ value, label: entryName(value, shifts, language) }))}
          value={brush}
          onChange={setChosen}
        />
      </Field>
      <Inline wrap>
        <Button kind="secondary" label={t("addWeek")} onPress={() => add(workingWeek(brush))} />
        <Button kind="secondary" label={t("addDay")} onPress={() => add([brush])} />
      </Inline>
      <Field label={t("days")} hint={summaryOf(days, shifts)} error={error}>
        {days.length > 0 && <DaysGrid days={days} shifts={shifts} onPress={paint} />}
      </Field>
      <Inline gap="none" wrap>
        {days.length >= 7 && (
          <Button kind="plain" label={t("removeWeek")} onPress={() => onChange(days.slice(0, -7))} />
        )}
        {days.length > 0 && <Button kind="plain" label={t("removeDay")} onPress={() => onChange(days.slice(0, -1))} />}
      </Inline>
    </Stack>
  );
}

interface GridProps {
  days: ScheduleEntry[];
  shifts: StoredShift[];
  onPress: (position: number) => void;
}

function DaysGrid({ days, shifts, onPress }: GridProps): ReactNode {
  const t = useCycleText();
  const styles = useStyles();
  const { language, tag } = useLocale();
  const rowStarts = days.map((_, position) => position).filter((position) => position % 7 === 0);

  function cellAt(position: number): ReactNode {
    const entry = days[position];
    if (!entry) return null;

    const shift = shifts.find(({ id }) => id === entry);
    const label = t("cell", { number: position + 1, name: entryName(entry, shifts, language) });
    return (
      <TapArea label={label} style={styles.cell} onPress={() => onPress(position)}>
        {shift ? (
          <ShiftLabel shift={shift} />
        ) : (
          <Text variant="caption" colour="muted" lines={1} tight>
            {t(entry === "rest" ? "restShort" : "freeShort")}
          </Text>
        )}
      </TapArea>
    );
  }

  return (
    <View style={styles.grid}>
      {days.length % 7 === 0 && (
        <Inline gap="none">
          {WEEKDAYS.map((weekday) => (
            <Stack key={weekday} grow>
              <Text variant="caption" colour="muted" align="center" lines={1} tight>
                {weekdayName(weekday, tag)}
              </Text>
            </Stack>
          ))}
        </Inline>
      )}
      {rowStarts.map((start) => (
        <Inline key={start} gap="none">
          {WEEKDAYS.map((weekday) => (
            <Stack key={weekday} grow>
              {cellAt(start + weekday)}
            </Stack>
          ))}
        </Inline>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: {
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.group,
    backgroundColor: colours.surface,
  },
  cell: { minHeight: TARGET, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
}));
