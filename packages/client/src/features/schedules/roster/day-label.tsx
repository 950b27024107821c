import { isAtWork, isAway, type RosterDay } from "@hr/rules/schedules/roster/roster-days";
import type { LucideIcon } from "lucide-react-native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import Minus from "lucide-react-native/icons/minus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../ui/icon.tsx";
import { ShiftLabel } from "../shift-label.tsx";

function iconOf(day: RosterDay): LucideIcon {
  if (isAway(day)) return CalendarOff;
  return isAtWork(day) ? Clock : Minus;
}

/** The label of the shift that is worked, or a sign in its place. The words beside it say the same. */
export function DayLabel({ day, selected }: { day: RosterDay; selected?: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.label}>
      {day.shift && isAtWork(day) ? (
        <ShiftLabel shift={day.shift} />
      ) : (
        <Icon icon={iconOf(day)} colour={selected ? "onAccent" : "muted"} size={16} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 28, minHeight: 28, alignItems: "center", justifyContent: "center" },
});
