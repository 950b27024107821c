import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "./button.tsx";
import { Icon } from "./icon.tsx";
import { Stack } from "./stack.tsx";
import { Text } from "./text.tsx";
import { radius, space, useColours, type Tone } from "./theme.ts";

const ICONS = { muted: Info, accent: Info, good: CircleCheck, warning: TriangleAlert, bad: CircleAlert };

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, "label" | "onPress">;
}

export function Banner({ message, title, tone = "accent", action }: Props): ReactNode {
  const colours = useColours();
  return (
    <View style={[styles.banner, { backgroundColor: colours[`${tone}Soft`] }]}>
      <Icon icon={ICONS[tone]} colour={tone} />
      <Stack gap="none" grow>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small" role={tone === "bad" ? "alert" : undefined}>
          {message}
        </Text>
      </Stack>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m, borderRadius: radius.control },
});
