import { sumOf } from "@hr/rules/sum";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormat } from "../../../../text/use-format.ts";
import { useRowHeight } from "../../../../ui/grid/grid-frame.ts";
import type { CellProps } from "../../../../ui/grid/use-cell-selection.ts";
import { Text } from "../../../../ui/text.tsx";
import { useDayWords } from "../use-day-words.ts";
import type { RosterPerson } from "../use-roster.ts";
import { columns } from "./columns.ts";
import { DayTile } from "./day-tile.tsx";

interface Props {
  person: RosterPerson;
  row: number;
  /** The column at which Tab enters the grid, if that is in this row. */
  tabStop?: number;
  /** The selected columns, if any. */
  firstSelected?: number;
  lastSelected?: number;
  cellProps: CellProps;
}

export const PersonRow = memo(function PersonRow({
  person,
  row,
  tabStop,
  firstSelected = Infinity,
  lastSelected = -Infinity,
  cellProps,
}: Props): ReactNode {
  const format = useFormat();
  const wordsOf = useDayWords();
  const minHeight = useRowHeight();
  const minutes = sumOf(person.days, ({ expectedMinutes }) => expectedMinutes);

  return (
    <View style={[columns.line, { minHeight }]}>
      <View style={columns.name}>
        <Text variant="small" lines={1}>
          {person.name}
        </Text>
      </View>
      {person.days.map((day, column) => (
        <Pressable
          key={column}
          {...cellProps({ row, column })}
          role="button"
          aria-label={`${person.name}, ${format.date(day.date, "longDay")}: ${wordsOf(day).spoken}`}
          tabIndex={column === tabStop ? 0 : -1}
          style={columns.day}
        >
          {({ pressed }) => (
            <DayTile day={day} selected={pressed || (firstSelected <= column && column <= lastSelected)} />
          )}
        </Pressable>
      ))}
      <View style={columns.total}>
        <Text variant="caption" colour="muted" align="right">
          {format.duration(minutes)}
        </Text>
      </View>
    </View>
  );
});
