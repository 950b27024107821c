import { useContext, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import { space, TARGET, themedStyles } from "../theme.ts";
import type { Column } from "./list-props.ts";
import { SidewaysContext } from "./sideways.tsx";

/** Over 20 of these fit a window that is 900 points high. */
const ROW_FOR_A_MOUSE = 27;

export function useRowHeight(): number {
  return useDevice().page?.hasMouse ? ROW_FOR_A_MOUSE : TARGET;
}

interface Props extends ViewProps {
  column: Pick<Column<never>, "share" | "minWidth" | "figure" | "gridHeading">;
  index: number;
}

export function ColumnCell({ column: { share = 1, minWidth, figure, gridHeading }, index, ...view }: Props): ReactNode {
  const styles = useStyles();
  const Frame = index === 0 ? PinnedCell : View;
  return (
    <Frame
      role="cell"
      {...view}
      style={[styles.cell, { flex: share, minWidth }, figure && styles.figure, !gridHeading && styles.padded]}
    />
  );
}

/** Stays in view while the other columns scroll beneath it. */
function PinnedCell({ style, ...view }: ViewProps): ReactNode {
  const styles = useStyles();
  const offset = useContext(SidewaysContext);
  return <View {...view} style={[style, offset > 0 && [styles.pinned, { transform: [{ translateX: offset }] }]]} />;
}

/** At either end of a row, for its checkbox or its button. */
export function EdgeCell({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View role="cell" style={{ width: useRowHeight() }}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cell: { justifyContent: "center" },
  padded: { paddingHorizontal: space.s, paddingVertical: 2 },
  figure: { alignItems: "flex-end" },
  pinned: { zIndex: 1, backgroundColor: colours.ground },
}));

export const useTableStyles = themedStyles((colours) => ({
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colours.line },
  chosen: { backgroundColor: colours.accentSoft },
  headings: { flexDirection: "row", borderBottomWidth: 1, borderColor: colours.outline },
  // It covers the last row's own rule.
  totals: { flexDirection: "row", marginTop: -1, borderTopWidth: 1, borderColor: colours.outline },
  group: { backgroundColor: colours.ground },
  edgeButton: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
