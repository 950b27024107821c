import { StyleSheet } from "react-native";
import { space } from "../../../../ui/theme.ts";

/** The columns that the heading, the people and the cover share. */
export const columns = StyleSheet.create({
  line: { flexDirection: "row" },
  name: { flex: 1.2, justifyContent: "center", paddingLeft: space.m },
  day: { flex: 1, padding: 1 },
  total: { width: 84, alignItems: "flex-end", justifyContent: "center", paddingRight: space.m },
});
