import { reportTypesInUse } from "@hr/rules/reports/report-types";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";

const SAVED_REPORTS = graphql(`
  query SavedReports {
    savedReports {
      id
      name
      rolling
      query {
        type
        start
        end
        groupBy
        thenBy
        approvedOnly
        billableOnly
        filters {
          dimension
          id
        }
      }
    }
  }
`);

export type SavedReport = ResultOf<typeof SAVED_REPORTS>["savedReports"][number];

export function useSavedReports(): SavedReport[] {
  const { member, flags } = useWorkplace();
  const reports = useApiQuery(SAVED_REPORTS, {}).data?.savedReports ?? [];
  return reports.filter(({ query }) => reportTypesInUse(member, flags).includes(query.type));
}
