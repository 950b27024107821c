import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useKioskText } from "./text.ts";

const REFOCUS_EVERY_MS = 100;

/** A card reader is a keyboard that types a number and then Enter. This unseen field keeps the focus for it. */
export function CardReader({ onRead }: { onRead: (typed: string) => void }): ReactNode {
  const t = useKioskText();
  const field = useRef<ComponentRef<typeof TextInput>>(null);

  // A tap, a dialog or the system may each take the focus away.
  useEffect(() => {
    const timer = setInterval(() => field.current?.focus(), REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  function submit(typed: string): void {
    field.current?.clear();
    if (typed.trim() !== "") onRead(typed);
  }

  return (
    <TextInput
      ref={field}
      aria-label={t("cardReader")}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      inputMode="none"
      // React Native for Web does not know `submitBehavior`.
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0 } });
