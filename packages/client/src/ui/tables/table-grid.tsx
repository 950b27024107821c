import { sumOf } from "@hr/rules/sum";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { OrderedRows } from "../layout/ordered-rows.tsx";
import { usePullToRefresh } from "../layout/use-pull-to-refresh.tsx";
import { useRowHeight } from "./cells.tsx";
import { HeadingRow } from "./heading-row.tsx";
import type { ListGroup, TableProps } from "./list-props.ts";
import { GroupRow, ItemRow, TotalsRow } from "./rows.tsx";
import { tickOfAll, tickOfItem } from "./selection.tsx";
import { Sideways } from "./sideways.tsx";

type Line<Item> = { key: string; item: Item } | { key: string; group: ListGroup };

function linesOf<Item>({ query, keyOf, groupOf }: TableProps<Item>): Line<Item>[] {
  const lines: Line<Item>[] = [];
  let lastGroup: ListGroup | undefined;
  for (const item of query.data ?? []) {
    const group = groupOf?.(item);
    if (group && group.key !== lastGroup?.key) lines.push({ key: `above ${keyOf(item)}`, group });
    lines.push({ key: keyOf(item), item });
    lastGroup = group;
  }
  return lines;
}

/** The rows scroll between the headings and the totals. */
export function TableGrid<Item>(props: TableProps<Item>): ReactNode {
  const { query, columns, row, rowCount, exported } = props;
  const rowHeight = useRowHeight();
  const refreshControl = usePullToRefresh();
  // A scroll bar makes the rows narrower than the table.
  const [width, setWidth] = useState<number>();
  const lines = linesOf(props);
  // Screen readers count from 1, with the headings and the totals. They take -1 for an unknown count.
  const lastPlace = rowCount === undefined ? -1 : rowCount + 2;

  function renderLine(index: number): ReactNode {
    const line = lines[index];
    if (!line) return null;
    if ("group" in line) return <GroupRow place={index + 2} group={line.group} />;
    const { item } = line;
    return <ItemRow place={index + 2} columns={columns} item={item} row={row(item)} tick={tickOfItem(props, item)} />;
  }

  return (
    <Sideways minWidth={sumOf(columns, ({ minWidth = 0 }) => minWidth)}>
      <View role="table" aria-label={exported?.name} aria-rowcount={lastPlace} style={{ flexShrink: 1 }}>
        <HeadingRow columns={columns} width={width} tick={tickOfAll(props)} />
        <OrderedRows
          key={query.variablesKey}
          role="rowgroup"
          keys={lines.map(({ key }) => key)}
          renderRow={renderLine}
          leastRowHeight={rowHeight}
          refreshControl={refreshControl}
          query={query}
          onContentSizeChange={(measured) => setWidth(measured || undefined)}
        />
        {rowCount !== undefined && (
          <TotalsRow
            place={lastPlace}
            columns={columns}
            width={width}
            rowCount={rowCount}
            indented={Boolean(props.selection)}
          />
        )}
      </View>
    </Sideways>
  );
}
