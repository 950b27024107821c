import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "../../../ui/button.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, space, themedStyles } from "../../../ui/theme.ts";
import type { Clock } from "../../attendance/clock/use-clock.ts";
import type { Dashboard } from "../use-dashboard.ts";
import { useWidgetText } from "./text.ts";

export interface WidgetProps {
  dashboard: Dashboard | undefined;
  clock: Clock;
}

export function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="figure">{value}</Text>
      <Text variant="small" colour="muted">
        {caption}
      </Text>
    </View>
  );
}

/** Lesser figures, ruled like a statement. */
export function Lines({ lines }: { lines: { label: string; value: string }[] }): ReactNode {
  const styles = useStyles();
  if (lines.length === 0) return null;
  return (
    <Stack gap="s">
      {lines.map(({ label, value }) => (
        <View key={label} accessible style={styles.line}>
          <Text variant="small" colour="muted">
            {label}
          </Text>
          <Text variant="label" align="right">
            {value}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

/** What an empty widget says, and its first action. */
export function Start({ message, ...action }: { message: string } & Pick<ButtonProps, "label" | "onPress">): ReactNode {
  return (
    <>
      <Text colour="muted">{message}</Text>
      <Button kind="secondary" {...action} />
    </>
  );
}

/** Holds the place of a figure that has not loaded, or that was loaded in an earlier week or month. */
export function NotLoaded(): ReactNode {
  const t = useWidgetText();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t("notLoaded")} style={styles.outline}>
      <View style={styles.figureOutline} />
      <View style={styles.captionOutline} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.m,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  outline: { gap: space.s, paddingVertical: space.xs },
  figureOutline: { width: "40%", height: 40, borderRadius: radius.control, backgroundColor: colours.mutedSoft },
  captionOutline: { width: "65%", height: 12, borderRadius: radius.pill, backgroundColor: colours.mutedSoft },
}));
