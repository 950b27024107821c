import { datesOf, dayOfMonth, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { minutesOn } from "@hr/rules/timesheets/time-entry";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { useFormat } from "../../../text/use-format.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, TARGET, themedStyles } from "../../../ui/theme.ts";
import { useLabels } from "../labels.tsx";
import { useTimesheetsText } from "../text.ts";
import type { Week } from "../week.ts";

interface Props {
  week: Week;
  days: TimesheetDay[];
  date: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The seven days with their totals, of which one is open below. */
export function DayStrip({ week, days, date: chosenDate, onSelect }: Props): ReactNode {
  const t = useTimesheetsText();
  const format = useFormat();
  const labels = useLabels();
  const styles = useStyles();

  return (
    <Section>
      <ScrollView horizontal role="radiogroup" aria-label={t("day")} contentContainerStyle={styles.strip}>
        {datesOf(weekOf(week.weekStart)).map((date, weekday) => {
          const minutes = minutesOn(date, week.entries);
          const timeOff = labels.timeOff(days[weekday]);
          const chosen = date === chosenDate;
          const quiet = chosen ? "onAccent" : "muted";
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={chosen}
              aria-label={[format.date(date, "longDay"), format.duration(minutes), timeOff].filter(Boolean).join(", ")}
              onPress={() => onSelect(date)}
              style={({ pressed }) => [styles.day, pressed && styles.pressed, chosen && styles.chosen]}
            >
              <Text variant="caption" colour={quiet}>
                {format.date(date, "weekday")}
              </Text>
              <Text variant="strong" colour={chosen ? "onAccent" : "ink"}>
                {dayOfMonth(date)}
              </Text>
              {timeOff !== null && minutes === 0 ? (
                <Icon icon={CalendarOff} colour={quiet} size={16} />
              ) : (
                <Text variant="caption" colour={chosen || minutes === 0 ? quiet : "accent"}>
                  {labels.hours(minutes) || "–"}
                </Text>
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexGrow: 1 },
  day: { flexGrow: 1, flexBasis: 0, minWidth: TARGET, alignItems: "center", gap: 2, paddingVertical: space.s },
  pressed: { backgroundColor: colours.accentSoft },
  chosen: { backgroundColor: colours.accent },
}));
