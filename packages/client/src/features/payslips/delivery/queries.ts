import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

export const DELIVERY = graphql(`
  query Delivery($id: Id!) {
    delivery(id: $id) {
      id
      title
      status
      progress
      failure
      revision
      isOutdated
      counts {
        recipients
        missing
        doubtful
        leftOut
        repeats
        opened
        toPrint
      }
    }
  }
`);

export const DELIVERY_LINES = graphql(`
  query DeliveryLines($id: Id!, $view: DeliveryView!, $search: String!, $page: PageInput) {
    page: deliveryLines(id: $id, view: $view, search: $search, page: $page) {
      items {
        state
        person {
          id
          name
        }
        pages
        named
        documentId
        openedAt
      }
      nextOffset
    }
  }
`);

export type Delivery = ResultOf<typeof DELIVERY>["delivery"];
export type DeliveryLine = ResultOf<typeof DELIVERY_LINES>["page"]["items"][number];
