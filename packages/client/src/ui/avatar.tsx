import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text.tsx";
import { radius, themedStyles } from "./theme.ts";

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0] ?? "");
  return [letters[0], letters.length > 1 ? letters.at(-1) : ""].join("").toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="label" colour="accent" tight>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  avatar: {
    minWidth: 38,
    minHeight: 38,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colours.accentSoft,
  },
}));
