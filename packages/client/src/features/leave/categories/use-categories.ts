import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";

export const ABSENCE_CATEGORY = graphql(`
  fragment AbsenceCategory on AbsenceCategory {
    id
    name
    payCode
    kind
    unit
    byTheHour
    deducts
    countsCalendarDays
    needsApproval
    needsCertificate
    active
    policy {
      accrual
      allowance
      carryOverLimit
      expiryMonth
    }
  }
`);

const CATEGORIES = graphql(
  `
    query AbsenceCategories($includeArchived: Boolean!) {
      categories: absenceCategories(includeArchived: $includeArchived) {
        ...AbsenceCategory
      }
    }
  `,
  [ABSENCE_CATEGORY],
);

export type Category = ResultOf<typeof ABSENCE_CATEGORY>;

export function useCategories({ includeArchived = false } = {}): Loading<{ categories: Category[] }> {
  return useApiQuery(CATEGORIES, { includeArchived });
}
