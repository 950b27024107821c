import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useDevice } from "../device/device-context.ts";
import { capitalised } from "../text/capitalised.ts";
import { EmptyState } from "./empty-state.tsx";
import { OrderedRows } from "./layout/ordered-rows.tsx";
import { SCROLLING } from "./layout/scrolling.ts";
import { usePullToRefresh } from "./layout/use-pull-to-refresh.tsx";
import { Loaded } from "./loaded.tsx";
import { Row } from "./row.tsx";
import { Table } from "./table.tsx";
import type { ListGroup, ListProps } from "./tables/list-props.ts";
import { SelectionBar, tickOfAll, tickOfItem, TickRow } from "./tables/selection.tsx";
import { useTableText } from "./tables/text.ts";
import { Text } from "./text.tsx";
import { radius, space, themedStyles, useIsWide } from "./theme.ts";

export type { ListGroup, ListProps } from "./tables/list-props.ts";

// With this on, a row that is added at the top stays out of view.
const KEEP_POSITION = { disabled: true };

const LEAST_ROW_HEIGHT = 52;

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
export function List<Item>({ columns, ...props }: ListProps<Item>): ReactNode {
  return useIsWide() && columns ? <Table {...props} columns={columns} /> : <Rows {...props} />;
}

function Rows<Item>(props: ListProps<Item>): ReactNode {
  const { query, keyOf, row, groupOf, empty, header, filters, selection } = props;
  const t = useTableText();
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const isAtDesk = useDevice().page?.hasMouse;
  const items = query.data ?? [];
  const { height, measure } = useOwnHeight(query.data !== undefined);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const group = groupOf?.(item);
    const isOutside = (other: Item | undefined): boolean => other === undefined || groupOf?.(other).key !== group?.key;
    const [isFirst, isLast] = [isOutside(items[index - 1]), isOutside(items[index + 1])];
    const tick = tickOfItem(props, item);
    return (
      <View>
        {group && isFirst && <GroupHeading group={group} />}
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
          {tick ? <TickRow {...row(item)} {...tick} /> : <Row {...row(item)} />}
        </View>
      </View>
    );
  }

  function renderRow(index: number): ReactNode {
    const item = items[index];
    return item !== undefined && renderItem({ item, index });
  }

  const allTick = tickOfAll(props);
  const above = (
    <>
      {header || filters ? (
        <View style={styles.header}>
          {header}
          {filters}
        </View>
      ) : null}
      {allTick?.onPress && <TickRow title={t("selectAll")} {...allTick} />}
    </>
  );
  const status = <Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>;
  const scrolling = { refreshControl, onContentSizeChange: measure, contentContainerStyle: styles.content };

  return (
    <View style={[styles.frame, { flexBasis: height }]}>
      {isAtDesk ? (
        <OrderedRows
          {...scrolling}
          query={query}
          keys={items.map(keyOf)}
          renderRow={renderRow}
          leastRowHeight={LEAST_ROW_HEIGHT}
        >
          {above}
          {items.length === 0 && status}
        </OrderedRows>
      ) : (
        <FlashList
          {...SCROLLING}
          {...scrolling}
          data={items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          onEndReached={query.loadMore}
          maintainVisibleContentPosition={KEEP_POSITION}
          ListHeaderComponent={above}
          ListEmptyComponent={status}
        />
      )}
      {selection && selection.keys.size > 0 && (
        <View style={styles.selected}>
          <SelectionBar selection={selection} />
        </View>
      )}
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
  selected: { padding: space.s },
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
