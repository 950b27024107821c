import { minutesDue, type TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { minutesOn, type DatedMinutes } from "@hr/rules/timesheets/time-entry";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, themedStyles } from "../../../ui/theme.ts";

const BAR_HEIGHT = 48;

/** Each day's hours, drawn over those expected. */
export function WeekBars({ days, entries }: { days: TimesheetDay[]; entries: DatedMinutes[] }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const bars = days.map((day) => ({ date: day.date, due: minutesDue(day), logged: minutesOn(day.date, entries) }));
  const most = Math.max(1, ...bars.flatMap(({ due, logged }) => [due, logged]));

  return (
    <Inline gap="xs">
      {bars.map(({ date, due, logged }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${format.date(date, "longDay")}: ${format.duration(logged)}`}
          style={styles.day}
        >
          <View style={styles.plot}>
            <View style={[styles.bar, styles.due, { height: (BAR_HEIGHT * due) / most }]} />
            <View style={[styles.bar, styles.logged, { height: (BAR_HEIGHT * logged) / most }]} />
          </View>
          <Text variant="caption" colour={date === today ? "accent" : "muted"} lines={1}>
            {format.date(date, "weekday")}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  day: { flex: 1, alignItems: "center", gap: space.xs },
  plot: { width: space.xl, height: BAR_HEIGHT },
  bar: { position: "absolute", bottom: 0, width: "100%", borderRadius: space.xs },
  due: { minHeight: 2, backgroundColor: colours.mutedSoft },
  logged: { backgroundColor: colours.accent },
}));
