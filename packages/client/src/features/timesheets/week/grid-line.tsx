import { datesOf, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space, themedStyles } from "../../../ui/theme.ts";

interface Props {
  /** The day that is open below the grid. Its column is tinted. */
  date: CalendarDate;
  heading: ReactNode;
  cell: (date: CalendarDate, weekday: number) => ReactNode;
  total: ReactNode;
}

/** The columns that every line of the grid shares: a heading, seven days and a total. */
export function GridLine({ date: chosenDate, heading, cell, total }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.heading}>{heading}</View>
      {datesOf(weekOf(chosenDate)).map((date, weekday) => (
        <View key={date} style={[styles.day, date === chosenDate && styles.chosen]}>
          {cell(date, weekday)}
        </View>
      ))}
      <View style={styles.total}>{total}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: "row", paddingHorizontal: space.l },
  heading: { width: "27%", justifyContent: "center", paddingVertical: space.s, paddingRight: space.s },
  day: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xs },
  total: { width: "7%", alignItems: "flex-end", justifyContent: "center" },
  chosen: { backgroundColor: colours.accentSoft },
}));
