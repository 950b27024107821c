import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { ABSENT_PERSON } from "../calendar/use-absent-row.tsx";
import { LEAVE_ROW } from "../use-leave-row.tsx";

const LEAVE_REQUEST = graphql(
  `
    query LeaveRequest($id: Id!) {
      request: leaveRequest(id: $id) {
        leave {
          ...LeaveRow
          memberId
          memberName
          kind
          note
          certificate
          shutdownId
        }
        charges {
          year
          amount
          left
        }
        clashes {
          ...AbsentPerson
        }
        trips {
          start
          end
        }
        replaced
        changes {
          kind
          actorName
          at
          start
          end
        }
        mayCancel
        mayCorrectCertificate
      }
    }
  `,
  [LEAVE_ROW, ABSENT_PERSON],
);

export type LeaveRequest = ResultOf<typeof LEAVE_REQUEST>["request"];

export function useLeaveRequest(id: string): Loading<{ request: LeaveRequest }> {
  return useApiQuery(LEAVE_REQUEST, { id });
}
