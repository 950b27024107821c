import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { useColours, type Tone } from "./theme.ts";

const variants = StyleSheet.create({
  figure: { fontSize: 40, lineHeight: 48, fontWeight: "600", letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
});

/** iOS would go on to over three times the size, where a single word is wider than the phone. */
export const MAX_TEXT_SCALE = 2;
const MAX_TIGHT_SCALE = 1.2;

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"], flexShrink: 1 } });

export type TextColour = Tone | "ink" | "onAccent";

interface Props {
  variant?: keyof typeof variants;
  colour?: TextColour;
  align?: "left" | "center" | "right";
  lines?: number;
  /** Has little room to grow with the phone's text size. So has a figure, which must not break across lines. */
  tight?: boolean;
  role?: "heading" | "alert";
  selectable?: boolean;
  children: ReactNode;
}

export function Text({ variant = "body", colour = "ink", align, lines, tight, ...rest }: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={tight || variant === "figure" ? MAX_TIGHT_SCALE : MAX_TEXT_SCALE}
      numberOfLines={lines}
      style={[styles.text, variants[variant], { color: colours[colour], textAlign: align }]}
    />
  );
}
