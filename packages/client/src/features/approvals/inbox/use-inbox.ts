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
          isPart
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

/** A record stays the same item from step to step. Each project lead's part of a week is an item of its own. */
export function identityOf({ isPart, stepId, subjectId }: InboxItem): string {
  return isPart ? stepId : subjectId;
}

export interface InboxFilter {
  waitingFor: InboxScope;
  subject: Subject | null;
}

export function useInbox(filter: InboxFilter): Paged<InboxItem> {
  return usePagedQuery(INBOX, filter);
}
