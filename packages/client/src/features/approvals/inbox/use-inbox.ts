import type { Subject } from "@hr/rules/approvals/subjects";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { SUBMISSION } from "../submission.ts";
import type { InboxScope } from "./inbox-counts.tsx";

const INBOX = graphql(
  `
    query Inbox($waitingFor: InboxScope!, $subject: Subject, $page: PageInput) {
      page: inbox(waitingFor: $waitingFor, subject: $subject, page: $page) {
        items {
          ...Submission
          stepId
          approverId
          approverName
        }
        nextOffset
      }
    }
  `,
  [SUBMISSION],
);

export type InboxItem = ResultOf<typeof INBOX>["page"]["items"][number];

export interface InboxFilter {
  waitingFor: InboxScope;
  subject: Subject | null;
}

export function useInbox(filter: InboxFilter): Paged<InboxItem> {
  return usePagedQuery(INBOX, filter);
}
