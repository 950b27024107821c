import {
  dayOfMonth,
  monthOf,
  weekNumberOf,
  weekOf,
  type CalendarDate,
  type CalendarMonth,
} from "@hr/rules/calendar/dates";
import { isAtWork, type RosterDay } from "@hr/rules/schedules/roster/roster-days";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigator } from "../../../../navigation/use-navigator.ts";
import { useToday } from "../../../../session/use-site-clock.ts";
import { capitalised } from "../../../../text/capitalised.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { MonthStepper } from "../../../../ui/fields/stepper.tsx";
import { Screen } from "../../../../ui/layout/screen.tsx";
import { Section } from "../../../../ui/layout/section.tsx";
import { Loaded } from "../../../../ui/loaded.tsx";
import { MonthGrid, type DayLook } from "../../../../ui/month-grid.tsx";
import { Row } from "../../../../ui/row.tsx";
import { space } from "../../../../ui/theme.ts";
import { DayLabel } from "../day-label.tsx";
import { useRosterText } from "../text.ts";
import { useDayRow } from "../use-day-row.tsx";
import { useDayWords } from "../use-day-words.ts";
import { useComingShifts, useMyShifts } from "./use-my-shifts.ts";

/** The month of the date, and below it the days of its week. */
export default function MyShiftsScreen(params: { date?: CalendarDate }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { date = today } = params;
  const query = useMyShifts(monthOf(date));
  // Someone who came by a link may go offline without having seen Home.
  useComingShifts();

  const openMonth = (month: CalendarMonth): void =>
    navigator.setParams({ date: month === monthOf(today) ? today : `${month}-01` });

  return (
    <Screen>
      <MonthStepper month={monthOf(date)} onChange={openMonth} />
      <Loaded query={query}>
        {(days) => (
          <>
            <ShiftCalendar days={days} date={date} />
            <WeekOfShifts days={days} date={date} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface MonthProps {
  days: RosterDay[];
  date: CalendarDate;
}

function ShiftCalendar({ days, date: chosen }: MonthProps): ReactNode {
  const navigator = useNavigator();
  const format = useFormat();
  const wordsOf = useDayWords();

  function lookOf(date: CalendarDate): DayLook {
    const day = days.find((each) => each.date === date);
    if (!day) return {};
    return {
      name: `${format.date(date, "weekday")} ${dayOfMonth(date)}`,
      description: wordsOf(day).spoken,
      below: (
        <View style={styles.label}>
          <DayLabel day={day} selected={date === chosen} />
        </View>
      ),
      tone: day.state === "changed" ? "accent" : undefined,
      rest: !isAtWork(day),
      selected: date === chosen,
    };
  }

  return (
    <Section>
      <MonthGrid month={monthOf(chosen)} lookOf={lookOf} onPress={(date) => navigator.setParams({ date })} />
    </Section>
  );
}

function WeekOfShifts({ days, date }: MonthProps): ReactNode {
  const words = useRosterText();
  const format = useFormat();
  const rowOf = useDayRow();
  const { start, end } = weekOf(date);
  return (
    <Section title={words("week", { number: weekNumberOf(date) })}>
      {days
        .filter((day) => start <= day.date && day.date <= end)
        .map((day) => (
          <Row key={day.date} {...rowOf(day)} title={capitalised(format.date(day.date, "longDay"))} />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ label: { paddingBottom: space.xs } });
