import { isAtWork, isAway, type RosterDay } from "@hr/rules/schedules/roster/roster-days";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../../ui/icon.tsx";
import { Stack } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space, themedStyles, useColours } from "../../../../ui/theme.ts";
import { useDayWords } from "../use-day-words.ts";
import { useIsRoomy } from "./columns.ts";

export const STATE_ICONS = { draft: Pencil, changed: ArrowLeftRight };

export function DayTile({ day, selected }: { day: RosterDay; selected: boolean }): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const wordsOf = useDayWords();
  const roomy = useIsRoomy();
  const shift = isAtWork(day) ? day.shift : null;
  const text = shift && !day.absence && !roomy ? shift.label : wordsOf(day).short;

  return (
    <View
      style={[
        styles.tile,
        shift && { backgroundColor: colours[`${shift.colour}Shift`] },
        isAway(day) && styles.away,
        day.state === "draft" && styles.draft,
        selected && styles.selected,
      ]}
    >
      {day.shortRestMinutes !== null && <Icon icon={TriangleAlert} colour="bad" size={14} />}
      <Stack grow>
        <Text variant="caption" colour={isAtWork(day) ? "ink" : "muted"} lines={1}>
          {text}
        </Text>
      </Stack>
      {day.state !== "usual" && <Icon icon={STATE_ICONS[day.state]} colour="ink" size={12} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: "transparent",
  },
  away: { backgroundColor: colours.mutedSoft },
  draft: { borderStyle: "dashed", borderColor: colours.ink },
  selected: { borderStyle: "solid", borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
