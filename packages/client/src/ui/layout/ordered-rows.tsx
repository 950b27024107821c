import { memo, useEffect, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from "react-native";
import type { Paged } from "../../api/use-paged-query.ts";
import { rowsInView } from "./rows-in-view.ts";
import { SCROLLING } from "./scrolling.ts";

/** Rows this far out of view are mounted too, so that the Tab key always finds the next. */
const MARGIN = 300;
const SCROLL_STEP = 100;

interface Props extends ScrollViewProps {
  keys: string[];
  renderRow: (index: number) => ReactNode;
  /** What a row counts as until it has been measured. */
  leastRowHeight: number;
  /** Its next page is loaded near the end. */
  query: Paged<unknown>;
}

/**
 * Mounts only the rows near the view, under its children. FlashList does too, but reuses its rows in any order, and a
 * browser's Tab key and screen reader follow that order.
 */
export function OrderedRows({ keys, renderRow, leastRowHeight, query, children, ...scroller }: Props): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const [heights] = useState(() => new Map<string, number>());
  const [heightAbove, setHeightAbove] = useState(0);
  const [offset, setOffset] = useState(0);
  const top = offset - heightAbove;
  const { first, end, before, after } = rowsInView(
    keys.map((key) => heights.get(key) ?? leastRowHeight),
    { top: top - MARGIN, bottom: Math.max(top, 0) + windowHeight + MARGIN },
  );

  const { loadMore, error, isPaused } = query;
  const wantsMore = end === keys.length && !error && !isPaused;
  useEffect(() => {
    if (wantsMore) loadMore?.();
  }, [wantsMore, loadMore]);

  return (
    <ScrollView
      {...SCROLLING}
      {...scroller}
      nestedScrollEnabled
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setOffset(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)}
    >
      <View onLayout={({ nativeEvent }) => setHeightAbove(nativeEvent.layout.height)}>{children}</View>
      <View style={{ height: before }} />
      {keys.slice(first, end).map((key, place) => (
        <MeasuredRow key={key} rowKey={key} index={first + place} renderRow={renderRow} heights={heights} />
      ))}
      <View style={{ height: after }} />
    </ScrollView>
  );
}

interface RowProps extends Pick<Props, "renderRow"> {
  rowKey: string;
  index: number;
  heights: Map<string, number>;
}

const MeasuredRow = memo(function MeasuredRow({ rowKey, index, renderRow, heights }: RowProps): ReactNode {
  // On a screen that lies beneath another, every row measures zero.
  function keep(height: number): void {
    if (height > 0) heights.set(rowKey, height);
  }
  return <View onLayout={({ nativeEvent }) => keep(nativeEvent.layout.height)}>{renderRow(index)}</View>;
});
