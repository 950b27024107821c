import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon.tsx";
import { TapArea } from "../tap-area.tsx";
import { Text } from "../text.tsx";
import { space } from "../theme.ts";
import { ColumnCell, EdgeCell, useRowHeight, useTableStyles } from "./cells.tsx";
import type { Column, Sorting } from "./list-props.ts";
import { Checkbox, type Tick } from "./selection.tsx";
import { useTableText } from "./text.ts";

interface Props {
  columns: Column<never>[];
  width: number | undefined;
  tick: Tick | undefined;
}

function directionOf(sorting: Sorting | undefined): "ascending" | "descending" | undefined {
  if (!sorting?.active) return undefined;
  return sorting.descending ? "descending" : "ascending";
}

export function HeadingRow({ columns, width, tick }: Props): ReactNode {
  const t = useTableText();
  const styles = useTableStyles();
  const minHeight = useRowHeight() + space.xs;
  return (
    <View role="row" aria-rowindex={1} style={[styles.headings, { width, minHeight }]}>
      {tick && <Checkbox label={t("selectAll")} {...tick} />}
      {columns.map((column, index) => (
        <ColumnCell
          key={index}
          role="columnheader"
          aria-label={column.heading}
          aria-sort={directionOf(column.sorting)}
          column={column}
          index={index}
        >
          {column.gridHeading ?? <Heading column={column} />}
        </ColumnCell>
      ))}
      <EdgeCell />
    </View>
  );
}

function Heading({ column: { heading, figure, sorting } }: { column: Column<never> }): ReactNode {
  const t = useTableText();
  const minHeight = useRowHeight();
  const words = (
    <Text variant="caption" colour={sorting?.active ? "accent" : "muted"} align={figure ? "right" : "left"}>
      {heading}
    </Text>
  );
  if (!sorting) return words;

  return (
    <TapArea
      label={t(directionOf(sorting) ?? "sortBy", { heading })}
      style={{ minHeight, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs }}
      onPress={sorting.onPress}
    >
      {words}
      {sorting.active && <Icon icon={sorting.descending ? ArrowDown : ArrowUp} colour="accent" size={14} />}
    </TapArea>
  );
}
