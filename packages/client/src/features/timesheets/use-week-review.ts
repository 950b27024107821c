import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { TIMESHEET_DAY, WEEK } from "./week.ts";

const TIMESHEET_REVIEW = graphql(
  `
    query TimesheetReview($id: Id!) {
      review: timesheetReview(id: $id) {
        memberId
        memberName
        isPart
        week {
          ...Week
        }
        days {
          ...TimesheetDay
        }
      }
    }
  `,
  [WEEK, TIMESHEET_DAY],
);

export type Review = ResultOf<typeof TIMESHEET_REVIEW>["review"];

export function useWeekReview(id: string): Loading<{ review: Review }> {
  return useApiQuery(TIMESHEET_REVIEW, { id });
}
