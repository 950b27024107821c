import type { ShiftName } from "@hr/rules/schedules/shift";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/text.tsx";
import { space, useColours } from "../../ui/theme.ts";

/** A shift's short label on its colour. */
export function ShiftLabel({ shift }: { shift: Omit<ShiftName, "id"> }): ReactNode {
  const colours = useColours();
  return (
    <View
      role="img"
      aria-label={shift.name}
      style={[styles.label, { backgroundColor: colours[`${shift.colour}Shift`] }]}
    >
      <Text variant="caption" lines={1}>
        {shift.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
  },
});
