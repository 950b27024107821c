import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { DAY_TOPICS } from "@hr/rules/change-topics";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { PAYROLL_FILE } from "./file-options.ts";

const PAYROLL_MONTH = graphql(
  `
    query PayrollMonth($month: Month) {
      overview: payrollMonth(month: $month) {
        month
        state
        partlyTrackedCount
        lacksCodes
        hasVouchers
        mayKeepCodes
        usualFile {
          ...PayrollFile
        }
        versions {
          version
          closedAt
          closedBy
          recodedBy
          differenceCount
          downloadedBefore
          notes
        }
        sites {
          id
          name
        }
      }
    }
  `,
  [PAYROLL_FILE],
);

export type MonthOverview = ResultOf<typeof PAYROLL_MONTH>["overview"];

/** Without a month, the server picks the one to look at first. */
export function usePayrollMonth(month: CalendarMonth | undefined): Loading<{ overview: MonthOverview }> {
  return useApiQuery(PAYROLL_MONTH, { month }, { keepPrevious: true, topics: DAY_TOPICS });
}
