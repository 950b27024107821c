import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./button.tsx";
import { Icon } from "./icon.tsx";
import { Text } from "./text.tsx";
import { radius, space, themedStyles } from "./theme.ts";

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "onPress">;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon icon={icon} colour="accent" size={26} />
      </View>
      <Text variant="strong" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" colour="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  empty: {
    alignItems: "center",
    alignSelf: "center",
    gap: space.m,
    maxWidth: 400,
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  disc: { padding: space.l, borderRadius: radius.pill, backgroundColor: colours.accentSoft },
}));
