import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import { useDevice } from "../device/device-context.ts";
import type { KeyPress } from "../device/device.ts";
import { Badge } from "./badge.tsx";
import { Inline } from "./layout/stack.tsx";
import { Text } from "./text.tsx";
import { space, themedStyles, useIsWide } from "./theme.ts";

type KeyName = "ArrowUp" | "ArrowDown" | "ArrowLeft" | "ArrowRight" | "Delete" | "Ctrl+Enter";

/** Keys for a browser. They work while the screen is in front with no dialog over it, or with the one of this title. */
export function useKeys(actions: Partial<Record<KeyName, () => void>>, dialogTitle: string | null = null): void {
  const { page } = useDevice();
  const isFocused = useIsFocused();
  const onKey = useEffectEvent(({ name, dialog }: KeyPress): boolean => {
    const action = dialog === dialogTitle ? new Map(Object.entries(actions)).get(name) : undefined;
    action?.();
    return action !== undefined;
  });
  useEffect(() => (isFocused ? page?.watchKeyPresses((key) => onKey(key)) : undefined), [page, isFocused]);
}

/** A bar at the foot of a screen that names its keys, where there is likely to be a keyboard. */
export function KeyHints({ hints }: { hints: { keys: string; action: string }[] }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  if (!useDevice().page?.hasMouse || !wide) return null;
  return (
    <View style={styles.bar}>
      {hints.map(({ keys, action }) => (
        <Inline key={keys} gap="xs">
          <Badge label={keys} />
          <Text variant="caption" colour="muted">
            {action}
          </Text>
        </Inline>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xl,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
