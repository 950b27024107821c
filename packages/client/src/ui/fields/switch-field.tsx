import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, Switch } from "react-native";
import { useShownWhenRefused } from "../layout/scroller.tsx";
import { Inline } from "../layout/stack.tsx";
import { Text } from "../text.tsx";
import { TARGET, useColours } from "../theme.ts";
import { FieldNote, type FieldProps } from "./field.tsx";

interface Props extends FieldProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ label, hint, error, value, disabled, onChange }: Props): ReactNode {
  const colours = useColours();
  const ref = useShownWhenRefused(error);
  // The browser's switch has a colour of its own for the thumb when it is on.
  const thumb = { thumbColor: "#FFFFFF", activeThumbColor: "#FFFFFF" };
  return (
    <Inline gap="m">
      <Pressable
        ref={ref}
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text>{label}</Text>
        <FieldNote hint={hint} error={error} />
      </Pressable>
      <Switch
        {...thumb}
        // A phone's switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={[styles.centred, Platform.OS === "web" && styles.inBrowser]}
        trackColor={{ true: colours.accent, false: colours.outline }}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TARGET, justifyContent: "center" },
  centred: { alignSelf: "center" },
  inBrowser: { height: 28 },
});
