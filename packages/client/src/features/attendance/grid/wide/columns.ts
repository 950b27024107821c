import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useDevice } from "../../../../device/device-context.ts";
import { useArea } from "../../../../session/use-access.ts";
import { space, TARGET } from "../../../../ui/theme.ts";

export type Total = "counted" | "extra" | "short" | "leave";

export const PANEL_WIDTH = 380;

const TOTALS: Total[] = ["counted", "extra", "short", "leave"];
const TOTALS_WITHOUT_CLOCKING: Total[] = ["counted", "leave"];
const NAME_WIDTH = 164;
const TOTAL_WIDTH = 46;
const SCROLL_BAR_WIDTH = 18;
const DAY_WIDTH_WITH_MOUSE = 25;

/** The days that are drawn. */
export interface Columns {
  first: number;
  count: number;
  width: number;
  /** They give their room to the side panel. */
  totals: Total[];
}

interface Room {
  /** That of the grid and its side panel together. */
  width: number;
  days: number;
  focusedColumn: number;
  hasPanel: boolean;
}

/** As many days as fit. They follow the focus, and keep their width when the panel opens, so that no cell moves. */
export function useColumns({ width: whole, days, focusedColumn, hasPanel }: Room): Columns {
  const { fontScale } = useWindowDimensions();
  const narrowest = Math.max(useDevice().page?.hasMouse ? 0 : TARGET, DAY_WIDTH_WITH_MOUSE * fontScale);
  const room = whole - NAME_WIDTH - SCROLL_BAR_WIDTH;
  const totals = useArea("clocking") ? TOTALS : TOTALS_WITHOUT_CLOCKING;
  const totalsWidth = totals.length * TOTAL_WIDTH;
  const width = Math.max(narrowest, Math.floor((room - totalsWidth) / days));
  const fitting = Math.floor((room - (hasPanel ? PANEL_WIDTH + space.s : totalsWidth)) / width);
  const count = Math.max(1, Math.min(days, fitting));

  const [lastFirst, setLastFirst] = useState(0);
  const first = Math.min(Math.max(lastFirst, focusedColumn - count + 1), focusedColumn, days - count);
  if (first !== lastFirst) setLastFirst(first);
  return useMemo(
    () => ({ first, count, width, totals: hasPanel ? [] : totals }),
    [first, count, width, hasPanel, totals],
  );
}

/** What the heading and the rows share. */
export const cells = StyleSheet.create({
  line: { flexDirection: "row" },
  name: { width: NAME_WIDTH, flexDirection: "row", alignItems: "center" },
  total: { width: TOTAL_WIDTH, alignItems: "flex-end", justifyContent: "center", paddingRight: 2 },
});
