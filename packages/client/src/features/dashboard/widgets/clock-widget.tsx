import { timeAtOffset } from "@hr/rules/calendar/instants";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, space, themedStyles, useIsWide } from "../../../ui/theme.ts";
import { PunchButtons } from "../../attendance/clock/punch-buttons.tsx";
import { useClockText } from "../../attendance/clock/text.ts";
import { TodayFigures } from "../../attendance/clock/today-figures.tsx";
import type { Clock } from "../../attendance/clock/use-clock.ts";
import { PunchState } from "../../attendance/punch-row.tsx";
import { useAttendanceText } from "../../attendance/text.ts";
import type { WidgetProps } from "./widget-parts.tsx";

const SLOT_WIDTH = 60;

export function ClockWidget({ clock }: WidgetProps): ReactNode {
  const t = useClockText();
  const styles = useStyles();
  const isWide = useIsWide();
  if (clock.phase === "exempt") {
    return (
      <>
        <TodayFigures clock={clock} />
        <Text variant="small" colour="muted">
          {t("noNeedToClock")}
        </Text>
      </>
    );
  }
  if (!isWide) {
    return (
      <>
        <TodayFigures clock={clock} />
        <PunchTimes clock={clock} />
      </>
    );
  }
  return (
    <View style={styles.halves}>
      <View style={styles.half}>
        <TodayFigures clock={clock} />
      </View>
      <View style={styles.half}>
        <PunchTimes clock={clock} />
        <PunchButtons compact clock={clock} />
      </View>
    </View>
  );
}

/** A time card: the punches made, and a blank for each one still expected. */
function PunchTimes({ clock: { punches, day } }: { clock: Clock }): ReactNode {
  const t = useAttendanceText();
  const styles = useStyles();
  const minWidth = SLOT_WIDTH * useWindowDimensions().fontScale;
  const unsettled = punches.findLast(({ queued, state }) => queued || state === "requested");
  const slots = Array.from({ length: Math.max(day.rules.clocksPerDay, punches.length) }, (_, place) => ({
    place,
    punch: punches[place],
  }));

  return (
    <Stack gap="s">
      <Inline wrap align="stretch">
        {slots.map(({ place, punch }) => (
          <View key={place} accessible style={[styles.slot, { minWidth }, punch && styles.punched]}>
            <Text variant="caption" colour="muted">
              {t(punch?.kind ?? (place % 2 === 0 ? "in" : "out"))}
            </Text>
            <Text variant="strong" colour={punch ? "ink" : "muted"}>
              {punch ? timeAtOffset(punch.at, punch.offsetMinutes) : "–"}
            </Text>
          </View>
        ))}
      </Inline>
      {unsettled && <PunchState punch={unsettled} />}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  halves: { flexGrow: 1, flexDirection: "row", gap: space.xxl },
  half: { flex: 1, justifyContent: "space-between", gap: space.m },
  slot: {
    flex: 1,
    alignItems: "center",
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
  },
  punched: { borderColor: colours.accentSoft, backgroundColor: colours.accentSoft },
}));
