import { addDays, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { useToday } from "../../../session/use-site-clock.ts";

const TEAM_WEEKS = graphql(`
  query TeamWeeks($weekStart: Date!, $search: String!, $page: PageInput) {
    page: teamWeeks(weekStart: $weekStart, search: $search, page: $page) {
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
  weeks: Paged<TeamWeek>;
  count: { people: number; submitted: number } | undefined;
}

export function useTeamWeeks(chosenWeek: string | undefined, search: string): TeamWeeks {
  const today = useToday();
  // Until Friday, the week that is due is the last one.
  const weekStart = weekOf(chosenWeek ?? addDays(today, -4)).start;
  return {
    weekStart,
    weeks: usePagedQuery(TEAM_WEEKS, { weekStart, search }),
    count: useApiQuery(TEAM_WEEK_COUNT, { weekStart }, { keepPrevious: true }).data?.teamWeekCount,
  };
}
