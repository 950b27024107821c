import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const TRIP = graphql(`
  query Trip($id: Id!) {
    record: trip(id: $id) {
      id
      status
      memberId
      managerId
      travellerName
      destination
      abroad
      purpose
      start
      end
      today
      projectId
      projectName
      customerId
      customerName
      budget
      advance
      advanceStatus
      advancePaidOn
      overlapsAnother
      waitingChange {
        start
        end
        budget
        reason
      }
      prepaidItems {
        description
        categoryId
        categoryName
        amount
      }
    }
  }
`);

export type Trip = ResultOf<typeof TRIP>["record"];
export type PrepaidItem = Trip["prepaidItems"][number];
