import { SUBJECTS } from "@hr/rules/approvals/subjects";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useCan } from "../../session/use-access.ts";

const BADGES = graphql(`
  query Badges($approves: Boolean!) {
    noticeSummary {
      unread
      latest {
        id
        text
        path
        read
      }
    }
    inboxCounts(waitingFor: me) @include(if: $approves) {
      subject
      count
    }
    extraTimeCount @include(if: $approves)
  }
`);

export type Badges = ResultOf<typeof BADGES>;

/** What the menus count on every screen, in one request. */
export function useBadges(): Badges | undefined {
  const approves = useCan("approvals.takePart");
  return useApiQuery(BADGES, { approves }, { topics: ["notices", ...SUBJECTS], shared: true }).data;
}
