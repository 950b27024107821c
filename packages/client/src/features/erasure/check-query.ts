import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const ERASURE_CHECK = graphql(`
  query ErasureCheck($id: Id!) {
    check: erasureCheck(id: $id) {
      name
      erasedAt
      keptUntil
      blockers
      namedDocuments
      hasNamesake
    }
  }
`);

export type ErasureCheck = ResultOf<typeof ERASURE_CHECK>["check"];
