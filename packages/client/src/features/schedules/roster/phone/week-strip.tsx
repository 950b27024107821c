import { datesOf, dayOfMonth, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { useNavigator } from "../../../../navigation/use-navigator.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Text } from "../../../../ui/text.tsx";
import { space, TARGET, themedStyles } from "../../../../ui/theme.ts";
import { useRosterText } from "../text.ts";

/** The seven days, of which one is open below. */
export function WeekStrip({ date: chosenDate }: { date: CalendarDate }): ReactNode {
  const t = useRosterText();
  const format = useFormat();
  const styles = useStyles();
  const navigator = useNavigator();

  return (
    <ScrollView horizontal role="radiogroup" aria-label={t("day")} contentContainerStyle={styles.strip}>
      {datesOf(weekOf(chosenDate)).map((date) => {
        const chosen = date === chosenDate;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={chosen}
            aria-label={format.date(date, "longDay")}
            onPress={() => navigator.setParams({ date })}
            style={({ pressed }) => [styles.day, pressed && styles.pressed, chosen && styles.chosen]}
          >
            <Text variant="caption" colour={chosen ? "onAccent" : "muted"}>
              {format.date(date, "weekday")}
            </Text>
            <Text variant="strong" colour={chosen ? "onAccent" : "ink"}>
              {dayOfMonth(date)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexGrow: 1 },
  day: { flexGrow: 1, flexBasis: 0, minWidth: TARGET, alignItems: "center", gap: 2, paddingVertical: space.s },
  pressed: { backgroundColor: colours.accentSoft },
  chosen: { backgroundColor: colours.accent },
}));
