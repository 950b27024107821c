import { SUBJECTS } from "@hr/rules/approvals/subjects";
import { monthOf } from "@hr/rules/calendar/dates";
import { groupBy } from "@hr/rules/group-by";
import { useQuery } from "@tanstack/react-query";
import type { ResultOf } from "gql.tada";
import { useApi } from "../../api/api-context.ts";
import { graphql } from "../../api/graphql.ts";
import { cacheAnswer, operationName, type Loading } from "../../api/use-api-query.ts";
import { CLOCK, LOADED_CLOCK } from "../attendance/clock/use-clock.ts";
import { EXPENSE_GROUP } from "../expenses/list/group-totals.ts";
import { LEAVE_BALANCE } from "../leave/balances/use-balances.ts";
import { MY_SHIFTS } from "../schedules/roster/own/use-my-shifts.ts";
import { ROSTER_DAY } from "../schedules/roster/roster-day.ts";
import { TIMESHEET_WEEK } from "../timesheets/use-week.ts";
import { TIMESHEET_DAY, WEEK } from "../timesheets/week.ts";

const DASHBOARD = graphql(
  `
    query Dashboard {
      dashboard {
        today
        widgets
        rejections {
          subject
          subjectId
          start
          end
          comment
        }
        returnedWeeks {
          weekStart
          reason
        }
        clock {
          ...LoadedClock
        }
        week {
          ...Week
        }
        weekDays {
          ...TimesheetDay
        }
        approvals {
          subject
          count
        }
        balances {
          ...LeaveBalance
        }
        trips {
          items {
            id
            status
            destination
            start
            end
            budget
            spent
          }
          nextOffset
        }
        expenses {
          ...ExpenseGroup
        }
        shifts {
          ...RosterDay
        }
      }
    }
  `,
  [LOADED_CLOCK, WEEK, TIMESHEET_DAY, LEAVE_BALANCE, EXPENSE_GROUP, ROSTER_DAY],
);

export type Dashboard = ResultOf<typeof DASHBOARD>["dashboard"];

/** All that Home shows. The Clock, the timesheet and the shifts get their parts of each answer, and so open offline. */
export function useDashboard({ enabled = true }: { enabled?: boolean } = {}): Loading<Dashboard> {
  const api = useApi();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [operationName(DASHBOARD)],
    enabled,
    // A punch changes only the clock, which then loads by itself.
    meta: { topics: SUBJECTS },
    async queryFn({ client, signal }) {
      const { dashboard } = await api.load(DASHBOARD, {}, signal);
      const { clock, week, shifts } = dashboard;
      // A load that was called off may be older than a write.
      if (!signal.aborted) {
        cacheAnswer(client, CLOCK, {}, { clock });
        cacheAnswer(client, TIMESHEET_WEEK, { weekStart: week.weekStart }, { timesheetWeek: week });
        for (const [month, myShifts] of groupBy(shifts, ({ date }) => monthOf(date))) {
          cacheAnswer(client, MY_SHIFTS, { month }, { myShifts });
        }
      }
      return dashboard;
    },
  });
  return { data, error, isPaused, refetch };
}
