import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Paged } from "../api/use-paged-query.ts";
import { capitalised } from "../text/capitalised.ts";
import { EmptyState, type EmptyStateProps } from "./empty-state.tsx";
import { SCROLLING } from "./layout/scrolling.ts";
import { usePullToRefresh } from "./layout/use-pull-to-refresh.tsx";
import { Loaded } from "./loaded.tsx";
import { Row, RowFrame, type RowProps } from "./row.tsx";
import { Cells, Headings, type Column } from "./table.tsx";
import { Text } from "./text.tsx";
import { radius, space, themedStyles, useIsWide } from "./theme.ts";

// With this on, a row that is added at the top stays out of view.
const KEEP_POSITION = { disabled: true };

export interface ListGroup {
  key: string;
  title: string;
  /** Beside the title: a total. */
  value?: string;
}

export interface ListProps<Item> {
  query: Paged<Item>;
  keyOf: (item: Item) => string;
  row: (item: Item) => RowProps;
  /** With these, a wide window shows a table in place of the rows. */
  columns?: Column<Item>[];
  /** Puts a heading above each run of items with the same key. */
  groupOf?: (item: Item) => ListGroup;
  empty: EmptyStateProps;
  /** Scrolls away above the rows: a search box, filters, a total. */
  header?: ReactNode;
}

/** A list has no height of its own. In a wide window it asks for that of its content, so that a footer can follow it. */
function useOwnHeight(loaded: boolean): { height: number; measure: (width: number, height: number) => void } {
  const wide = useIsWide();
  const windowHeight = useWindowDimensions().height;
  const [shortHeight, setShortHeight] = useState<number | null>(null);
  return {
    height: wide ? (shortHeight ?? windowHeight) : 0,
    measure(_width, height) {
      if (wide && loaded) setShortHeight(height < windowHeight ? Math.ceil(height) : null);
    },
  };
}

/** A list of any length. It mounts only the rows in view, and loads the next page near its end. */
export function List<Item>({ query, keyOf, row, columns, groupOf, empty, header }: ListProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const table = useIsWide() ? columns : undefined;
  const items = query.data ?? [];
  const { height, measure } = useOwnHeight(query.data !== undefined);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const group = groupOf?.(item);
    const isOutside = (other: Item | undefined): boolean => other === undefined || groupOf?.(other).key !== group?.key;
    const [isFirst, isLast] = [isOutside(items[index - 1]), isOutside(items[index + 1])];
    return (
      <View>
        {group && isFirst && <GroupHeading group={group} />}
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
          {table ? (
            <RowFrame {...row(item)}>
              <Cells columns={table} item={item} />
            </RowFrame>
          ) : (
            <Row {...row(item)} />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.frame, { flexBasis: height }]}>
      <FlashList
        {...SCROLLING}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onEndReached={query.loadMore}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_POSITION}
        onContentSizeChange={measure}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {header ? <View style={styles.header}>{header}</View> : null}
            {table && items.length > 0 && <Headings columns={table} />}
          </>
        }
        ListEmptyComponent={<Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>}
      />
    </View>
  );
}

function GroupHeading({ group }: { group: ListGroup }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="label" colour="muted" role="heading">
        {capitalised(group.title)}
      </Text>
      <Text variant="label" colour="muted">
        {group.value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { padding: space.l },
  header: { gap: space.m, paddingBottom: space.m },
  group: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.m,
    paddingHorizontal: space.xs,
    paddingTop: space.l,
    paddingBottom: space.s,
  },
  item: {
    backgroundColor: colours.surface,
    borderColor: colours.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
}));
