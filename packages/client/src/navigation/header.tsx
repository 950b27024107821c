import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { IconButton, type IconButtonProps } from "../ui/button.tsx";
import { Inline } from "../ui/stack.tsx";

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
    navigation.setOptions({ headerRight: () => <Inline gap="none">{buttons}</Inline> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, look]);

  return null;
}
