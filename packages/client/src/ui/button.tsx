import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { Icon } from "./icon.tsx";
import { useToolbarStyle } from "./layout/toolbar.tsx";
import { TapArea } from "./tap-area.tsx";
import { Text } from "./text.tsx";
import { DIMMED, radius, space, TARGET, themedStyles, useColours } from "./theme.ts";
import { usePress, type PressHandler } from "./use-press.ts";

const TEXT_COLOURS = { primary: "onAccent", secondary: "accent", plain: "accent", danger: "bad" } as const;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  kind?: keyof typeof TEXT_COLOURS;
  icon?: LucideIcon;
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  large,
  busy = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const inToolbar = useToolbarStyle();
  const action = usePress(onPress);
  const waiting = busy || action.busy;
  const colour = TEXT_COLOURS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={action.press}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        inToolbar,
        large && styles.large,
        (pressed || disabled) && DIMMED,
      ]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && <Icon icon={icon} colour={colour} size={large ? 26 : 20} />
      )}
      <Text variant={large ? "title" : "strong"} colour={colour} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: PressHandler;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, disabled = false }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const inToolbar = useToolbarStyle();
  return (
    <TapArea
      label={label}
      disabled={disabled}
      style={[styles.icon, inToolbar && { height: inToolbar.minHeight }, disabled && DIMMED]}
      onPress={onPress}
    >
      <Icon icon={icon} colour="accent" size={22} />
    </TapArea>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  large: { minHeight: 76, borderRadius: radius.group },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.accentSoft },
  plain: { minHeight: TARGET, paddingHorizontal: space.m },
  danger: { backgroundColor: colours.badSoft },
  icon: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
}));
