import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { defineText } from "../text/define-text.ts";
import { Icon } from "./icon.tsx";
import { Text } from "./text.tsx";
import { space, TARGET, themedStyles } from "./theme.ts";

const useText = defineText("table", {
  sortBy: { en: "Sort by {{heading}}", it: "Ordina per {{heading}}" },
  ascending: { en: "Sorted by {{heading}}, ascending", it: "In ordine crescente di {{heading}}" },
  descending: { en: "Sorted by {{heading}}, descending", it: "In ordine decrescente di {{heading}}" },
});

interface Sorting {
  active: boolean;
  descending: boolean;
  onPress: () => void;
}

export interface Column<Item> {
  heading: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  share?: number;
  /** Figures keep to the right. */
  figure?: boolean;
  /** Makes the heading a button. */
  sorting?: Sorting;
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
          {column.sorting ? (
            <SortButton heading={column.heading} figure={column.figure} {...column.sorting} />
          ) : (
            <Text variant="caption" colour="muted">
              {column.heading}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function SortButton({
  heading,
  figure,
  active,
  descending,
  onPress,
}: Sorting & { heading: string; figure?: boolean }): ReactNode {
  const t = useText();
  const styles = useStyles();
  const direction = descending ? "descending" : "ascending";
  return (
    <Pressable
      role="button"
      aria-label={t(active ? direction : "sortBy", { heading })}
      onPress={onPress}
      style={({ pressed }) => [styles.sortButton, pressed && styles.dimmed]}
    >
      <Text variant="caption" colour={active ? "accent" : "muted"} align={figure ? "right" : "left"}>
        {heading}
      </Text>
      {active && <Icon icon={descending ? ArrowDown : ArrowUp} colour="accent" size={14} />}
    </Pressable>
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
  sortButton: {
    minHeight: TARGET,
    maxWidth: "100%",
    marginVertical: -space.s,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  dimmed: { opacity: 0.5 },
}));
