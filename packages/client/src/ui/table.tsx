import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { EmptyState } from "./empty-state.tsx";
import { Toolbar } from "./layout/toolbar.tsx";
import { Loaded } from "./loaded.tsx";
import { ExportShown } from "./tables/export-shown.tsx";
import type { TableProps } from "./tables/list-props.ts";
import { SelectionBar } from "./tables/selection.tsx";
import { TableGrid } from "./tables/table-grid.tsx";
import { radius, space, themedStyles } from "./theme.ts";

export type { Column } from "./tables/list-props.ts";

/** A header that takes more of the window than this scrolls away, as a report's chart does. */
const TALL_HEADER_SHARE = 0.35;
/** About the height of a screen's title and footer. */
const AROUND_THE_TABLE = 170;

/** What `List` draws of its columns in a wide window. */
export function Table<Item>(props: TableProps<Item>): ReactNode {
  const { query, columns, header, filters, exported, selection, empty } = props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [headerHeight, setHeaderHeight] = useState(0);
  const isHeaderTall = headerHeight > windowHeight * TALL_HEADER_SHARE;
  const hasRows = Boolean(query.data?.length);
  const exportButton = hasRows && exported && <ExportShown {...exported} columns={columns} />;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isHeaderTall && styles.fitted]}
    >
      <View
        style={styles.header}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height || headerHeight)}
      >
        {header}
        {filters || exportButton ? <Toolbar end={exportButton}>{filters}</Toolbar> : null}
      </View>
      {/* After a failure the headings stay, since another order may be the way out of it. */}
      {(hasRows || query.error) && (
        <View style={[styles.card, isHeaderTall && { maxHeight: windowHeight - AROUND_THE_TABLE }]}>
          <TableGrid {...props} />
        </View>
      )}
      {!hasRows && <Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>}
      {selection && selection.keys.size > 0 && <SelectionBar selection={selection} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  content: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s, gap: space.s },
  fitted: { flexShrink: 1 },
  header: { gap: space.s },
  card: {
    flexShrink: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.group,
    backgroundColor: colours.surface,
  },
}));
