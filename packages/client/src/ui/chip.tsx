import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Icon } from "./icon.tsx";
import { TapArea } from "./tap-area.tsx";
import { Text } from "./text.tsx";
import { radius, space, TARGET, themedStyles } from "./theme.ts";
import type { PressHandler } from "./use-press.ts";

interface Props {
  text: string;
  /** What a screen reader says, if the text alone does not tell what the chip does. */
  label?: string;
  icon: LucideIcon;
  highlighted?: boolean;
  onPress: PressHandler;
}

/** A small control that shows a setting in force, such as a filter. */
export function Chip({ text, label = text, icon, highlighted, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TapArea label={label} style={[styles.chip, highlighted && styles.highlighted]} onPress={onPress}>
      <Text variant="label" colour={highlighted ? "accent" : "ink"}>
        {text}
      </Text>
      <Icon icon={icon} colour={highlighted ? "accent" : "muted"} size={16} />
    </TapArea>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    minHeight: TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  highlighted: { backgroundColor: colours.accentSoft, borderColor: colours.accent },
}));
