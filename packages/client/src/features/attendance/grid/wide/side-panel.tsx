import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCommonText } from "../../../../text/common-text.ts";
import { IconButton } from "../../../../ui/button.tsx";
import { Scroller } from "../../../../ui/layout/scroller.tsx";
import { Stack } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { radius, space, themedStyles } from "../../../../ui/theme.ts";
import { PANEL_WIDTH } from "./columns.ts";

interface Props {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

export function SidePanel({ title, subtitle, onClose, children }: Props): ReactNode {
  const t = useCommonText();
  const styles = useStyles();
  return (
    <View role="complementary" aria-label={`${title}, ${subtitle}`} style={styles.panel}>
      <View style={styles.heading}>
        <Stack gap="none" grow>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        </Stack>
        <IconButton icon={X} label={t("close")} onPress={onClose} />
      </View>
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    width: PANEL_WIDTH,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.group,
    backgroundColor: colours.surface,
  },
  heading: { flexDirection: "row", alignItems: "center", padding: space.s, paddingLeft: space.m },
  content: { padding: space.m, paddingTop: 0, gap: space.m },
}));
