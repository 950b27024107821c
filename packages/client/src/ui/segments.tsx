import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Count } from "./badge.tsx";
import { Text } from "./text.tsx";
import { radius, space, TARGET, themedStyles } from "./theme.ts";

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few, all in sight. It scrolls sideways if they do not fit. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, (pressed || option.value === value) && styles.chosen]}
          >
            <Text variant="label" colour={option.value === value ? "accent" : "muted"} lines={1}>
              {option.label}
            </Text>
            <Count count={option.count ?? 0} />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { backgroundColor: colours.mutedSoft, borderRadius: radius.control, overflow: "hidden" },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colours.surface, borderColor: colours.accent },
}));
