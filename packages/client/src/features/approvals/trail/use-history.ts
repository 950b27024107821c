import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { SUBMISSION } from "../submission.ts";

const HISTORY = graphql(
  `
    query ApprovalHistory($subjectId: Id!, $stepId: Id) {
      approvalHistory(subjectId: $subjectId, stepId: $stepId) {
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
            projectNames
            projectMinutes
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

/** Where several project leads are asked at once, `stepId` says whose step is to be decided. */
export function useHistory(subjectId: string, stepId?: string): Loading<History> {
  const query = useApiQuery(HISTORY, { subjectId, stepId });
  return { ...query, data: query.data?.approvalHistory };
}
