import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { SUBMISSION } from "../submission.ts";

const HISTORY = graphql(
  `
    query ApprovalHistory($subjectId: Id!) {
      approvalHistory(subjectId: $subjectId) {
        seesRecord
        stepToDecide
        stepToReassign
        rounds {
          ...Submission
          id
          status
          raisedByName
          endedAt
          steps {
            id
            status
            approverName
            delegateName
            hasNobody
            reachedAt
            reassignedByName
            decidedByName
            onBehalfOfName
            decidedAt
            comment
          }
        }
      }
    }
  `,
  [SUBMISSION],
);

export type History = ResultOf<typeof HISTORY>["approvalHistory"];
export type Round = History["rounds"][number];
export type Step = Round["steps"][number];

export function useHistory(subjectId: string): Loading<History> {
  const query = useApiQuery(HISTORY, { subjectId });
  return { ...query, data: query.data?.approvalHistory };
}
