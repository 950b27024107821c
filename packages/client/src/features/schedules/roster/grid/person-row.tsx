import { sumOf } from "@hr/rules/sum";
import { memo, type ReactNode, type RefObject } from "react";
import { Pressable, View, type ViewInstance } from "react-native";
import { useDevice } from "../../../../device/device-context.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Text } from "../../../../ui/text.tsx";
import { TARGET } from "../../../../ui/theme.ts";
import { useDayWords } from "../use-day-words.ts";
import type { RosterPerson } from "../use-roster.ts";
import { columns } from "./columns.ts";
import { DayTile } from "./day-tile.tsx";
import { keyOf } from "./selection.ts";
import type { CellHandlers } from "./use-grid-input.ts";

const HEIGHT_WITH_MOUSE = 28;

interface Props {
  person: RosterPerson;
  row: number;
  /** The column at which Tab enters the grid, if that is in this row. */
  tabStop?: number;
  /** The selected columns, if any. */
  firstSelected?: number;
  lastSelected?: number;
  handlers: RefObject<CellHandlers | null>;
  views: Map<string, ViewInstance | null>;
}

export const PersonRow = memo(function PersonRow({
  person,
  row,
  tabStop,
  firstSelected = Infinity,
  lastSelected = -Infinity,
  handlers,
  views,
}: Props): ReactNode {
  const format = useFormat();
  const wordsOf = useDayWords();
  const hasMouse = useDevice().page?.hasMouse;
  const minutes = sumOf(person.days, ({ expectedMinutes }) => expectedMinutes);

  return (
    <View style={[columns.line, { minHeight: hasMouse ? HEIGHT_WITH_MOUSE : TARGET }]}>
      <View style={columns.name}>
        <Text variant="small" lines={1}>
          {person.name}
        </Text>
      </View>
      {person.days.map((day, column) => {
        const cell = { row, column };
        return (
          <Pressable
            key={column}
            ref={(view) => void views.set(keyOf(cell), view)}
            role="button"
            aria-label={`${person.name}, ${format.date(day.date, "longDay")}: ${wordsOf(day).spoken}`}
            tabIndex={column === tabStop ? 0 : -1}
            onPress={() => handlers.current?.press(cell)}
            onPointerDown={(event) => handlers.current?.pointerDown(cell, event)}
            onPointerEnter={(event) => handlers.current?.pointerEnter(cell, event)}
            onKeyDown={(event) => handlers.current?.keyDown(cell, event)}
            style={columns.day}
          >
            {({ pressed }) => (
              <DayTile day={day} selected={pressed || (firstSelected <= column && column <= lastSelected)} />
            )}
          </Pressable>
        );
      })}
      <View style={columns.total}>
        <Text variant="caption" colour="muted" align="right">
          {format.duration(minutes)}
        </Text>
      </View>
    </View>
  );
});
