import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useDevice } from "../../../../device/device-context.ts";
import { Text } from "../../../../ui/text.tsx";
import { radius, space, TARGET, themedStyles } from "../../../../ui/theme.ts";
import { ShiftLabel } from "../../shift-label.tsx";
import { useRosterText } from "../text.ts";
import type { Brush } from "../use-brushes.ts";
import { BRUSH_KEYS } from "./use-grid-input.ts";

interface Props {
  brushes: Brush[];
  chosen: Brush | undefined;
  onChoose: (brush: Brush) => void;
}

export function Palette({ brushes, chosen, onChoose }: Props): ReactNode {
  const t = useRosterText();
  const styles = useStyles();
  const hasMouse = useDevice().page?.hasMouse;
  return (
    <ScrollView
      role="radiogroup"
      aria-label={t("paintWith")}
      style={styles.frame}
      contentContainerStyle={styles.brushes}
    >
      {brushes.map((brush, index) => (
        <Pressable
          key={brush.entry}
          role="radio"
          aria-checked={brush === chosen}
          aria-label={brush.name}
          onPress={() => onChoose(brush)}
          style={({ pressed }) => [
            styles.brush,
            hasMouse && styles.compact,
            (pressed || brush === chosen) && styles.chosen,
          ]}
        >
          {brush.plan?.shift && <ShiftLabel shift={brush.plan.shift} />}
          <Text variant="label" colour={brush === chosen ? "accent" : "ink"}>
            {brush.name}
          </Text>
          {hasMouse && index < BRUSH_KEYS.length && (
            <View style={styles.key}>
              <Text variant="caption" colour="muted">
                {BRUSH_KEYS[index]}
              </Text>
            </View>
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  // A company with dozens of shifts must still see its grid.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: 2.5 * TARGET },
  brushes: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  brush: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  key: { paddingHorizontal: space.xs, borderRadius: 4, borderWidth: 1, borderColor: colours.outline },
  compact: { minHeight: 36 },
  chosen: { backgroundColor: colours.accentSoft, borderColor: colours.accent },
}));
