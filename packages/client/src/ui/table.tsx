import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { defineText } from "../text/define-text.ts";
import { Icon } from "./icon.tsx";
import { TapArea } from "./tap-area.tsx";
import { Text } from "./text.tsx";
import { space, TARGET } from "./theme.ts";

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

export function Headings<Item>({ columns }: { columns: Column<Item>[] }): ReactNode {
  return (
    <View style={styles.line}>
      {columns.map((column) => (
        <View key={column.heading} style={cellStyle(column)}>
          {column.sorting ? (
            <SortButton heading={column.heading} figure={column.figure} {...column.sorting} />
          ) : (
            <Text variant="caption" colour="muted" align={column.figure ? "right" : "left"}>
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
  const direction = descending ? "descending" : "ascending";
  return (
    <TapArea label={t(active ? direction : "sortBy", { heading })} style={styles.sortButton} onPress={onPress}>
      <Text variant="caption" colour={active ? "accent" : "muted"} align={figure ? "right" : "left"}>
        {heading}
      </Text>
      {active && <Icon icon={descending ? ArrowDown : ArrowUp} colour="accent" size={14} />}
    </TapArea>
  );
}

export function Cells<Item>({ columns, item }: { columns: Column<Item>[]; item: Item }): ReactNode {
  return columns.map((column) => {
    const content = column.cell(item);
    return (
      <View key={column.heading} style={cellStyle(column)}>
        {typeof content === "string" || typeof content === "number" ? (
          <Text variant="small" align={column.figure ? "right" : "left"}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.m, paddingHorizontal: space.l, paddingVertical: 10 },
  sortButton: {
    minHeight: TARGET,
    maxWidth: "100%",
    marginVertical: -space.s,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
});
