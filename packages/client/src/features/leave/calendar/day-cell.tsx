import { dayOfMonth, weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { drawnPartOf } from "@hr/rules/leave/part-of-day";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { radius, themedStyles } from "../../../ui/theme.ts";
import { useTeamCalendarText } from "./text.ts";
import type { Absence } from "./use-absent-row.tsx";

const SATURDAY = 5;
const LOOKS = ["away", "pending", "trip"] as const;

function lookOf({ pending, destination }: Absence): (typeof LOOKS)[number] {
  if (destination) return "trip";
  return pending ? "pending" : "away";
}

export function DayHeading({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const isToday = date === useToday();
  return (
    <View style={[styles.day, weekdayOf(date) >= SATURDAY && styles.weekend, isToday && styles.today]}>
      <Text variant="caption" colour={isToday ? "onAccent" : "muted"} align="center" tight>
        {`${format.date(date, "weekday").charAt(0).toUpperCase()}\n${dayOfMonth(date)}`}
      </Text>
    </View>
  );
}

interface Props {
  date: CalendarDate;
  absences: Absence[];
  isHoliday: boolean;
  /** The same in words. Empty on an ordinary day. */
  label: string;
}

export function DayCell({ date, absences, isHoliday, label }: Props): ReactNode {
  const styles = useStyles();
  const style = [styles.day, weekdayOf(date) >= SATURDAY && styles.weekend, isHoliday && styles.holiday];
  if (label === "") return <View style={style} />;

  function barOf(absence: Absence, index: number): ReactNode {
    const part = drawnPartOf(absence, date);
    if (!part) return null;
    return (
      <View
        key={index}
        style={[styles.bar, styles[lookOf(absence)], { left: `${part.start * 100}%`, width: `${part.length * 100}%` }]}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={style}>
      {absences.map(barOf)}
      {isHoliday && <HolidayMark />}
    </View>
  );
}

function HolidayMark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.holiday, styles.mark]}>
      <Icon icon={Star} colour="good" size={12} />
    </View>
  );
}

export function Legend(): ReactNode {
  const t = useTeamCalendarText();
  const styles = useStyles();
  const hasTrips = useArea("trips");
  return (
    <Inline gap="xl" wrap>
      {LOOKS.filter((look) => look !== "trip" || hasTrips).map((look) => (
        <Inline key={look}>
          <View style={[styles.sample, styles[look]]} />
          <Text variant="small" colour="muted">
            {t(look)}
          </Text>
        </Inline>
      ))}
      <Inline>
        <HolidayMark />
        <Text variant="small" colour="muted">
          {t("holiday")}
        </Text>
      </Inline>
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 2,
    borderLeftWidth: 1,
    borderColor: colours.line,
  },
  weekend: { backgroundColor: colours.ground },
  holiday: { backgroundColor: colours.goodSoft },
  today: { backgroundColor: colours.accent },
  mark: { padding: 2, borderRadius: radius.pill },
  bar: { position: "absolute" },
  sample: { width: 24 },
  // They differ in shape as well as in colour.
  away: { height: 16, backgroundColor: colours.accent },
  pending: {
    height: 16,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.warning,
    backgroundColor: colours.warningSoft,
  },
  trip: { height: 6, backgroundColor: colours.chart4 },
}));
