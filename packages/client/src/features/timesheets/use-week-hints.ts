import { weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { TIMESHEET_DAY } from "./week.ts";

const TIMESHEET_HINTS = graphql(
  `
    query TimesheetHints($weekStart: Date!) {
      timesheetHints(weekStart: $weekStart) {
        days {
          ...TimesheetDay
        }
        usualLines {
          projectId
          projectName
          taskId
          taskName
          billable
          kind
        }
      }
    }
  `,
  [TIMESHEET_DAY],
);

export type WeekHints = ResultOf<typeof TIMESHEET_HINTS>["timesheetHints"];

const NO_HINTS: WeekHints = { days: [], usualLines: [] };

/** Punches, leave, holidays and usual projects. A week is usable without them, so nothing waits for them. */
export function useWeekHints(date: CalendarDate): WeekHints {
  return useApiQuery(TIMESHEET_HINTS, { weekStart: weekOf(date).start }).data?.timesheetHints ?? NO_HINTS;
}
