import type { ReactNode } from "react";
import { Modal, Platform, View } from "react-native";
import { OutsideToolbar } from "../layout/toolbar.tsx";

// iOS drops a modal or a picker that opens while another is still fading, and can then ignore all touches.
const ANIMATION = Platform.OS === "ios" ? "none" : "fade";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, system bars included. Android's Back, the Escape key and VoiceOver's scrub close it. */
export function Overlay({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View collapsable={false} onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        <OutsideToolbar>{children}</OutsideToolbar>
      </View>
    </Modal>
  );
}
