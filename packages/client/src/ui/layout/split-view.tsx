import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles, useIsWide } from "../theme.ts";

/** A list and its detail, side by side in a wide window. A phone shows the list, and opens the detail as a screen. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={styles.list}>{list}</View>
      {wide && detail ? <View style={styles.detail}>{detail}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  split: { flex: 1, flexDirection: "row" },
  list: { flex: 4 },
  detail: { flex: 5, borderLeftWidth: 1, borderColor: colours.line },
}));
