import { datesOf, type Period } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useWorkplace } from "../../../../session/session-context.ts";
import { EmptyState } from "../../../../ui/empty-state.tsx";
import { useGridFrame } from "../../../../ui/grid/grid-frame.ts";
import { boundsOf, isSameCell, type Selection } from "../../../../ui/grid/selection.ts";
import { Loaded } from "../../../../ui/loaded.tsx";
import { useShowFailure } from "../../../../ui/overlays/use-show-failure.ts";
import { useRosterText } from "../text.ts";
import type { Brush } from "../use-brushes.ts";
import type { Roster, RosterPerson } from "../use-roster.ts";
import { CoverLine, DayHeadings } from "./fixed-lines.tsx";
import { PersonRow } from "./person-row.tsx";
import { useGridInput } from "./use-grid-input.ts";

interface Props {
  week: Period;
  roster: Roster;
  brushes: Brush[];
  brush: Brush | undefined;
}

/** People by days. Only the rows near the view are mounted, and the heading and the cover stay in place. */
export function RosterGrid({ week, roster, brushes, brush }: Props): ReactNode {
  const t = useRosterText();
  const styles = useGridFrame();
  const showFailure = useShowFailure();
  const { member } = useWorkplace();
  // A scroll bar makes the rows narrower than the grid.
  const [width, setWidth] = useState<number>();
  const dates = datesOf(week);
  const people = roster.people.data ?? [];
  const last = { row: people.length - 1, column: dates.length - 1 };
  const { selection, cellProps, endDrag } = useGridInput({ last, brushes, brush, onPaint: paint });

  /** Passes over the member's own row, and the days on which someone is not employed. */
  function paint(cells: Selection, chosen: Brush): void {
    const [firstRow, lastRow] = boundsOf(cells, "row");
    const [firstColumn, lastColumn] = boundsOf(cells, "column");
    const selected = people.slice(firstRow, lastRow + 1).flatMap(({ id, days }) =>
      days
        .slice(firstColumn, lastColumn + 1)
        // The last week's rows stay on screen while this one loads.
        .filter(({ date, employed }) => employed && dates.includes(date))
        .map(({ date }) => ({ memberId: id, date })),
    );
    const days = selected.filter(({ memberId }) => memberId !== member.id);
    if (days.length > 0) roster.paint({ brush: chosen, days });
    else if (selected.length > 0) showFailure(new Refusal("OWN_ROSTER"));
  }

  function renderRow({ item, index }: { item: RosterPerson; index: number }): ReactElement {
    const { anchor, focus } = selection;
    const [firstRow, lastRow] = boundsOf(selection, "row");
    const isSelected = !isSameCell(anchor, focus) && firstRow <= index && index <= lastRow;
    const [firstSelected, lastSelected] = isSelected ? boundsOf(selection, "column") : [];
    return (
      <PersonRow
        person={item}
        row={index}
        tabStop={index === focus.row ? focus.column : undefined}
        firstSelected={firstSelected}
        lastSelected={lastSelected}
        cellProps={cellProps}
      />
    );
  }

  return (
    <View style={styles.grid} onPointerUp={endDrag}>
      <DayHeadings week={week} width={width} coverOn={roster.coverOn} />
      <FlatList
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        initialNumToRender={25}
        windowSize={5}
        onEndReached={roster.people.loadMore}
        onContentSizeChange={(measured) => setWidth(measured)}
        ListEmptyComponent={
          <Loaded query={roster.people}>
            {() => <EmptyState icon={Users} title={t("nobody")} message={t("nobodyHint")} />}
          </Loaded>
        }
      />
      <CoverLine week={week} width={width} coverOn={roster.coverOn} />
    </View>
  );
}
