import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCommonText } from "../text/common-text.ts";
import { Text } from "./text.tsx";
import { radius, space, useColours, type Tone } from "./theme.ts";

/** A status, as a word and a colour. */
export function Badge({ label, tone = "muted" }: { label: string; tone?: Tone }): ReactNode {
  const colours = useColours();
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: colours[`${tone}Soft`] }]}>
        <Text variant="caption" colour={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ArchivedBadge(): ReactNode {
  const t = useCommonText();
  return <Badge label={t("archived")} />;
}

/** Marks what is new, where a word would crowd the text. */
export function Dot({ label }: { label: string }): ReactNode {
  const colours = useColours();
  return <View role="img" aria-label={label} style={[styles.dot, { backgroundColor: colours.accent }]} />;
}

/** How many things wait. Draws nothing for none. */
export function Count({ count }: { count: number }): ReactNode {
  const colours = useColours();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colours.accent }]}>
      <Text variant="caption" colour="onAccent" lines={1} tight>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  badge: { paddingHorizontal: space.s, paddingVertical: 3, borderRadius: 6, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  count: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, alignItems: "center", borderRadius: radius.pill },
});
