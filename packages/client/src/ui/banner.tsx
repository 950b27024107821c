import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, type ButtonProps } from "./button.tsx";
import { Icon } from "./icon.tsx";
import { Inline } from "./layout/stack.tsx";
import { Text } from "./text.tsx";
import { radius, space, useColours, type Tone } from "./theme.ts";

const ICONS = { muted: Info, accent: Info, good: CircleCheck, warning: TriangleAlert, bad: CircleAlert };

/** Buttons that would leave the words less than this go under them. */
const NARROWEST_TEXT = 140;

type Action = Pick<ButtonProps, "label" | "onPress">;

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
  /** Before the main one. */
  otherAction?: Action;
}

export function Banner({ message, title, tone = "accent", action, otherAction }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const colours = useColours();
  return (
    <View style={[styles.banner, { backgroundColor: colours[`${tone}Soft`] }]}>
      <Icon icon={ICONS[tone]} colour={tone} />
      <Inline gap="none" justify="flex-end" wrap grow>
        <View style={[styles.words, { flexBasis: NARROWEST_TEXT * fontScale }]}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="small" role={tone === "bad" ? "alert" : undefined}>
            {message}
          </Text>
        </View>
        {action && (
          <View style={styles.actions}>
            {otherAction && <Button kind="plain" {...otherAction} />}
            <Button kind="plain" {...action} />
          </View>
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
