import type { CalendarDate, CalendarMonth } from "@hr/rules/calendar/dates";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { List } from "../../../ui/list.tsx";
import { MonthGrid, type DayLook } from "../../../ui/month-grid.tsx";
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

interface Props {
  month: CalendarMonth;
  everyone: boolean;
  scopes: ReactNode;
  stepper: ReactNode;
}

/** A phone's team calendar: the month's days, and under them those who are away. */
export function AbsentList({ month, everyone, scopes, stepper }: Props): ReactNode {
  const t = useTeamCalendarText();
  const rowOf = useAbsentRow();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = chosenDate?.startsWith(month) ? chosenDate : null;
  return (
    <List
      query={usePagedQuery(ABSENT_PEOPLE, { month, date, everyone })}
      header={
        <>
          {scopes}
          <Section>
            {stepper}
            <AbsenceCounts month={month} everyone={everyone} date={date} onChoose={setChosenDate} />
          </Section>
        </>
      }
      empty={{ icon: CalendarRange, title: t("nobody") }}
      keyOf={({ id }) => id}
      row={rowOf}
    />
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
