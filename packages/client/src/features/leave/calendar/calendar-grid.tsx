import { datesOf, periodOfMonth, type CalendarDate, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import type { Column } from "../../../ui/table.tsx";
import { Text } from "../../../ui/text.tsx";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { DayCell, DayHeading } from "./day-cell.tsx";
import { useTeamCalendarText } from "./text.ts";
import { ABSENCE, useAbsenceText } from "./use-absent-row.tsx";

const TEAM_CALENDAR = graphql(
  `
    query TeamCalendar(
      $month: Month!
      $everyone: Boolean!
      $search: String!
      $filter: PeopleFilter
      $table: TableInput
      $page: PageInput
    ) {
      page: teamCalendar(
        month: $month
        everyone: $everyone
        search: $search
        filter: $filter
        table: $table
        page: $page
      ) {
        items {
          id
          name
          absences {
            ...AbsenceFacts
          }
          holidays {
            date
            name
          }
        }
        nextOffset
        totals {
          rows
          away {
            date
            count
          }
        }
      }
    }
  `,
  [ABSENCE],
);

type Person = ResultOf<typeof TEAM_CALENDAR>["page"]["items"][number];

interface Props {
  month: CalendarMonth;
  everyone: boolean;
  /** The controls that choose those two. */
  children: ReactNode;
}

/** People by days, with the number who are away under each day. */
export function CalendarGrid({ month, everyone, children }: Props): ReactNode {
  const t = useTeamCalendarText();
  const common = useCommonText();
  const format = useFormat();
  const describe = useAbsenceText();
  const sort = useSort<"teamCalendar">("name");
  const [search, setSearch] = useState("");
  const [opened, setOpened] = useState<Person | null>(null);
  const people = usePagedQuery(TEAM_CALENDAR, {
    month,
    everyone,
    search,
    filter: usePeopleFilter(),
    table: sort.table,
  });
  const totals = people.firstAnswer?.page.totals;

  function columnOf(date: CalendarDate): Column<Person> {
    const holidayOf = ({ holidays }: Person): string | undefined => holidays.find((day) => day.date === date)?.name;
    const absencesOf = (person: Person): Person["absences"] =>
      person.absences.filter(({ start, end }) => start <= date && date <= end);
    const textOf = (person: Person): string =>
      [holidayOf(person), ...absencesOf(person).map(describe)].filter(Boolean).join("; ");
    return {
      heading: format.date(date, "day"),
      gridHeading: <DayHeading date={date} />,
      minWidth: 24,
      cell: (person) => (
        <DayCell
          date={date}
          absences={absencesOf(person)}
          isHoliday={Boolean(holidayOf(person))}
          label={textOf(person)}
        />
      ),
      exported: textOf,
      total: totals?.away.find((day) => day.date === date)?.count.toString(),
    };
  }

  return (
    <>
      <List
        query={people}
        filters={
          <>
            {children}
            <SearchField value={search} onChange={setSearch} />
            <PeopleFilters />
          </>
        }
        rowCount={totals?.rows}
        exported={{ name: `${t("title")} ${month}`, loadAll: people.loadAll }}
        empty={{ icon: CalendarRange, title: common("noMatch") }}
        keyOf={({ id }) => id}
        row={(person) => ({
          title: person.name,
          onPress: person.absences.length + person.holidays.length > 0 ? () => setOpened(person) : undefined,
        })}
        columns={[
          { heading: t("person"), cell: ({ name }) => name, share: 6, minWidth: 160, sorting: sort.by("name") },
          ...datesOf(periodOfMonth(month)).map(columnOf),
        ]}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          {opened.absences.map((absence, index) => (
            <Text key={index}>{describe(absence)}</Text>
          ))}
          {opened.holidays.map(({ date, name }, index) => (
            <Text key={index} colour="muted">{`${format.date(date, "day")} · ${name}`}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
