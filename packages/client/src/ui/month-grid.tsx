import {
  addDays,
  datesOf,
  dayOfMonth,
  monthOf,
  periodOfMonth,
  weekdayOf,
  weekOf,
  type CalendarDate,
  type CalendarMonth,
} from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "../session/use-site-clock.ts";
import { useFormat } from "../text/use-format.ts";
import { TapArea } from "./tap-area.tsx";
import { Text } from "./text.tsx";
import { radius, space, TARGET, themedStyles, useColours, type Tone } from "./theme.ts";

export interface DayLook {
  /** What a screen reader calls the day, if not by its whole date. */
  name?: string;
  /** What the look means, for a screen reader. */
  description?: string;
  /** Under the number: a count or a sign. */
  mark?: string;
  /** Under the number, in place of a mark. */
  below?: ReactNode;
  tone?: Tone;
  /** No work is expected. */
  rest?: boolean;
  selected?: boolean;
}

interface Props {
  month: CalendarMonth;
  lookOf: (date: CalendarDate) => DayLook;
  onPress: (date: CalendarDate) => void;
}

/** A month's days as buttons, a week to a line. */
export function MonthGrid({ month, lookOf, onPress }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { start, end } = periodOfMonth(month);
  const mondays = datesOf({ start: weekOf(start).start, end }).filter((date) => weekdayOf(date) === 0);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {datesOf(weekOf(start)).map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="caption" colour="muted" align="center" lines={1} tight>
              {format.date(date, "weekday")}
            </Text>
          </View>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} style={styles.week}>
          {datesOf({ start: monday, end: addDays(monday, 6) }).map((date) => (
            <View key={date} style={styles.cell}>
              {monthOf(date) === month && (
                <Day {...lookOf(date)} date={date} isToday={date === today} onPress={onPress} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayProps extends DayLook, Pick<Props, "onPress"> {
  date: CalendarDate;
  isToday: boolean;
}

function Day({ date, name, description, mark, below, tone, rest, selected, isToday, onPress }: DayProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const format = useFormat();
  const plainColour = tone ?? (rest ? "muted" : "ink");
  const colour = selected ? "onAccent" : plainColour;
  return (
    <TapArea
      label={[name ?? format.date(date, "longDay"), description].filter(Boolean).join(", ")}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        tone && { backgroundColor: colours[`${tone}Soft`] },
        isToday && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text variant={rest ? "body" : "strong"} colour={colour} tight>
        {dayOfMonth(date)}
      </Text>
      {mark ? (
        <View style={styles.mark}>
          <Text variant="caption" colour={colour} lines={1}>
            {mark}
          </Text>
        </View>
      ) : (
        below
      )}
    </TapArea>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { gap: 2, padding: space.xs },
  week: { flexDirection: "row", gap: 2 },
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: "center",
    // Not centred, so that the numbers of a week stay level whether or not they have a mark.
    paddingTop: 9,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  mark: { marginTop: -5 },
  today: { borderColor: colours.accent },
  selected: { backgroundColor: colours.accent },
}));
