import { monthOf, type CalendarDate, type CalendarMonth } from "@hr/rules/calendar/dates";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Segments } from "../../../ui/fields/segments.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { List } from "../../../ui/list.tsx";
import { MonthGrid, type DayLook } from "../../../ui/month-grid.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { AbsenceStrip } from "./absence-strip.tsx";
import { useTeamCalendarText } from "./text.ts";
import { ABSENT_PERSON, useAbsentRow } from "./use-absent-row.tsx";

const MOST_DOTS = 3;

const ABSENT_PEOPLE = graphql(
  `
    query AbsentPeople($month: Month!, $date: Date, $everyone: Boolean!, $page: PageInput) {
      page: absentPeople(month: $month, date: $date, everyone: $everyone, page: $page) {
        items {
          ...AbsentPerson
        }
        nextOffset
      }
    }
  `,
  [ABSENT_PERSON],
);

const ABSENCE_COUNTS = graphql(`
  query AbsenceCounts($month: Month!, $everyone: Boolean!) {
    counts: absenceCounts(month: $month, everyone: $everyone) {
      date
      count
    }
  }
`);

export default function TeamCalendarScreen(params: { month?: string }): ReactNode {
  const t = useTeamCalendarText();
  const navigator = useNavigator();
  const rowOf = useAbsentRow();
  const wide = useIsWide();
  const today = useToday();
  const { month = monthOf(today) } = params;
  const [everyone, setEveryone] = useState(useCan("leave.manage"));
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = !wide && chosenDate?.startsWith(month) ? chosenDate : null;
  const people = usePagedQuery(ABSENT_PEOPLE, { month, date, everyone });

  const scopes = [
    { value: false, label: t("myTeam") },
    { value: true, label: t("everyone") },
  ];
  const header = (
    <>
      <Segments label={t("scope")} options={scopes} value={everyone} onChange={setEveryone} />
      <Section>
        <MonthStepper month={month} onChange={(next) => navigator.setParams({ month: next })} />
        {!wide && <AbsenceCounts month={month} everyone={everyone} date={date} onChoose={setChosenDate} />}
      </Section>
    </>
  );

  return (
    <Screen width="wide" scroll={false}>
      <Header actions={[{ icon: CalendarSync, label: t("feed"), onPress: () => navigator.open("calendarFeed") }]} />
      <List
        query={people}
        header={header}
        empty={{ icon: CalendarRange, title: t("nobody") }}
        keyOf={({ id }) => id}
        row={(person) => ({
          ...rowOf(person),
          below: wide && <AbsenceStrip month={month} absences={person.absences} />,
        })}
      />
    </Screen>
  );
}

interface CountsProps {
  month: CalendarMonth;
  everyone: boolean;
  date: CalendarDate | null;
  onChoose: (date: CalendarDate | null) => void;
}

/** How many are away each day. A tap narrows the list to that day, and a second tap widens it again. */
function AbsenceCounts({ month, everyone, date: chosen, onChoose }: CountsProps): ReactNode {
  const t = useTeamCalendarText();
  const counts = useApiQuery(ABSENCE_COUNTS, { month, everyone }).data?.counts ?? [];

  function lookOf(date: CalendarDate): DayLook {
    const count = counts.find((day) => day.date === date)?.count;
    const selected = date === chosen;
    if (!count) return { selected, rest: true };
    return {
      selected,
      tone: "accent",
      mark: count > MOST_DOTS ? String(count) : "•".repeat(count),
      description: t("awayCount", { count }),
    };
  }

  return <MonthGrid month={month} lookOf={lookOf} onPress={(date) => onChoose(date === chosen ? null : date)} />;
}
