import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const SUBMISSION = graphql(`
  fragment Submission on Submission {
    subject
    subjectId
    requesterId
    requesterName
    submittedAt
    title
    start
    end
    amount
    minutes
    days
    warnings
  }
`);

export type Submission = Omit<ResultOf<typeof SUBMISSION>, "__typename">;
