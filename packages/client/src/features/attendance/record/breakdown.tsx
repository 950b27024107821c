import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../../text/use-format.ts";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import type { AttendanceMinutes } from "./documents.ts";
import { useRecordText } from "./text.ts";

interface Figure {
  label: string;
  value: string;
}

/** The kinds of time that a day or a month has any of, followed by its counts. */
export function Breakdown({ minutes, counts = [] }: { minutes: AttendanceMinutes; counts?: Figure[] }): ReactNode {
  const t = useRecordText();
  const format = useFormat();
  const durations = [
    { label: t("overtime"), amount: minutes.overtimeMinutes },
    { label: t("restDayOvertime"), amount: minutes.restDayOvertimeMinutes },
    { label: t("night"), amount: minutes.nightMinutes },
    { label: t("credited"), amount: minutes.creditedMinutes },
    { label: t("leaveHours"), amount: minutes.leaveMinutes },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount }) => ({ label, value: format.duration(amount) }));
  const figures = [...durations, ...counts];

  if (figures.length === 0) return null;
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Stack key={label} gap="none">
          <Text variant="caption" colour="muted">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl, rowGap: space.m },
});
