import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text.tsx";
import { space, themedStyles } from "./theme.ts";

export interface Column<Item> {
  heading: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  share?: number;
  /** Figures keep to the right. */
  figure?: boolean;
}

function cellStyle({ share = 1, figure }: { share?: number; figure?: boolean }): {
  flex: number;
  alignItems: "flex-end" | "stretch";
} {
  return { flex: share, alignItems: figure ? "flex-end" : "stretch" };
}

export function Headings<Item>({ columns, inTable }: { columns: Column<Item>[]; inTable?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role={inTable ? "row" : undefined} style={styles.line}>
      {columns.map((column) => (
        <View key={column.heading} role={inTable ? "columnheader" : undefined} style={cellStyle(column)}>
          <Text variant="caption" colour="muted">
            {column.heading}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Cells<Item>({
  columns,
  item,
  inTable,
}: {
  columns: Column<Item>[];
  item: Item;
  inTable?: boolean;
}): ReactNode {
  return columns.map((column) => {
    const content = column.cell(item);
    return (
      <View key={column.heading} role={inTable ? "cell" : undefined} style={cellStyle(column)}>
        {typeof content === "string" || typeof content === "number" ? <Text variant="small">{content}</Text> : content}
      </View>
    );
  });
}

/** A few rows of figures, inside a `Section`. A table that can grow is a `List` with columns. */
export function Table<Item>({
  columns,
  items,
  keyOf,
}: {
  columns: Column<Item>[];
  items: Item[];
  keyOf: (item: Item) => string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="table">
      <Headings columns={columns} inTable />
      {items.map((item) => (
        <View key={keyOf(item)} role="row" style={[styles.line, styles.ruled]}>
          <Cells columns={columns} item={item} inTable />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: "row", alignItems: "center", gap: space.m, paddingHorizontal: space.l, paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
}));
