import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "./icon.tsx";
import { Stack } from "./layout/stack.tsx";
import { TapArea } from "./tap-area.tsx";
import { Text } from "./text.tsx";
import { space, themedStyles } from "./theme.ts";
import type { PressHandler } from "./use-press.ts";

/** From this text size on, a figure beside the words would leave them a few letters a line. */
const STACKED_FROM_SCALE = 1.4;

export interface RowProps {
  title: string;
  subtitle?: string | null;
  /** Cuts each line of the subtitle short where it would wrap. The screen that the row opens shows it whole. */
  brief?: boolean;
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
  brief,
  below,
  icon,
  leading,
  value,
  trailing,
  selected,
  onPress,
}: RowProps): ReactNode {
  const styles = useRowStyles();
  const subtitles = brief ? subtitle?.split("\n") : [subtitle];
  const stacked = useWindowDimensions().fontScale >= STACKED_FROM_SCALE;
  const end = (
    <View style={stacked ? styles.endBelow : styles.end}>
      {value ? (
        <Text variant="strong" align={stacked ? "left" : "right"}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );

  return (
    <RowFrame selected={selected} onPress={onPress}>
      {icon ? <Icon icon={icon} colour="accent" /> : leading}
      <Stack gap="none" grow>
        <Text>{title}</Text>
        {subtitles?.filter(Boolean).map((line) => (
          <Text key={line} variant="small" colour="muted" lines={brief ? 1 : undefined}>
            {line}
          </Text>
        ))}
        {below ? <View style={styles.below}>{below}</View> : null}
        {stacked && end}
      </Stack>
      {!stacked && end}
      {onPress && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={16} />
        </View>
      )}
    </RowFrame>
  );
}

function RowFrame({
  selected,
  onPress,
  children,
}: Pick<RowProps, "selected" | "onPress"> & { children: ReactNode }): ReactNode {
  const styles = useRowStyles();
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <TapArea style={[styles.row, selected && styles.pressed]} activeStyle={styles.pressed} onPress={onPress}>
      {children}
    </TapArea>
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
  // Most of the icon's box is blank, and a small phone needs the room for words.
  chevron: { marginHorizontal: -space.xs },
  endBelow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.s },
  end: { alignItems: "flex-end", gap: 2, maxWidth: "55%" },
  pressed: { backgroundColor: colours.accentSoft },
}));
