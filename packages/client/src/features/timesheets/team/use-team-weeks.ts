import { addDays, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type PagedQuery } from "../../../api/use-paged-query.ts";
import { useSort, type Sort } from "../../../navigation/use-sort.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { usePeopleFilter } from "../../people/people-filters.tsx";

const TEAM_WEEKS = graphql(`
  query TeamWeeks($weekStart: Date!, $search: String!, $filter: PeopleFilter, $table: TableInput, $page: PageInput) {
    page: teamWeeks(weekStart: $weekStart, search: $search, filter: $filter, table: $table, page: $page) {
      items {
        memberId
        name
        weekId
        status
        minutes
        dueMinutes
        remindedAt
      }
      nextOffset
      totals {
        rows
        minutes
        dueMinutes
      }
    }
  }
`);

const TEAM_WEEK_COUNT = graphql(`
  query TeamWeekCount($weekStart: Date!) {
    teamWeekCount(weekStart: $weekStart) {
      people
      submitted
    }
  }
`);

export type TeamWeek = ResultOf<typeof TEAM_WEEKS>["page"]["items"][number];

interface TeamWeeks {
  weekStart: CalendarDate;
  weeks: PagedQuery<TeamWeek, ResultOf<typeof TEAM_WEEKS>>;
  sort: Sort<"teamWeeks">;
  count: { people: number; submitted: number } | undefined;
}

export function useTeamWeeks(chosenWeek: string | undefined, search: string): TeamWeeks {
  const today = useToday();
  // Until Friday, the week that is due is the last one.
  const weekStart = weekOf(chosenWeek ?? addDays(today, -4)).start;
  const sort = useSort<"teamWeeks">("status");
  const weeks = usePagedQuery(TEAM_WEEKS, { weekStart, search, filter: usePeopleFilter(), table: sort.table });
  return {
    weekStart,
    weeks,
    sort,
    count: useApiQuery(TEAM_WEEK_COUNT, { weekStart }, { keepPrevious: true }).data?.teamWeekCount,
  };
}
