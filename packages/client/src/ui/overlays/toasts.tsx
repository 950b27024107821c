import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams, type ToastShowParams } from "react-native-toast-message";
import { Text } from "../text.tsx";
import { radius, space, TARGET, themedStyles } from "../theme.ts";

let showing: ToastShowParams | null = null;

interface Options {
  tone?: "accent" | "bad";
  durationMs?: number;
  onPress?: () => void;
}

export function showToast(
  message: string,
  { tone = "accent", durationMs = tone === "bad" ? 6000 : 3500, onPress }: Options = {},
): void {
  AccessibilityInfo.announceForAccessibility(message);
  const toast: ToastShowParams = {
    type: tone === "bad" ? "error" : "success",
    text1: message,
    visibilityTime: durationMs,
    onPress,
    onShow: () => (showing = toast),
    onHide: () => (showing = null),
  };
  Toast.show(toast);
}

function Message({ type, text1, isVisible, hide, onPress }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;

  function dismiss(): void {
    hide();
    onPress();
  }

  return (
    <Pressable role="alert" onPress={dismiss} style={[styles.toast, type === "error" && styles.failure]}>
      <Text variant="label" colour="onAccent">
        {text1}
      </Text>
    </Pressable>
  );
}

const config: ToastConfig = { success: (toast) => <Message {...toast} />, error: (toast) => <Message {...toast} /> };

/** A sheet draws toasts of its own. One that confirms the sheet's work has to outlive it. */
function showBeneath(): void {
  const toast = showing;
  showing = null;
  if (toast?.type === "success") Toast.show(toast);
}

export function Toasts(): ReactNode {
  useEffect(() => showBeneath, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.s} />;
}

const useStyles = themedStyles((colours) => ({
  toast: {
    minHeight: TARGET,
    maxWidth: 520,
    justifyContent: "center",
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.control,
    backgroundColor: colours.accent,
  },
  failure: { backgroundColor: colours.bad },
}));
