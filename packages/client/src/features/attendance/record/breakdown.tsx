import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { useAttendanceText } from "../text.ts";
import type { AttendanceMinutes } from "./documents.ts";
import { useRecordText } from "./text.ts";

interface Figure {
  label: string;
  value: string;
}

/** The clocked time, each other kind of time that a day or a month has any of, and then its counts. */
export function Breakdown({ minutes, counts = [] }: { minutes: AttendanceMinutes; counts?: Figure[] }): ReactNode {
  const t = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const showsClocked = useArea("clocking") || minutes.clockedMinutes > 0;
  const { extraTime } = minutes;
  const durations = [
    { label: t("credited"), amount: showsClocked ? minutes.creditedMinutes : 0 },
    { label: t("ordinary"), amount: minutes.ordinaryMinutes },
    { label: t("extra"), amount: extraTime.minutes },
    { label: t("undecided"), amount: extraTime.undecidedMinutes },
    { label: t("banked"), amount: extraTime.bankedMinutes },
    { label: t("refused"), amount: extraTime.refusedMinutes },
    { label: t("short"), amount: minutes.shortMinutes },
    { label: t("unexplained"), amount: minutes.unexplainedMinutes },
    { label: t("leaveHours"), amount: minutes.leaveMinutes },
    { label: t("night"), amount: minutes.nightMinutes },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount }) => ({ label, value: format.duration(amount) }));
  const clocked = { label: words("clocked"), value: format.duration(minutes.clockedMinutes) };
  const figures = [...(showsClocked ? [clocked] : []), ...durations, ...counts];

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
