import { addMonths, monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { RosterDay } from "@hr/rules/schedules/roster/roster-days";
import { graphql } from "../../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../../api/use-api-query.ts";
import { useToday } from "../../../../session/use-site-clock.ts";
import { ROSTER_DAY } from "../roster-day.ts";

export const MY_SHIFTS = graphql(
  `
    query MyShifts($month: Month!) {
      myShifts(month: $month) {
        ...RosterDay
      }
    }
  `,
  [ROSTER_DAY],
);

export function useMyShifts(month: CalendarMonth): Loading<RosterDay[]> {
  const query = useApiQuery(MY_SHIFTS, { month });
  return { ...query, data: query.data?.myShifts };
}

/** The days of this month and the next. Loading them also keeps both months for use offline. */
export function useComingShifts(): RosterDay[] {
  const month = monthOf(useToday());
  const thisMonth = useMyShifts(month).data;
  const nextMonth = useMyShifts(addMonths(month, 1)).data;
  return thisMonth?.concat(nextMonth ?? []) ?? [];
}
