import { dayOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useToday } from "../../../../session/use-site-clock.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { IconButton } from "../../../../ui/button.tsx";
import { Stack } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space, TARGET, themedStyles } from "../../../../ui/theme.ts";
import { useTeamText } from "../../team/text.ts";
import { useGridText } from "../text.ts";
import { cells, type Columns } from "./columns.ts";

interface Props {
  dates: CalendarDate[];
  columns: Columns;
  onSelectDay: (column: number) => void;
  /** Brings a day that does not fit into view. */
  onShowDay: (column: number) => void;
}

export function GridHeading({ dates, columns, onSelectDay, onShowDay }: Props): ReactNode {
  const t = useGridText();
  const team = useTeamText();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { first, count, width } = columns;
  const end = first + count;

  return (
    <View role="row" style={[cells.line, styles.heading]}>
      <View role="columnheader" style={[cells.name, styles.name]}>
        <Stack grow>
          <Text variant="caption" colour="muted" lines={1}>
            {team("person")}
          </Text>
        </Stack>
        {count < dates.length && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t("earlierDays")}
              disabled={first === 0}
              onPress={() => onShowDay(Math.max(0, first - count))}
            />
            <IconButton
              icon={ChevronRight}
              label={t("laterDays")}
              disabled={end === dates.length}
              onPress={() => onShowDay(Math.min(dates.length, end + count) - 1)}
            />
          </>
        )}
      </View>
      {dates.slice(first, end).map((date, index) => (
        <Pressable
          key={date}
          role="columnheader"
          aria-label={format.date(date, "longDay")}
          tabIndex={-1}
          style={[styles.day, { width }]}
          onPress={() => onSelectDay(first + index)}
        >
          <Text variant="caption" colour={date === today ? "accent" : "muted"} tight>
            {format.date(date, "weekday").charAt(0).toUpperCase()}
          </Text>
          <Text variant="caption" colour={date === today ? "accent" : "ink"} tight>
            {dayOfMonth(date)}
          </Text>
        </Pressable>
      ))}
      {columns.totals.map((name) => (
        <View key={name} role="columnheader" style={cells.total}>
          <Text variant="caption" colour="muted" tight>
            {t(name)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: { borderBottomWidth: 1, borderColor: colours.line },
  name: { minHeight: TARGET, paddingLeft: space.s },
  day: { alignItems: "center", justifyContent: "center" },
}));
