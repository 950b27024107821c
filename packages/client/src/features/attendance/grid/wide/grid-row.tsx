import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormat } from "../../../../text/use-format.ts";
import type { CellProps } from "../../../../ui/grid/use-cell-selection.ts";
import { Icon } from "../../../../ui/icon.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space, themedStyles, useColours } from "../../../../ui/theme.ts";
import type { GridPerson } from "../documents.ts";
import { useGridDayWords } from "../use-grid-day-words.ts";
import { cells, type Columns, type Total } from "./columns.ts";
import { DayCell, gridHours, groundOf } from "./day-cell.tsx";

interface Props {
  /** Missing while its page loads. */
  person: GridPerson | undefined;
  row: number;
  height: number;
  columns: Columns;
  isTicked: boolean;
  /** The column that has the focus, if that is in this row. Tab enters the grid there. */
  focused?: number;
  /** The selected columns, if any. */
  firstSelected?: number;
  lastSelected?: number;
  cellProps: CellProps;
  onTick: (row: number) => void;
}

export const GridRow = memo(function GridRow({
  person,
  row,
  height,
  columns,
  isTicked,
  focused,
  firstSelected = Infinity,
  lastSelected = -Infinity,
  cellProps,
  onTick,
}: Props): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const format = useFormat();
  const words = useGridDayWords();
  const { first, count, width } = columns;
  if (!person) return <View style={[styles.row, { height }]} />;

  return (
    <View role="row" style={[cells.line, styles.row, { height }]}>
      <View role="rowheader" style={cells.name}>
        <Pressable
          role="checkbox"
          aria-checked={isTicked}
          tabIndex={-1}
          style={styles.person}
          onPress={() => onTick(row)}
        >
          <Icon icon={isTicked ? SquareCheck : Square} colour={isTicked ? "accent" : "muted"} size={14} />
          <Text variant="small" lines={1}>
            {person.name}
          </Text>
        </Pressable>
      </View>
      {person.days.slice(first, first + count).map((day, index) => {
        const column = first + index;
        const isSelected = firstSelected <= column && column <= lastSelected;
        return (
          <Pressable
            key={column}
            {...cellProps({ row, column })}
            role="cell"
            aria-label={`${person.name}, ${format.date(day.date, "longDay")}: ${words.summary(day)}`}
            tabIndex={column === focused ? 0 : -1}
            style={[styles.day, { width, backgroundColor: groundOf(day, colours) }, isSelected && styles.selected]}
          >
            <DayCell day={day} colours={colours} />
          </Pressable>
        );
      })}
      <Totals names={columns.totals} totals={person.totals} />
    </View>
  );
});

function Totals({ names, totals }: { names: Total[]; totals: GridPerson["totals"] }): ReactNode {
  const minutes = {
    counted: totals.countedMinutes,
    extra: totals.extraTime.minutes,
    short: totals.shortMinutes + totals.unexplainedMinutes,
    leave: totals.leaveMinutes,
  };
  return names.map((name) => (
    <View key={name} role="cell" style={cells.total}>
      <Text variant="caption" colour={name === "counted" ? "ink" : "muted"} tight>
        {gridHours(minutes[name])}
      </Text>
    </View>
  ));
}

const useStyles = themedStyles((colours) => ({
  row: { borderBottomWidth: 1, borderColor: colours.line },
  person: { flex: 1, alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: space.s },
  day: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderLeftWidth: 1,
    borderColor: colours.line,
  },
  selected: { backgroundColor: colours.accentSoft, borderWidth: 1, borderColor: colours.accent },
}));
