import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { SentBack } from "../../../slots.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Text } from "../../../ui/text.tsx";
import { DIMMED, radius, space, TARGET } from "../../../ui/theme.ts";
import type { Expense } from "../expense.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { useReviewText } from "./text.ts";

export function SendBackBox({ line, sentBack }: { line: Expense; sentBack: SentBack }): ReactNode {
  const t = useReviewText();
  const { title, value } = useExpenseSummary()(line);
  const checked = sentBack.ids.includes(line.id);
  return (
    <Pressable
      role="checkbox"
      aria-label={`${t("sendBack")}: ${title}, ${value}`}
      aria-checked={checked}
      onPress={() => sentBack.toggle(line.id)}
      style={({ pressed }) => [styles.box, pressed && DIMMED]}
    >
      <Icon icon={checked ? SquareCheck : Square} colour={checked ? "bad" : "muted"} size={22} />
      <Text variant="label" colour={checked ? "bad" : "muted"}>
        {t("sendBack")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
