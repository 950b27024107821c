import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

export const TIME_TRACKER = graphql(`
  query TimeTracker {
    tracker: timeTracker {
      service
      address
      workspace
      nightly
      lastPull {
        state
        requestedAt
        refusal
      }
    }
  }
`);

export type Tracker = NonNullable<ResultOf<typeof TIME_TRACKER>["tracker"]>;
