import type { CalendarDate } from "@hr/rules/calendar/dates";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";

const PULL_TRACKER_WEEK = graphql(`
  mutation PullTrackerWeek($weekStart: Date!, $again: Boolean!) {
    hasTracker: pullTrackerWeek(weekStart: $weekStart, again: $again)
  }
`);

/** Has the server read a week from the time tracker. Gives false if the company has none. */
export function usePull(weekStart: CalendarDate): (options: { again: boolean }) => Promise<boolean> {
  const pull = useApiMutation(PULL_TRACKER_WEEK);
  return async ({ again }) => (await pull({ weekStart, again })).hasTracker;
}
