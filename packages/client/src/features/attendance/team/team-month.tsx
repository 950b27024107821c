import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { Badge } from "../../../ui/badge.tsx";
import { MonthStepper } from "../../../ui/fields/stepper.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import type { Column } from "../../../ui/table.tsx";
import { useRecordText } from "../record/text.ts";
import { useAttendanceText } from "../text.ts";
import { useTeamText } from "./text.ts";

const TEAM_ATTENDANCE = graphql(`
  query TeamAttendance($month: Month!, $search: String!, $page: PageInput) {
    page: teamAttendance(month: $month, search: $search, page: $page) {
      items {
        id
        name
        totals {
          dueMinutes
          countedMinutes
          leaveMinutes
          extraTime {
            minutes
          }
          shortMinutes
          vouchers
          smartWorkingDays
          daysToCorrect
        }
      }
      nextOffset
    }
  }
`);

type Person = ResultOf<typeof TEAM_ATTENDANCE>["page"]["items"][number];

export function TeamMonth({ month, views }: { month: CalendarMonth; views: ReactNode }): ReactNode {
  const t = useTeamText();
  const format = useFormat();
  const navigator = useNavigator();
  const columns = useColumns();
  const [search, setSearch] = useState("");
  const people = usePagedQuery(TEAM_ATTENDANCE, { month, search });

  return (
    <List
      query={people}
      header={
        <>
          {views}
          <MonthStepper month={month} onChange={(other) => navigator.setParams({ month: other })} />
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      empty={{ icon: UserCheck, title: t("nobody"), message: t("nobodyHint") }}
      keyOf={({ id }) => id}
      row={({ id, name, totals }) => ({
        leading: <Avatar name={name} />,
        title: name,
        subtitle: t("expected", { duration: format.duration(totals.dueMinutes) }),
        value: format.duration(totals.countedMinutes),
        trailing: <DaysToCorrect count={totals.daysToCorrect} />,
        onPress: () => navigator.open("personAttendance", { memberId: id, month }),
      })}
      columns={columns}
    />
  );
}

function DaysToCorrect({ count }: { count: number }): ReactNode {
  const t = useTeamText();
  return count > 0 && <Badge tone="bad" label={t("toFix", { days: count })} />;
}

function useColumns(): Column<Person>[] {
  const t = useTeamText();
  const record = useRecordText();
  const words = useAttendanceText();
  const format = useFormat();
  const { mealVouchersEnabled, smartWorkingEnabled } = useWorkplace().flags;

  function hours(heading: string, minutesOf: (totals: Person["totals"]) => number): Column<Person> {
    return { heading, figure: true, cell: ({ totals }) => minutesOf(totals) > 0 && format.duration(minutesOf(totals)) };
  }

  function count(heading: string, name: "vouchers" | "smartWorkingDays"): Column<Person> {
    return { heading, figure: true, cell: ({ totals }) => totals[name] };
  }

  return [
    { heading: t("person"), cell: ({ name }) => name, share: 1.6 },
    { heading: record("status"), cell: ({ totals }) => <DaysToCorrect count={totals.daysToCorrect} />, share: 1.2 },
    hours(record("expected"), (totals) => totals.dueMinutes),
    hours(words("counted"), (totals) => totals.countedMinutes),
    hours(record("extra"), (totals) => totals.extraTime.minutes),
    hours(record("short"), (totals) => totals.shortMinutes),
    hours(record("leaveHours"), (totals) => totals.leaveMinutes),
    ...(mealVouchersEnabled ? [count(record("vouchers"), "vouchers")] : []),
    ...(smartWorkingEnabled ? [count(words("smartWorking"), "smartWorkingDays")] : []),
  ];
}
