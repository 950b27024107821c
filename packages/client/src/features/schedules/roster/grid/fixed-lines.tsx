import { datesOf, dayOfMonth, weekNumberOf, type Period } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useToday } from "../../../../session/use-site-clock.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { SCROLLING } from "../../../../ui/layout/scrolling.ts";
import { Text } from "../../../../ui/text.tsx";
import { space, themedStyles } from "../../../../ui/theme.ts";
import { CoverFigures } from "../cover-figures.tsx";
import { useRosterText } from "../text.ts";
import type { Roster } from "../use-roster.ts";
import { columns } from "./columns.ts";

interface Props extends Pick<Roster, "coverOn"> {
  week: Period;
  /** That of the people's rows. */
  width: number | undefined;
}

export function DayHeadings({ week, width, coverOn }: Props): ReactNode {
  const t = useRosterText();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  return (
    <View style={[columns.line, styles.headings, { width }]}>
      <View style={columns.name}>
        <Text variant="caption" colour="muted">
          {t("week", { number: weekNumberOf(week.start) })}
        </Text>
      </View>
      {datesOf(week).map((date) => (
        <View key={date} style={columns.day}>
          <View style={styles.heading}>
            <Text variant="caption" colour={date === today ? "accent" : "ink"} lines={1}>
              {format.date(date, "weekday")} {dayOfMonth(date)}
            </Text>
            {coverOn(date)?.holidays.map((holiday) => (
              <Text key={holiday} variant="caption" colour="muted" lines={1}>
                {holiday}
              </Text>
            ))}
          </View>
        </View>
      ))}
      <View style={columns.total}>
        <Text variant="caption" colour="muted">
          {t("hours")}
        </Text>
      </View>
    </View>
  );
}

export function CoverLine({ week, width, coverOn }: Props): ReactNode {
  const t = useRosterText();
  const styles = useStyles();
  const format = useFormat();
  return (
    <ScrollView {...SCROLLING} style={styles.cover} contentContainerStyle={[columns.line, styles.figures, { width }]}>
      <View style={columns.name}>
        <Text variant="label">{t("cover")}</Text>
      </View>
      {datesOf(week).map((date) => (
        <View key={date} role="group" aria-label={`${t("cover")}, ${format.date(date, "longDay")}`} style={columns.day}>
          <CoverFigures compact cover={coverOn(date)} />
        </View>
      ))}
      <View style={columns.total} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  headings: { minHeight: 40, borderBottomWidth: 1, borderColor: colours.line },
  heading: { flex: 1, justifyContent: "center", paddingHorizontal: space.xs },
  cover: { flexGrow: 0, flexShrink: 0, maxHeight: 140, borderTopWidth: 1, borderColor: colours.line },
  figures: { paddingVertical: space.xs },
}));
