import type { ReactNode } from "react";
import { View } from "react-native";
import { space } from "../theme.ts";

interface StackProps {
  gap?: keyof typeof space | "none";
  align?: "flex-start" | "center" | "flex-end" | "stretch" | "baseline";
  /** Takes the room that is left. */
  grow?: boolean;
  children?: ReactNode;
}

function gapOf(gap: keyof typeof space | "none"): number {
  return gap === "none" ? 0 : space[gap];
}

/** Children one above the other. */
export function Stack({ gap = "m", align, grow, children }: StackProps): ReactNode {
  return <View style={{ gap: gapOf(gap), alignItems: align, flex: grow ? 1 : undefined }}>{children}</View>;
}

interface InlineProps extends StackProps {
  justify?: "flex-start" | "center" | "flex-end" | "space-between";
  wrap?: boolean;
}

/** Children side by side. */
export function Inline({ gap = "s", align = "center", justify, wrap, grow, children }: InlineProps): ReactNode {
  return (
    <View
      style={{
        flexDirection: "row",
        gap: gapOf(gap),
        alignItems: align,
        justifyContent: justify,
        flexWrap: wrap ? "wrap" : "nowrap",
        flex: grow ? 1 : undefined,
      }}
    >
      {children}
    </View>
  );
}
