import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "../../../../ui/layout/screen.tsx";
import { space } from "../../../../ui/theme.ts";
import { DraftActions, useDrafts } from "../drafts.tsx";
import { RosterWeekStepper } from "../filters.tsx";
import type { PlannerProps } from "../planner-props.ts";
import { CopyWeekButton } from "./copy-week-button.tsx";
import { Legend } from "./legend.tsx";
import { Palette } from "./palette.tsx";
import { RosterGrid } from "./roster-grid.tsx";

/** Whatever comes and goes with the drafts stands below the grid, so that no cell moves from under the pointer. */
export function WeekPlanner({ date, view, roster, brushes, filters }: PlannerProps): ReactNode {
  const drafts = useDrafts(view);
  const [chosenEntry, setChosenEntry] = useState<string>();
  const brush = brushes.find(({ entry }) => entry === chosenEntry) ?? brushes[0];

  return (
    <Screen width="wide" scroll={false}>
      <View style={styles.page}>
        <View style={styles.line}>
          <View style={styles.week}>
            <RosterWeekStepper date={date} />
          </View>
          <View style={styles.rest}>{filters}</View>
          <CopyWeekButton view={view} draftCount={drafts?.count ?? 0} />
        </View>
        <Palette brushes={brushes} chosen={brush} onChoose={({ entry }) => setChosenEntry(entry)} />
        <RosterGrid week={view} roster={roster} brushes={brushes} brush={brush} />
        <View style={styles.line}>
          <View style={styles.rest}>
            <Legend />
          </View>
          {drafts && <DraftActions drafts={drafts} isSaving={roster.isSaving} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.s },
  week: { width: 300 },
  rest: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
