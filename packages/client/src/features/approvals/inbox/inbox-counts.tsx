import { EMPLOYEE_ROLES, HR_ROLES } from "@hr/rules/accounts/roles";
import type { Subject } from "@hr/rules/approvals/subjects";
import { sumOf } from "@hr/rules/sum";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Count } from "../../../ui/badge.tsx";

const INBOX_COUNTS = graphql(`
  query InboxCounts($waitingFor: InboxScope!) {
    inboxCounts(waitingFor: $waitingFor) {
      subject
      count
    }
  }
`);

export type InboxScope = "me" | "others";

const ROLES_WITH_ITEMS = { me: EMPLOYEE_ROLES, others: HR_ROLES };

/** Gives how many requests of a subject wait, or with null how many in all. */
export function useInboxCounts(waitingFor: InboxScope): (subject: Subject | null) => number {
  const enabled = ROLES_WITH_ITEMS[waitingFor].includes(useWorkplace().member.role);
  const counts = useApiQuery(INBOX_COUNTS, { waitingFor }, { enabled }).data?.inboxCounts ?? [];
  return (subject) => sumOf(counts, (row) => (subject === null || row.subject === subject ? row.count : 0));
}

export function useWaitingCount(): number {
  return useInboxCounts("me")(null);
}

export function InboxBadge(): ReactNode {
  return <Count count={useWaitingCount()} />;
}
