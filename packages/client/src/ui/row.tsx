import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon.tsx";
import { Stack } from "./stack.tsx";
import { Text } from "./text.tsx";
import { space, themedStyles } from "./theme.ts";
import { usePress, type PressHandler } from "./use-press.ts";

export interface RowProps {
  title: string;
  subtitle?: string | null;
  /** Under the subtitle: a bar. */
  below?: ReactNode;
  icon?: LucideIcon;
  /** In place of an icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** A figure, at the right. */
  value?: string;
  /** Under the figure: a badge. On a row that cannot be pressed, also a control. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: PressHandler;
}

export function Row({
  title,
  subtitle,
  below,
  icon,
  leading,
  value,
  trailing,
  selected,
  onPress,
}: RowProps): ReactNode {
  const styles = useRowStyles();
  const { press } = usePress(onPress);
  const content = (
    <>
      {icon ? <Icon icon={icon} colour="accent" /> : leading}
      <Stack gap="none" grow>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
        {below ? <View style={styles.below}>{below}</View> : null}
      </Stack>
      <View style={styles.end}>
        {value ? (
          <Text variant="strong" align="right">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [styles.row, (pressed || selected) && styles.pressed]}
    >
      {content}
      <Icon icon={ChevronRight} size={16} />
    </Pressable>
  );
}

export const useRowStyles = themedStyles((colours) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  below: { paddingTop: space.s, paddingBottom: space.xs },
  end: { alignItems: "flex-end", gap: 2, maxWidth: "55%" },
  pressed: { backgroundColor: colours.accentSoft },
}));
