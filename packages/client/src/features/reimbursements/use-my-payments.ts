import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";

const MY_PAYMENTS = graphql(`
  query MyPayments($reportId: Id, $page: PageInput) {
    page: myPayments(reportId: $reportId, page: $page) {
      items {
        id
        date
        route
        amount
      }
      nextOffset
    }
  }
`);

/** With a report, only the payments that settled its lines. */
export function useMyPayments(reportId?: string) {
  return usePagedQuery(MY_PAYMENTS, { reportId });
}
