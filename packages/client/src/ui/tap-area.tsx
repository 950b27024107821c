import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { DIMMED } from "./theme.ts";
import { usePress, type PressHandler } from "./use-press.ts";

interface Props {
  /** What a screen reader says, if not the text inside. */
  label?: string;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  /** Added while it is held down, and while its action runs. By default it dims. */
  activeStyle?: StyleProp<ViewStyle>;
  onPress: PressHandler | undefined;
  children: ReactNode;
}

/** A button of any shape. */
export function TapArea({ label, disabled, style, activeStyle = DIMMED, onPress, children }: Props): ReactNode {
  const { press, busy } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, (pressed || busy) && activeStyle]}
    >
      {children}
    </Pressable>
  );
}
