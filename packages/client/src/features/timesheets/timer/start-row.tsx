import { isSameLine } from "@hr/rules/timesheets/time-entry";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import Timer from "lucide-react-native/icons/timer";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "../../../ui/button.tsx";
import { Chip } from "../../../ui/chip.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { space, useIsWide } from "../../../ui/theme.ts";
import { keyOf, type Line } from "../lines.ts";
import { useTimesheetsText } from "../text.ts";
import type { Run } from "./runs.ts";
import { StartSheet } from "./start-sheet.tsx";
import { useTimerText } from "./text.ts";

interface Props {
  lines: Line[];
  ticking: Run | undefined;
  onStart: (line: Line) => Promise<void>;
}

/** The recent lines, each of which starts the timer at one tap, and the way to any other. */
export function StartRow({ lines, ticking, onStart }: Props): ReactNode {
  const t = useTimerText();
  const words = useTimesheetsText();
  const wide = useIsWide();
  const [choosing, setChoosing] = useState(false);

  function nameOf(line: Line): string {
    const hasBillableTwin = !line.billable && lines.some((other) => isSameLine(other, { ...line, billable: true }));
    return [line.projectName, line.taskName, hasBillableTwin && words("notBillable")].filter(Boolean).join(" · ");
  }

  const chips = lines.map((line) => (
    <View key={keyOf(line)} style={wide ? styles.wideChip : styles.narrowChip}>
      <Chip
        text={nameOf(line)}
        label={t("startOn", { line: nameOf(line) })}
        icon={Play}
        highlighted={ticking && isSameLine(ticking, line)}
        onPress={() => onStart(line)}
      />
    </View>
  ));

  return (
    <>
      {lines.length === 0 && <Row icon={Timer} title={t("startTimer")} onPress={() => setChoosing(true)} />}
      {lines.length > 0 && (
        <View style={styles.row}>
          <Icon icon={Timer} colour="accent" />
          {wide ? (
            <Inline wrap grow>
              {chips}
            </Inline>
          ) : (
            <ScrollView horizontal contentContainerStyle={styles.chips}>
              {chips}
            </ScrollView>
          )}
          <IconButton icon={Plus} label={t("startOther")} onPress={() => setChoosing(true)} />
        </View>
      )}
      {choosing && <StartSheet onStart={onStart} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.s, padding: space.s, paddingLeft: space.l },
  chips: { gap: space.s, alignItems: "center" },
  wideChip: { maxWidth: "100%" },
  // A long name takes two lines, so that a phone shows the whole chip and the start of the next.
  narrowChip: { maxWidth: 210 },
});
