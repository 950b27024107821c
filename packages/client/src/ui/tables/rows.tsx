import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useId, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { capitalised } from "../../text/capitalised.ts";
import { Icon } from "../icon.tsx";
import type { RowProps } from "../row.tsx";
import { Text } from "../text.tsx";
import { space } from "../theme.ts";
import { usePress } from "../use-press.ts";
import { ColumnCell, EdgeCell, useRowHeight, useTableStyles } from "./cells.tsx";
import type { Column, ListGroup } from "./list-props.ts";
import { Checkbox, type Tick } from "./selection.tsx";
import { useTableText } from "./text.ts";

interface ItemProps<Item> {
  /** Its number among all the table's rows, mounted or not. */
  place: number;
  columns: Column<Item>[];
  item: Item;
  row: RowProps;
  tick: Tick | undefined;
}

/** A click anywhere opens the row. Keyboards and screen readers use the button at its end, which reads the cells out. */
export function ItemRow<Item>({ place, columns, item, row, tick }: ItemProps<Item>): ReactNode {
  const t = useTableText();
  const styles = useTableStyles();
  const id = useId();
  const { press, busy } = usePress(row.onPress);
  const { title } = row;
  const style = [styles.row, { minHeight: useRowHeight() }, (row.selected || tick?.checked || busy) && styles.chosen];
  const cellIds = columns.map((_, index) => `${id}${index}`);
  const cells = (
    <>
      {tick && <Checkbox label={t("select", { title })} {...tick} />}
      {columns.map((column, index) => (
        <ColumnCell key={index} id={cellIds[index]} column={column} index={index}>
          {drawn(column.cell(item), column)}
        </ColumnCell>
      ))}
    </>
  );

  if (!row.onPress) {
    return (
      <View role="row" aria-rowindex={place} style={style}>
        {cells}
        <EdgeCell />
      </View>
    );
  }
  return (
    <Pressable
      role="row"
      aria-rowindex={place}
      accessible={false}
      tabIndex={-1}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.chosen]}
    >
      {cells}
      <EdgeCell>
        <Pressable
          role="button"
          aria-label={t("open", { title })}
          aria-labelledby={cellIds.join(" ")}
          onPress={press}
          style={styles.edgeButton}
        >
          <Icon icon={ChevronRight} size={16} />
        </Pressable>
      </EdgeCell>
    </Pressable>
  );
}

function drawn(content: ReactNode, { figure }: Column<never>): ReactNode {
  if (typeof content !== "string" && typeof content !== "number") return content;
  return (
    <Text variant="small" align={figure ? "right" : "left"}>
      {content}
    </Text>
  );
}

export function GroupRow({ place, group }: { place: number; group: ListGroup }): ReactNode {
  const styles = useTableStyles();
  return (
    <View role="row" aria-rowindex={place} style={[styles.row, styles.group, { minHeight: useRowHeight() }]}>
      <ColumnCell column={{}} index={0}>
        <Text variant="label" colour="muted" role="heading">
          {capitalised(group.title)}
        </Text>
      </ColumnCell>
      <ColumnCell column={{ figure: true }} index={1}>
        <Text variant="label" colour="muted">
          {group.value}
        </Text>
      </ColumnCell>
      <EdgeCell />
    </View>
  );
}

interface TotalsProps {
  place: number;
  columns: Column<never>[];
  width: number | undefined;
  rowCount: number;
  /** The rows above begin with a checkbox. */
  indented: boolean;
}

export function TotalsRow({ place, columns, width, rowCount, indented }: TotalsProps): ReactNode {
  const t = useTableText();
  const styles = useTableStyles();
  const minHeight = useRowHeight() + space.xs;
  return (
    <View role="row" aria-rowindex={place} style={[styles.totals, { width, minHeight }]}>
      {indented && <EdgeCell />}
      {columns.map((column, index) => (
        <ColumnCell key={index} column={column} index={index}>
          <Text variant="label" align={column.gridHeading ? "center" : undefined}>
            {index === 0 ? t("total", { rows: rowCount }) : column.total}
          </Text>
        </ColumnCell>
      ))}
      <EdgeCell />
    </View>
  );
}
