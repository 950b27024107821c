import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useColours, type Tone } from "./theme.ts";

/** The share runs from 0 to 1; more than that fills the bar. */
export function ProgressBar({
  label,
  share,
  tone = "accent",
}: {
  label: string;
  share: number;
  tone?: Tone;
}): ReactNode {
  const colours = useColours();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.mutedSoft }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
