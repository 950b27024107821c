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

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"], flexShrink: 1 } });

export type TextColour = Tone | "ink" | "onAccent";

interface Props {
  variant?: keyof typeof variants;
  colour?: TextColour;
  align?: "left" | "center" | "right";
  lines?: number;
  role?: "heading" | "alert";
  selectable?: boolean;
  children: ReactNode;
}

export function Text({ variant = "body", colour = "ink", align, lines, ...rest }: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      {...rest}
      numberOfLines={lines}
      style={[styles.text, variants[variant], { color: colours[colour], textAlign: align }]}
    />
  );
}
