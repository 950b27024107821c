import { datesOf, periodOfMonth } from "@hr/rules/calendar/dates";
import UserCheck from "lucide-react-native/icons/user-check";
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { EmptyState } from "../../../../ui/empty-state.tsx";
import { useGridFrame, useRowHeight } from "../../../../ui/grid/grid-frame.ts";
import { isSameCell, only } from "../../../../ui/grid/selection.ts";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { Loaded } from "../../../../ui/loaded.tsx";
import { space } from "../../../../ui/theme.ts";
import { BatchSheet } from "../../batches/batch-sheet.tsx";
import { useTeamText } from "../../team/text.ts";
import type { GridView, MonthProblems } from "../documents.ts";
import { useGridText } from "../text.ts";
import { useColumns } from "./columns.ts";
import { GridFooter } from "./grid-footer.tsx";
import { GridHeading } from "./grid-heading.tsx";
import { GridRow } from "./grid-row.tsx";
import { SelectionPanel } from "./selection-panel.tsx";
import { usePeopleCount } from "./use-grid-people.ts";
import { useMonthGrid } from "./use-month-grid.ts";

/** Scrolling is followed in steps of so many rows, and rows are loaded a step before they come into view. */
const ROWS_OF_A_STEP = 10;

interface Props {
  view: GridView;
  problems: MonthProblems | undefined;
  /** The screen's actions, under the grid. */
  children: ReactNode;
}

export function GridWithPanel(props: Props): ReactNode {
  const t = useTeamText();
  const query = usePeopleCount(props.view);
  const [width, setWidth] = useState(0);
  const nobody = (
    <>
      <EmptyState icon={UserCheck} title={t("nobody")} message={t("nobodyHint")} />
      <Inline justify="flex-end">{props.children}</Inline>
    </>
  );
  return (
    // A screen that another one covers measures nothing, and must keep its selection.
    <View style={styles.desk} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Loaded query={query}>
        {(count) => (count === 0 ? nobody : <Grid {...props} count={count} width={width} />)}
      </Loaded>
    </View>
  );
}

/** People by days. Only the rows near the view are loaded and mounted. */
function Grid({ view, problems, count, width, children }: Props & { count: number; width: number }): ReactNode {
  const t = useGridText();
  const frame = useGridFrame();
  const height = useRowHeight();
  const list = useRef<FlatList<number>>(null);
  const rowsInWindow = Math.ceil(useWindowDimensions().height / height);
  const [stepsScrolled, setStepsScrolled] = useState(0);
  const dates = datesOf(periodOfMonth(view.month));
  const rows = useMemo(() => Array.from({ length: count }, (_, row) => row), [count]);
  const top = stepsScrolled * ROWS_OF_A_STEP;

  const grid = useMonthGrid({
    view,
    problems,
    last: { row: count - 1, column: dates.length - 1 },
    rowsInView: rows.slice(Math.max(0, top - ROWS_OF_A_STEP), top + rowsInWindow + 2 * ROWS_OF_A_STEP),
    reveal: ({ row }) => list.current?.scrollToIndex({ index: row, viewPosition: 0.5, animated: false }),
  });
  const { selection, hasPanel } = grid;
  const { anchor, focus } = selection;
  const columns = useColumns({ width, days: dates.length, focusedColumn: focus.column, hasPanel });

  function renderRow({ item: row }: { item: number }): ReactElement {
    const isSelected = (hasPanel || !isSameCell(anchor, focus)) && grid.selectedRows.includes(row);
    const [firstSelected, lastSelected] = isSelected ? grid.selectedColumns : [];
    return (
      <GridRow
        person={grid.personAt(row)}
        row={row}
        height={height}
        columns={columns}
        isTicked={grid.ticked.includes(row)}
        focused={row === focus.row ? focus.column : undefined}
        firstSelected={firstSelected}
        lastSelected={lastSelected}
        cellProps={grid.cellProps}
        onTick={grid.tick}
      />
    );
  }

  return (
    <>
      <View style={styles.split}>
        <View role="grid" aria-label={t("grid")} style={[frame.grid, styles.grid]} onPointerUp={grid.endDrag}>
          <GridHeading
            dates={dates}
            columns={columns}
            onSelectDay={grid.selectDay}
            onShowDay={(column) => grid.select(only({ ...focus, column }))}
          />
          <FlatList
            ref={list}
            data={rows}
            keyExtractor={String}
            renderItem={renderRow}
            getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
            initialNumToRender={1}
            windowSize={2}
            onScroll={({ nativeEvent }) =>
              setStepsScrolled(Math.floor(nativeEvent.contentOffset.y / height / ROWS_OF_A_STEP))
            }
          />
        </View>
        {hasPanel && <SelectionPanel grid={grid} dates={dates} />}
      </View>
      <GridFooter grid={grid} problemCount={problems?.count ?? 0}>
        {children}
      </GridFooter>
      {grid.batch && <BatchSheet batch={grid.batch} onClose={() => grid.setBatch(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: space.s },
  split: { flex: 1, flexDirection: "row", gap: space.s },
  grid: { flex: 1 },
});
