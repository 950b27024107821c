import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../../../ui/theme.ts";

const ROOMY_FROM = 1340;

/** Whether a day's column has room for a shift's hours. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= ROOMY_FROM;
}

/** The columns that the heading, the people and the cover share. */
export const columns = StyleSheet.create({
  line: { flexDirection: "row" },
  name: { flex: 1.2, minWidth: 136, justifyContent: "center", paddingLeft: space.m },
  day: { flex: 1, padding: 1 },
  total: { width: 84, alignItems: "flex-end", justifyContent: "center", paddingRight: space.m },
});
