import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton, type IconButtonProps } from "../ui/button.tsx";
import { space } from "../ui/theme.ts";

const styles = StyleSheet.create({
  // A native header has a margin of its own.
  buttons: { flexDirection: "row", paddingRight: Platform.OS === "web" ? space.s : 0 },
});

/** Gives the screen's header a title of its own, or buttons at its right. */
export function Header({ title, actions = [] }: { title?: string; actions?: IconButtonProps[] }): ReactNode {
  const navigation = useNavigation();
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });

  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  // Setting options draws the screen again, so it happens only when the buttons look different.
  const look = actions.map(({ label, disabled }) => `${label} ${disabled}`).join();
  useLayoutEffect(() => {
    if (look === "") return undefined;
    const buttons = latest.current.map((action, index) => (
      <IconButton key={action.label} {...action} onPress={() => latest.current[index]?.onPress()} />
    ));
    navigation.setOptions({ headerRight: () => <View style={styles.buttons}>{buttons}</View> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, look]);

  return null;
}
