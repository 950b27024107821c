import { minutesBetween } from "@hr/rules/calendar/instants";
import Square from "lucide-react-native/icons/square";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMinute } from "../../../session/use-site-clock.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { useLabels } from "../labels.tsx";
import { lineOf } from "../lines.ts";
import type { Run } from "./runs.ts";
import { useTimerText } from "./text.ts";
import { useRunWords } from "./use-run-words.ts";

/** Buttons that would leave the words less than this go under them. */
const NARROWEST_TEXT = 240;

interface Props {
  run: Run;
  runs: Run[];
  isTicking: boolean;
  onStop: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

/** A run that is not booked yet: it is ticking, or it waits for its owner to say how long they worked. */
export function RunRow({ run, runs, isTicking, onStop, onDiscard }: Props): ReactNode {
  const t = useTimerText();
  const common = useCommonText();
  const format = useFormat();
  const labels = useLabels();
  const confirm = useConfirm();
  const { since, startedOn, whyWaiting } = useRunWords(run, runs);
  const minutes = Math.max(0, minutesBetween(run.startedAt, useMinute()));

  async function askToDiscard(): Promise<void> {
    const question = { title: t("discardTitle"), message: t("discardMessage"), action: common("discard") };
    if (await confirm({ ...question, destructive: true })) await onDiscard();
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{labels.project(run)}</Text>
        <Text variant="small" colour="muted">
          {labels.traits(lineOf(run))} · {isTicking ? since : startedOn}
        </Text>
        {!isTicking && (
          <Text variant="small" colour="warning">
            {whyWaiting}
          </Text>
        )}
      </View>
      <Inline wrap justify="flex-end">
        {isTicking && <Text variant="title">{format.duration(minutes)}</Text>}
        <IconButton icon={Trash2} label={t("discard")} onPress={askToDiscard} />
        {isTicking ? (
          <Button icon={Square} label={t("stop")} onPress={onStop} />
        ) : (
          <Button label={t("enterHours")} onPress={onStop} />
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_TEXT },
});
