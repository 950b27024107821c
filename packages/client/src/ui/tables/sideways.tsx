import { createContext, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { TARGET } from "../theme.ts";

/** How far the table is scrolled to the side. */
export const SidewaysContext = createContext(0);

/** As wide as its place, unless its columns need more. */
export function Sideways({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const [offset, setOffset] = useState(0);
  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      // Each row ends with the button that opens it.
      contentContainerStyle={{ flex: 1, flexDirection: "column", minWidth: minWidth + TARGET }}
    >
      <SidewaysContext value={offset}>{children}</SidewaysContext>
    </ScrollView>
  );
}
