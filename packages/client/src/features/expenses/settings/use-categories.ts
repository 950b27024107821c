import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";

const CATEGORIES = graphql(`
  query AllExpenseCategories {
    expenseCategories {
      id
      name
      kind
      needsTraceablePayment
      provides
      active
    }
  }
`);

export type Category = ResultOf<typeof CATEGORIES>["expenseCategories"][number];

export function useCategories(): Loading<Category[]> {
  const query = useApiQuery(CATEGORIES, {});
  return { ...query, data: query.data?.expenseCategories };
}
