import type { Widget } from "@hr/rules/dashboard/widgets";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useRowStyles } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, space, themedStyles } from "../../../ui/theme.ts";
import { useWidgetName } from "../text.ts";
import { CATALOGUE } from "./catalogue.ts";

/** A tap anywhere opens the widget's screen. Keyboards and screen readers use its title, and reach what is inside. */
export function WidgetCard({ widget, children }: { widget: Widget; children: ReactNode }): ReactNode {
  const nameOf = useWidgetName();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const navigator = useNavigator();
  const { icon, screen } = CATALOGUE[widget];
  const open = (): void => navigator.open(screen);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      style={({ pressed }) => [styles.card, pressed && rowStyles.pressed]}
    >
      <Pressable role="link" onPress={open} style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}>
        <Icon icon={icon} colour="accent" size={18} />
        <Stack grow>
          <Text variant="label">{nameOf(widget)}</Text>
        </Stack>
        <Icon icon={ChevronRight} size={16} />
      </Pressable>
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.group,
    backgroundColor: colours.surface,
  },
  content: { flexGrow: 1, justifyContent: "space-between", gap: space.m, padding: space.l, paddingTop: 0 },
}));
