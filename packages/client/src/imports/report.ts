import type { ResultOf } from "gql.tada";
import { graphql } from "../api/graphql.ts";

export const IMPORT_REPORT = graphql(`
  fragment ImportReport on ImportReport {
    status
    fileColumns {
      heading
      example
    }
    mapping {
      key
      position
    }
    ambiguousDate
    ambiguousNumber
    ambiguousHours
    hourFraction
    encodingChoices {
      encoding
      example
    }
    problemCount
    problems {
      row
      line
      column
      cell
      code
      values
    }
    added
    changed
    unchanged
    items {
      title
      detail
      outcome
    }
    notes
    questions {
      name
      example
      isOpen
    }
  }
`);

export type ImportReport = ResultOf<typeof IMPORT_REPORT>;
export type ImportInput = ReturnType<typeof graphql.scalar<"ImportInput">>;
