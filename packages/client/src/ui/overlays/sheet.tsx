import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonText } from "../../text/common-text.ts";
import { IconButton } from "../button.tsx";
import { Scroller } from "../layout/scroller.tsx";
import { Text } from "../text.tsx";
import { space, themedStyles, useIsWide } from "../theme.ts";
import { Overlay } from "./overlay.tsx";
import { Toasts } from "./toasts.tsx";

interface Props {
  title: string;
  onClose: () => void;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and is a dialog in a wide window. It is open for as long as it is drawn. */
export function Sheet({ title, onClose, scroll = true, footer, children }: Props): ReactNode {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, wide ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <View style={styles.heading}>
            <Text variant="strong" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label={t("close")} onPress={onClose} />
          </View>
          {scroll ? <Scroller contentContainerStyle={styles.content}>{children}</Scroller> : children}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colours.scrim },
  centred: { justifyContent: "center", alignItems: "center" },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    overflow: "hidden",
  },
  dialog: { width: 480, maxHeight: "85%", borderRadius: 16 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.s,
    paddingLeft: space.l,
  },
  content: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.l },
}));
