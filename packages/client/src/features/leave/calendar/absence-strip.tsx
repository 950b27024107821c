import { datesOf, periodOfMonth, weekdayOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "../../../session/use-site-clock.ts";
import { Text } from "../../../ui/text.tsx";
import { space, themedStyles } from "../../../ui/theme.ts";
import type { Absence } from "./use-absent-row.tsx";

const SATURDAY = 5;
const TEXT_COLOURS = { present: "muted", pending: "warning", away: "onAccent" } as const;

function stateOf(absences: Absence[]): keyof typeof TEXT_COLOURS {
  if (absences.length === 0) return "present";
  return absences.every(({ pending }) => pending) ? "pending" : "away";
}

/** One person's month in a line. It repeats what the row says in words, so a screen reader skips it. */
export function AbsenceStrip({ month, absences }: { month: CalendarMonth; absences: Absence[] }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <View aria-hidden style={styles.strip}>
      {datesOf(periodOfMonth(month)).map((date, index) => {
        const state = stateOf(absences.filter(({ start, end }) => date >= start && date <= end));
        return (
          <View
            key={date}
            style={[
              styles.day,
              weekdayOf(date) >= SATURDAY && styles.weekend,
              styles[state],
              date === today && styles.today,
            ]}
          >
            <Text variant="caption" colour={TEXT_COLOURS[state]} lines={1}>
              {index + 1}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexDirection: "row", gap: 2 },
  day: {
    flex: 1,
    alignItems: "center",
    paddingVertical: space.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: "transparent",
  },
  weekend: { backgroundColor: colours.ground },
  today: { borderColor: colours.accent },
  present: {},
  pending: { backgroundColor: colours.warningSoft },
  away: { backgroundColor: colours.accent },
}));
