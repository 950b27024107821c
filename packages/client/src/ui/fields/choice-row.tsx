import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "../icon.tsx";
import { Stack } from "../layout/stack.tsx";
import { useRowStyles } from "../row.tsx";
import { Text } from "../text.tsx";

interface Props {
  role: "radio" | "checkbox";
  title: string;
  subtitle?: string | null;
  value?: string;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, title, subtitle, value, checked, onPress }: Props): ReactNode {
  const styles = useRowStyles();
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {role === "checkbox" && (
        <Icon icon={checked ? SquareCheck : Square} colour={checked ? "accent" : "muted"} size={22} />
      )}
      <Stack gap="none" grow>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? <Text variant="strong">{value}</Text> : null}
      {role === "radio" && checked && <Icon icon={Check} colour="accent" />}
    </Pressable>
  );
}
