import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { useCommonText } from "../../text/common-text.ts";
import { Icon } from "../icon.tsx";
import { useShownWhenRefused } from "../layout/scroller.tsx";
import { Text } from "../text.tsx";
import { radius, space, themedStyles } from "../theme.ts";
import { useAnnouncement } from "../use-announcement.ts";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control's label above it, and its refusal or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  const ref = useShownWhenRefused(error);
  return (
    <View ref={ref} style={{ gap: space.xs }}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export function FieldNote({ hint, error }: Omit<FieldProps, "label">): ReactNode {
  if (error)
    return (
      <Text variant="small" colour="bad" role="alert">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="small" colour="muted">
      {hint}
    </Text>
  ) : null;
}

interface FieldButtonProps {
  label: string;
  /** Empty when nothing is chosen. */
  text: string;
  placeholder?: string;
  icon: LucideIcon;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({ label, text, placeholder, icon, invalid, onPress }: FieldButtonProps): ReactNode {
  const t = useCommonText();
  const styles = useFieldStyles();
  const shown = text || (placeholder ?? t("choose"));

  function open(): void {
    // A keyboard that is already open would cover the picker.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={open}
      style={({ pressed }) => [styles.box, styles.button, invalid && styles.invalid, pressed && styles.pressed]}
    >
      <Text colour={text ? "ink" : "muted"}>{shown}</Text>
      <Icon icon={icon} size={18} />
    </Pressable>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  typed: { fontSize: 16, color: colours.ink },
  lines: { minHeight: 84, paddingTop: space.m, textAlignVertical: "top" },
  button: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.s },
  invalid: { borderColor: colours.bad },
  pressed: { backgroundColor: colours.accentSoft },
}));
